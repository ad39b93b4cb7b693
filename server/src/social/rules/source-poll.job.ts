import type { SocialNetwork } from '@pressrow/contract/social.type';
import { DAY, MINUTE } from '@pressrow/contract/time';
import type { AppContext } from '../../context.type';
import { runEventTransaction } from '../../live/event-transaction';
import type { EventTransaction } from '../../live/live.type';
import { addMilliseconds } from '../../platform/clock';
import type { Queryable } from '../../platform/database';
import type { Job } from '../../platform/jobs';
import { runWithAccount } from '../connections/account-access';
import { FEED_POLL_INTERVAL_MS, readFeed } from '../feeds/feed-reader';
import { NetworkError, toNetworkError } from '../networks/network-error';
import type { SourceCursor, SourceResult } from '../networks/network.type';
import { TWITTER_MIN_PAGE_SIZE } from '../networks/twitter.adapter';
import {
  insertItems,
  sanitizeItems,
  type SanitizedItem,
} from '../stream/item-storage';
import { findPastedEntries } from '../stream/pasted-link.service';
import { refreshAutoPostQueue, runAutoPost } from './auto-post.service';
import { createMuteMatcher } from './item-matchers';
import { getSocialSettings } from './rule.queries';

interface ClaimedSource {
  id: string;
  eventId: string;
  orgId: string;
  key: string;
  network: Exclude<SocialNetwork, 'reddit'>;
  target: string;
  cursor: SourceCursor | null;
  failureCount: number;
}

export const POLL_JOB_NAME = 'poll_social_source';
const CLAIM_TIMEOUT_MS = MINUTE;
const MAX_BACKOFF_MS = 2 * MINUTE;

/** Networks have quotas and prices, so after its first read a scheduled event polls them only from an hour before its start. */
const IS_DUE_SQL = `events.id = event_id AND due_at <= $1 AND deleted_at IS NULL AND (status = 'live' OR status = 'scheduled')
  AND get_effective_status(status, starts_at, ends_at, $1) <> 'ended'
  AND (network = 'news' OR cursor IS NULL OR status = 'live' OR starts_at <= $1 + interval '1 hour')`;

/** An event's sources on X are read concurrently, so each may use only its share of the remaining budget. */
async function getReadAllowance(
  db: Queryable,
  { eventId, network }: ClaimedSource,
): Promise<number> {
  if (network !== 'twitter') return Infinity;
  const { allowance } = await db.queryOne<{ allowance: number }>(
    `SELECT (read_budget - read_count) /
       (SELECT greatest(1, count(*)) FROM social_sources WHERE event_id = $1 AND network = 'twitter') AS allowance
     FROM social_settings WHERE event_id = $1`,
    [eventId],
  );
  if (allowance < TWITTER_MIN_PAGE_SIZE)
    throw new NetworkError('billing', {
      userMessage:
        'This event’s budget for reading X is used up. Raise it to keep following',
    });
  return allowance;
}

async function readSource(
  context: AppContext,
  source: ClaimedSource,
): Promise<SourceResult> {
  const { orgId, network, target, cursor } = source;
  if (network === 'news')
    return readFeed(context.social, source, context.clock.now());
  const maxItems = await getReadAllowance(context.db, source);
  return runWithAccount(context, { orgId, network }, account =>
    context.social.adapters[network].readSource(account, {
      target,
      cursor,
      maxItems,
    }),
  );
}

/** Inserts the items that the event does not have yet, records `source` on the others, and returns the ids of the changed rows. */
async function storeSourceItems(
  transaction: EventTransaction,
  source: ClaimedSource,
  items: SanitizedItem[],
): Promise<string[]> {
  const { db, event } = transaction;
  const knownRows = await db.queryRows<{
    externalId: string;
    updatedId: string | null;
  }>(
    `WITH known AS (SELECT id, external_id FROM social_items WHERE event_id = $1 AND network = $2 AND external_id = ANY($3)),
       updated AS (UPDATE social_items SET source_keys = source_keys || $4::text
         WHERE id = ANY(ARRAY(SELECT id FROM known)) AND NOT $4 = ANY(source_keys) RETURNING id)
     SELECT external_id AS "externalId", updated.id AS "updatedId" FROM known LEFT JOIN updated ON updated.id = known.id`,
    [event.id, source.network, items.map(item => item.externalId), source.key],
  );
  const knownIds = new Set(knownRows.map(row => row.externalId));
  const newItems = items.filter(item => !knownIds.has(item.externalId));
  const pastedEntries = await findPastedEntries(db, event.id, newItems);
  const matchesMute = createMuteMatcher(await getSocialSettings(db, event.id));
  const acceptsAutoPost = source.cursor !== null && event.status === 'live';
  const insertedIds = await insertItems(
    transaction,
    newItems.map(item => {
      const isMuted = matchesMute(item);
      return {
        ...item,
        sourceKeys: [source.key],
        state: isMuted ? 'dismissed' : 'new',
        isAutoEligible:
          acceptsAutoPost &&
          !isMuted &&
          !item.holdReason &&
          !pastedEntries.includes(item),
      };
    }),
  );
  return [...insertedIds, ...knownRows.flatMap(row => row.updatedId ?? [])];
}

