import { MINUTE, SECOND } from '@pressrow/contract/time';
import type { AppContext } from '../../context.type';
import { runEventTransaction } from '../../live/event-transaction';
import type { EventTransaction } from '../../live/live.type';
import { addMilliseconds } from '../../platform/clock';
import type { Job } from '../../platform/jobs';
import { publishItem } from '../stream/curation.service';
import type { ItemRow } from '../stream/item.projection';
import { buildItemQuery } from '../stream/item.queries';
import {
  createMuteMatcher,
  createRuleMatcher,
  loadAbuseMatcher,
} from './item-matchers';
import { getSocialSettings, listRules } from './rule.queries';

const AUTO_POST_INTERVAL_MS = 30 * SECOND;
const MAX_QUEUE_AGE_MS = 5 * MINUTE;

export const NEXT_QUEUED_ITEM_SQL = buildItemQuery(
  'event_id = $1 AND is_queued ORDER BY coalesce(posted_at, first_seen_at), position LIMIT 1',
);

/** Lists the eligible items that match a rule whose auto-post was on when they were posted. */
async function listMatchingItems(
  { db, event, now }: EventTransaction,
  itemIds?: string[],
): Promise<ItemRow[]> {
  const matchers = (await listRules(db, event.id)).flatMap(
    ({ autoPostSince, ...rule }) => {
      if (!autoPostSince) return [];
      // Most sources give times in whole seconds.
      const sinceMs = Math.floor(autoPostSince.getTime() / SECOND) * SECOND;
      const matchesRule = createRuleMatcher(rule);
      return (item: ItemRow): boolean =>
        Date.parse(item.postedAt) >= sinceMs && matchesRule(item);
    },
  );
  if (event.status !== 'live' || matchers.length === 0) return [];
  const isMuted = createMuteMatcher(await getSocialSettings(db, event.id));
  const items = await db.queryRows<ItemRow>(
    buildItemQuery(
      'event_id = $1 AND is_auto_eligible AND first_seen_at > $2 AND ($3::uuid[] IS NULL OR id = ANY($3))',
    ),
    [event.id, addMilliseconds(now, -MAX_QUEUE_AGE_MS), itemIds],
  );
  return items.filter(
    item => matchers.some(matches => matches(item)) && !isMuted(item),
  );
}

/** Recomputes which of `itemIds` (all by default) are queued, from the current status, rules, mutes and blocked words. */
export async function refreshAutoPostQueue(
  transaction: EventTransaction,
  itemIds?: string[],
): Promise<{ queuedCount: number }> {
  const { db, event } = transaction;
  const matchingItems = await listMatchingItems(transaction, itemIds);
  const abusiveItems =
    matchingItems.length > 0
      ? matchingItems.filter(await loadAbuseMatcher(db, event))
      : [];
  const abusiveIds = abusiveItems.map(({ id }) => id);
  const queuedIds = matchingItems
    .map(({ id }) => id)
    .filter(id => !abusiveIds.includes(id));
  const changedRows = await db.queryRows<{ id: string }>(
    `UPDATE social_items SET is_queued = NOT is_queued
     WHERE id = ANY(coalesce($3, $2::uuid[] || ARRAY(SELECT id FROM social_items WHERE event_id = $1 AND is_queued)))
       AND is_queued <> (id = ANY($2))
     RETURNING id`,
    [event.id, queuedIds, itemIds],
  );
  if (abusiveIds.length > 0)
    await db.execute(
      `UPDATE social_items SET hold_reason = 'abuse', is_auto_eligible = false WHERE id = ANY($1)`,
      [abusiveIds],
    );
  await transaction.restampRows('social_items', [
    ...new Set([...changedRows.map(({ id }) => id), ...abusiveIds]),
  ]);
  return { queuedCount: queuedIds.length };
}

/** Returns the oldest queued item that still passes every check, and dequeues those that no longer do. */
async function findNextItem(
  transaction: EventTransaction,
): Promise<ItemRow | undefined> {
  const { db, event, now } = transaction;
  const expiredRows = await db.queryRows<{ id: string }>(
    'UPDATE social_items SET is_queued = false WHERE event_id = $1 AND is_queued AND first_seen_at <= $2 RETURNING id',
    [event.id, addMilliseconds(now, -MAX_QUEUE_AGE_MS)],
  );
  await transaction.restampRows(
    'social_items',
    expiredRows.map(({ id }) => id),
  );
  const item = await db.queryOptional<ItemRow>(NEXT_QUEUED_ITEM_SQL, [
    event.id,
  ]);
  if (!item) return undefined;
  const { queuedCount } = await refreshAutoPostQueue(transaction, [item.id]);
  if (queuedCount > 0) return item;
  // The event's status or the blocked words have changed since the queue was computed.
  await refreshAutoPostQueue(transaction);
  return db.queryOptional(NEXT_QUEUED_ITEM_SQL, [event.id]);
}

/** Publishes the next queued item if the event's slot is free. The event's lock guards the slot. */
export async function runAutoPost(
  context: AppContext,
  transaction: EventTransaction,
): Promise<void> {
  const { db, event, now } = transaction;
  const { nextAutoPostAt } = await getSocialSettings(db, event.id);
  const item = nextAutoPostAt <= now && (await findNextItem(transaction));
  if (!item) return;
  await db.execute(
    'UPDATE social_settings SET next_auto_post_at = $2 WHERE event_id = $1',
    [event.id, addMilliseconds(now, AUTO_POST_INTERVAL_MS)],
  );
  await publishItem(context, transaction, item, {
    authorId: null,
    origin: 'auto-post',
  });
}

export function stopAutoPost(
  context: AppContext,
  eventId: string,
): Promise<void> {
  return runEventTransaction(context, eventId, async transaction => {
    await transaction.db.execute(
      'UPDATE social_rules SET auto_post_since = NULL WHERE event_id = $1',
      [eventId],
    );
    await refreshAutoPostQueue(transaction);
  });
}

export function createAutoPostJob(context: AppContext): Job {
  return {
    name: 'auto_post',
    dueRowsSql: `SELECT events.id FROM social_settings JOIN events ON events.id = event_id
      WHERE event_id IN (SELECT event_id FROM social_items WHERE is_queued) AND next_auto_post_at <= $1 AND deleted_at IS NULL`,
    processRow: eventId =>
      runEventTransaction(context, eventId, transaction =>
        runAutoPost(context, transaction),
      ),
  };
}
