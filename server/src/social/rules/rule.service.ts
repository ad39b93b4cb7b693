import { randomUUID } from 'node:crypto';
import {
  SOCIAL_LIMITS,
  type RulePreview,
  type SocialRule,
  type SocialRuleInput,
} from '@pressrow/contract/social.type';
import type { AppContext } from '../../context.type';
import { getEventRow } from '../../events/event.queries';
import { runEventTransaction } from '../../live/event-transaction';
import type { EventTransaction } from '../../live/live.type';
import { NotFoundError, RuleViolationError } from '../../platform/http-error';
import { enqueueJob } from '../../platform/jobs';
import { toSocialItem } from '../stream/item.projection';
import { queryNewestItems } from '../stream/item.queries';
import { refreshAutoPostQueue } from './auto-post.service';
import {
  createMuteMatcher,
  createRuleMatcher,
  loadAbuseMatcher,
} from './item-matchers';
import { getSocialSettings, listRules } from './rule.queries';
import { buildKeywordSources, parseSource, type Source } from './source-parser';
import { POLL_JOB_NAME } from './source-poll.job';

const EMPTY_RULE: SocialRuleInput = {
  keywords: [],
  sources: [],
  autoPost: false,
  sourcesOnly: false,
};
const PREVIEW_SCAN_COUNT = 100;
const PREVIEW_ITEM_COUNT = 5;

/** Removes enclosing quotation marks, blank terms, and duplicates in another case. */
export function normalizeTerms(terms: string[]): string[] {
  const unquotedTerms = terms
    .map(term => term.replace(/^["“”]+|["“”]+$/g, '').trim())
    .filter(Boolean);
  return [
    ...new Map(unquotedTerms.map(term => [term.toLowerCase(), term])).values(),
  ];
}

function normalizeRule(rule: SocialRuleInput): SocialRuleInput {
  const sourceKeys = rule.sources
    .filter(Boolean)
    .map(text => parseSource(text).key);
  return {
    ...rule,
    keywords: normalizeTerms(rule.keywords),
    sources: [...new Set(sourceKeys)],
  };
}

function assertRuleCanMatch({
  keywords,
  sources,
  sourcesOnly,
}: SocialRuleInput): void {
  if (sources.length > 0) return;
  if (keywords.length === 0)
    throw new RuleViolationError(
      'empty_rule',
      'Add at least one keyword or source',
      'sources',
    );
  if (sourcesOnly)
    throw new RuleViolationError(
      'empty_rule',
      'Add a source, or switch off “Only from these sources”',
      'sources',
    );
}

async function getRule(
  { db, event }: EventTransaction,
  ruleId: string,
): Promise<SocialRule> {
  const rule = (await listRules(db, event.id)).find(
    ({ id }) => id === ruleId.toLowerCase(),
  );
  if (!rule) throw new NotFoundError('rule');
  return rule;
}

/** Inserts those `sources` that the event does not follow yet, and starts their first read. */
async function insertSources(
  { db, event, now }: EventTransaction,
  sources: Source[],
): Promise<void> {
  // Polling and auto-post update the settings row, so it must exist first.
  await getSocialSettings(db, event.id);
  const newRows = await db.queryRows<{ id: string }>(
    `INSERT INTO social_sources (event_id, due_at, key, network, target, error)
     SELECT $1, CASE WHEN limitation IS NULL THEN $2::timestamptz END, *
     FROM json_to_recordset($3) AS source (key text, network text, target text, limitation text)
     ON CONFLICT DO NOTHING RETURNING id`,
    [event.id, now, JSON.stringify(sources)],
  );
  for (const { id } of newRows) await enqueueJob(db, POLL_JOB_NAME, id);
}

async function handleRulesChange(transaction: EventTransaction): Promise<void> {
  await transaction.db.execute(
    `DELETE FROM social_sources
     WHERE event_id = $1 AND NOT EXISTS (SELECT FROM social_rules WHERE event_id = $1 AND key = ANY(polled_keys))`,
    [transaction.event.id],
  );
  await refreshAutoPostQueue(transaction);
}

