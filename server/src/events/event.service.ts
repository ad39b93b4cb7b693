import {
  DEFAULT_EVENT_SETTINGS,
  endsAfterStart,
} from '@pressrow/contract/event-rules';
import type { EventSettings, NewEvent } from '@pressrow/contract/event.type';
import type { OrgActor } from '../accounts/access';
import type { AppContext } from '../context.type';
import { runEventTransaction } from '../live/event-transaction';
import type { EventTransaction } from '../live/live.type';
import { generateKey } from '../platform/crypto';
import type { Queryable } from '../platform/database';
import { RuleViolationError } from '../platform/http-error';
import { EVENT_LIST_TOPIC, type EventListNotification } from './event.changes';
import type { EventRow } from './event.projection';
import { getEventRow } from './event.queries';

const SETTINGS_COLUMNS = `title, topic, starts_at, ends_at, language, chat_enabled, moderation_mode, pbp_mode, match_id,
  theme_color, page_url`;
const SETTINGS_PARAMETERS = '$1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11';

/** Returns the values of `SETTINGS_COLUMNS`, in order. */
function toSettingsValues(settings: EventSettings): unknown[] {
  return [
    settings.title,
    settings.topic,
    settings.startsAt,
    settings.endsAt,
    settings.language,
    settings.chatEnabled,
    settings.moderationMode,
    settings.pbpMode,
    settings.matchId,
    settings.themeColor,
    settings.pageUrl,
  ];
}

/** Applies `edit` to `current` and validates the result. Linking a first match defaults `pbpMode` to moderated. */
async function mergeSettings(
  db: Queryable,
  current: EventSettings,
  edit: Partial<EventSettings>,
): Promise<EventSettings> {
  const pbpMode =
    edit.matchId && !current.matchId ? 'moderated' : current.pbpMode;
  const settings = { ...current, pbpMode, ...edit };
  if (!endsAfterStart(settings))
    throw new RuleViolationError(
      'ends_before_start',
      'The end must be after the start time',
      'endsAt',
    );
  if (
    edit.matchId &&
    !(await db.queryOptional('SELECT FROM matches WHERE id = $1', [
      edit.matchId,
    ]))
  ) {
    throw new RuleViolationError(
      'unknown_match',
      'That match is not in the calendar',
      'matchId',
    );
  }
  return settings;
}

async function storeEffectiveStatus(
  db: Queryable,
  eventId: string,
  now: Date,
): Promise<void> {
  await db.execute(
    `UPDATE events
     SET status = get_effective_status(status, starts_at, ends_at, $2), ended_at = CASE WHEN ends_at <= $2 THEN ends_at END
     WHERE id = $1 AND status <> get_effective_status(status, starts_at, ends_at, $2)`,
    [eventId, now],
  );
}

/** Returns the id of the new event, or of the one that has `clientId`. An event whose `startsAt` has passed is live immediately. */
export async function createEvent(
  context: AppContext,
  { orgId, userId }: OrgActor,
  { clientId, ...newEvent }: NewEvent,
): Promise<string> {
  const settings = await mergeSettings(
    context.db,
    { ...newEvent, ...DEFAULT_EVENT_SETTINGS },
    newEvent,
  );
  const now = context.clock.now();
  const eventId = await context.db.runTransaction(async db => {
    const { id } = await db.queryOne<{ id: string }>(
      `INSERT INTO events (${SETTINGS_COLUMNS}, org_id, created_by, created_at, embed_key, client_id, stamp, latest_stamp)
       SELECT ${SETTINGS_PARAMETERS}, $12, $13, $14, $15, $16, stamp, stamp FROM get_clock_stamp() stamp
       ON CONFLICT (org_id, created_by, client_id) DO UPDATE SET client_id = excluded.client_id RETURNING id`,
      [
        ...toSettingsValues(settings),
        orgId,
        userId,
        now,
        generateKey(),
        clientId,
      ],
    );
    await storeEffectiveStatus(db, id, now);
    return id;
  });
  await context.bus.publish(EVENT_LIST_TOPIC, {
    orgId,
  } satisfies EventListNotification);
  return eventId;
}

/** Runs every change to an event's own row: calls `applyChange`, updates the timed status, and stamps the row. */
export async function updateEventRow(
  context: AppContext,
  eventId: string,
  applyChange: (
    transaction: EventTransaction,
    row: EventRow,
  ) => Promise<unknown>,
  options?: { includeDeleted: boolean },
): Promise<void> {
  async function updateLockedRow(
    transaction: EventTransaction,
  ): Promise<string> {
    const { db, now } = transaction;
    await storeEffectiveStatus(db, eventId, now);
    await applyChange(transaction, await getEventRow(db, eventId));
    await storeEffectiveStatus(db, eventId, now);
    await transaction.restampRows('events', [eventId]);
    return transaction.event.orgId;
  }
  const orgId = await runEventTransaction(
    context,
    eventId,
    updateLockedRow,
    options,
  );
  await context.bus.publish(EVENT_LIST_TOPIC, {
    orgId,
  } satisfies EventListNotification);
}

export function editEvent(
  context: AppContext,
  eventId: string,
  edit: Partial<EventSettings>,
): Promise<void> {
  return updateEventRow(context, eventId, async ({ db }, row) => {
    const settings = await mergeSettings(db, row, edit);
    await db.execute(
      `UPDATE events SET (${SETTINGS_COLUMNS}) = (${SETTINGS_PARAMETERS}) WHERE id = $12`,
      [...toSettingsValues(settings), eventId],
    );
  });
}
