import type { Page } from '@pressrow/contract/api.type';
import type { Paging } from '@pressrow/contract/field.schema';
import type {
  SocialRule,
  SocialSettings,
} from '@pressrow/contract/social.type';
import type { Queryable } from '../../platform/database';
import {
  aggregateAsJson,
  buildPage,
  MAX_POSITION,
} from '../../platform/pagination';

interface RuleRow extends SocialRule {
  /** When auto-post was switched on, or null while it is off. */
  autoPostSince: Date | null;
  position: number;
}

interface SettingsRow extends SocialSettings {
  readCount: number;
  nextAutoPostAt: Date;
}

const SOURCE_STATUSES_SQL = aggregateAsJson(
  `SELECT key, network, target, format_iso(last_success_at) AS "lastSuccessAt", error FROM social_sources
   WHERE social_sources.event_id = social_rules.event_id AND key = ANY(polled_keys) ORDER BY array_position(polled_keys, key)`,
);

export function listRules(db: Queryable, eventId: string): Promise<RuleRow[]> {
  return db.queryRows(
    `SELECT id, event_id AS "eventId", keywords, sources, sources_only AS "sourcesOnly", auto_post_since AS "autoPostSince",
       auto_post_since IS NOT NULL AS "autoPost", ${SOURCE_STATUSES_SQL} AS "sourceStatuses", position
     FROM social_rules WHERE event_id = $1 ORDER BY position DESC`,
    [eventId],
  );
}

export async function listRulePage(
  db: Queryable,
  eventId: string,
  { cursor = MAX_POSITION, limit }: Paging,
): Promise<Page<SocialRule>> {
  const rules = await listRules(db, eventId);
  return buildPage(
    rules.filter(rule => rule.position < cursor),
    limit,
  );
}

/** Creates the event's row with the default settings if it has none. */
export async function getSocialSettings(
  db: Queryable,
  eventId: string,
): Promise<SettingsRow> {
  const row = await db.queryOptional<SettingsRow>(
    `SELECT muted_authors AS "mutedAuthors", muted_words AS "mutedWords", read_budget AS "readBudget",
       read_count AS "readCount", next_auto_post_at AS "nextAutoPostAt"
     FROM social_settings WHERE event_id = $1`,
    [eventId],
  );
  if (row) return row;
  await db.execute(
    'INSERT INTO social_settings (event_id) VALUES ($1) ON CONFLICT DO NOTHING',
    [eventId],
  );
  return getSocialSettings(db, eventId);
}