async function writeRule(
  transaction: EventTransaction,
  ruleId: string,
  input: SocialRuleInput,
): Promise<SocialRule> {
  const { db, event, now } = transaction;
  const rule = normalizeRule(input);
  assertRuleCanMatch(rule);
  const polledSources = [
    ...rule.sources.map(parseSource),
    ...(rule.sourcesOnly ? [] : buildKeywordSources(rule.keywords)),
  ];
  await db.execute(
    `INSERT INTO social_rules (id, event_id, keywords, sources, polled_keys, sources_only, auto_post_since)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (id) DO UPDATE SET keywords = $3, sources = $4, polled_keys = $5, sources_only = $6,
       auto_post_since = CASE WHEN excluded.auto_post_since IS NOT NULL THEN coalesce(social_rules.auto_post_since, $7) END`,
    [
      ruleId,
      event.id,
      rule.keywords,
      rule.sources,
      polledSources.map(({ key }) => key),
      rule.sourcesOnly,
      rule.autoPost ? now : null,
    ],
  );
  await insertSources(transaction, polledSources);
  await handleRulesChange(transaction);
  return getRule(transaction, ruleId);
}

export function createRule(
  context: AppContext,
  eventId: string,
  input: Partial<SocialRuleInput>,
): Promise<SocialRule> {
  return runEventTransaction(context, eventId, async transaction => {
    const rules = await listRules(transaction.db, eventId);
    if (rules.length >= SOCIAL_LIMITS.rulesPerEvent)
      throw new RuleViolationError(
        'too_many_rules',
        `An event can have up to ${SOCIAL_LIMITS.rulesPerEvent} rules`,
      );
    return writeRule(transaction, randomUUID(), { ...EMPTY_RULE, ...input });
  });
}

export function updateRule(
  context: AppContext,
  eventId: string,
  ruleId: string,
  changes: Partial<SocialRuleInput>,
): Promise<SocialRule> {
  return runEventTransaction(context, eventId, async transaction =>
    writeRule(transaction, ruleId, {
      ...(await getRule(transaction, ruleId)),
      ...changes,
    }),
  );
}

export function deleteRule(
  context: AppContext,
  eventId: string,
  ruleId: string,
): Promise<void> {
  return runEventTransaction(context, eventId, async transaction => {
    await transaction.db.execute('DELETE FROM social_rules WHERE id = $1', [
      ruleId,
    ]);
    await handleRulesChange(transaction);
  });
}

/** Applies an unsaved rule to the event's newest items. */
export async function previewRule(
  context: AppContext,
  eventId: string,
  input: Partial<SocialRuleInput>,
): Promise<RulePreview> {
  const { db } = context;
  const rule = normalizeRule({ ...EMPTY_RULE, ...input });
  assertRuleCanMatch(rule);
  const matchesRule = createRuleMatcher(rule);
  const [{ rows }, isMuted, isAbusive] = await Promise.all([
    queryNewestItems(db, eventId, { limit: PREVIEW_SCAN_COUNT }),
    getSocialSettings(db, eventId).then(createMuteMatcher),
    getEventRow(db, eventId).then(event => loadAbuseMatcher(db, event)),
  ]);
  const matches = rows.filter(row => matchesRule(row) && !isMuted(row));
  return {
    items: matches
      .slice(0, PREVIEW_ITEM_COUNT)
      .map(row =>
        toSocialItem(
          context,
          isAbusive(row) ? { ...row, holdReason: 'abuse' } : row,
        ),
      ),
    matchCount: matches.length,
    scannedCount: rows.length,
    isOpenToAnyone:
      (rule.keywords.length > 0 && !rule.sourcesOnly) ||
      rule.sources.some(key => key.includes(':#')),
  };
}