function getPollIntervalMs(
  { social }: AppContext,
  { network }: ClaimedSource,
): number {
  return network === 'news'
    ? FEED_POLL_INTERVAL_MS
    : social.adapters[network].pollIntervalMs;
}

function calculateDueTime(
  { clock }: AppContext,
  delayMs: number,
  retryAfterMs = 0,
): Date {
  return addMilliseconds(
    clock.now(),
    Math.max(delayMs, Math.min(retryAfterMs, DAY)),
  );
}

/** The cursor is committed with the items, so a crash repeats a read instead of skipping one. */
function recordSuccess(
  context: AppContext,
  source: ClaimedSource,
  result: SourceResult,
): Promise<void> {
  const items = sanitizeItems(result.items);
  return runEventTransaction(context, source.eventId, async transaction => {
    const { db, now } = transaction;
    if (source.network === 'twitter')
      await db.execute(
        'UPDATE social_settings SET read_count = read_count + $2 WHERE event_id = $1',
        [source.eventId, result.items.length],
      );
    const updatedCount = await db.execute(
      'UPDATE social_sources SET cursor = $2, last_success_at = $3, due_at = $4, failure_count = 0, error = NULL WHERE id = $1',
      [
        source.id,
        result.cursor,
        now,
        calculateDueTime(
          context,
          getPollIntervalMs(context, source),
          result.retryAfterMs,
        ),
      ],
    );
    if (updatedCount === 0 || items.length === 0) return;
    const changedIds = await storeSourceItems(transaction, source, items);
    if (changedIds.length === 0) return;
    await refreshAutoPostQueue(transaction, changedIds);
    await runAutoPost(context, transaction);
  });
}

async function recordFailure(
  context: AppContext,
  source: ClaimedSource,
  error: NetworkError,
): Promise<void> {
  if (source.failureCount === 0)
    context.logger.warn(
      { err: error, network: source.network },
      'Source read failed',
    );
  const backoffMs = Math.min(
    MAX_BACKOFF_MS,
    getPollIntervalMs(context, source) * 2 ** source.failureCount,
  );
  await context.db.execute(
    'UPDATE social_sources SET error = $2, due_at = $3, failure_count = failure_count + 1 WHERE id = $1',
    [
      source.id,
      error.getUserMessage(source.network),
      error.kind === 'unsupported'
        ? null
        : calculateDueTime(context, backoffMs, error.options.retryAfterMs),
    ],
  );
}

async function pollSource(
  context: AppContext,
  sourceId: string,
): Promise<void> {
  const now = context.clock.now();
  const source = await context.db.queryOptional<ClaimedSource>(
    `UPDATE social_sources SET due_at = $3 FROM events WHERE social_sources.id = $2 AND ${IS_DUE_SQL}
     RETURNING social_sources.id, event_id AS "eventId", org_id AS "orgId", key, network, target, cursor,
       failure_count AS "failureCount"`,
    [now, sourceId, addMilliseconds(now, CLAIM_TIMEOUT_MS)],
  );
  if (!source) return;
  try {
    await recordSuccess(context, source, await readSource(context, source));
  } catch (error) {
    await recordFailure(context, source, toNetworkError(error));
  }
}

export function createSourcePollJob(context: AppContext): Job {
  return {
    name: POLL_JOB_NAME,
    // The array makes PostgreSQL start from the open events, because the sources of ended events stay due.
    dueRowsSql: `SELECT social_sources.id FROM social_sources, events
      WHERE event_id = ANY(ARRAY(SELECT id FROM events WHERE status <> 'ended')) AND ${IS_DUE_SQL}`,
    processRow: sourceId => pollSource(context, sourceId),
  };
}
