import { isDeepStrictEqual } from 'node:util';
import type { FeedIncidentKey } from '@pressrow/contract/sports.schema';
import type { IncidentContent } from '@pressrow/contract/sports.type';
import type { AppContext } from '../context.type';
import { runEventTransaction } from '../live/event-transaction';
import type { EventTransaction } from '../live/live.type';
import { NotFoundError } from '../platform/http-error';
import { correctIncident, type FeedIncident } from './incident-correction';
import { INCIDENT_SELECT_SQL, type IncidentRow } from './incident.queries';
import { publishIncident } from './incident.service';

/** Auto mode publishes only while the event is live. At any other time the incident stays queued. */
async function insertIncident(
  context: AppContext,
  transaction: EventTransaction,
  { matchId, externalId }: FeedIncidentKey,
  content: IncidentContent,
): Promise<void> {
  const { db, event, now } = transaction;
  const { id } = await db.queryOne<{ id: string }>(
    `INSERT INTO incidents (event_id, match_id, external_id, content, created_at, stamp, position)
     VALUES ($1, $2, $3, $4, $5, $6, $6) RETURNING id`,
    [event.id, matchId, externalId, content, now, transaction.reserveStamps()],
  );
  if (event.pbpMode === 'auto' && event.status === 'live')
    await publishIncident(context, transaction, { id, content }, null);
}

/** Reads the feed's row under the event's lock, so that concurrent feed requests leave every event with the latest one. */
async function syncEventIncident(
  context: AppContext,
  transaction: EventTransaction,
  key: FeedIncidentKey,
): Promise<void> {
  const { db, event } = transaction;
  const feedIncident = await db.queryOne<FeedIncident>(
    'SELECT content, is_withdrawn AS "isWithdrawn" FROM feed_incidents WHERE match_id = $1 AND external_id = $2',
    [key.matchId, key.externalId],
  );
  const incident = await db.queryOptional<IncidentRow>(
    `${INCIDENT_SELECT_SQL} WHERE match_id = $1 AND external_id = $2 AND event_id = $3`,
    [key.matchId, key.externalId, event.id],
  );
  if (incident) {
    const isCurrent =
      incident.isWithdrawn === feedIncident.isWithdrawn &&
      isDeepStrictEqual(incident.content, feedIncident.content);
    if (!isCurrent)
      await correctIncident(context, transaction, incident, feedIncident);
    return;
  }
  const isSubscribed = event.matchId === key.matchId && event.pbpMode !== 'off';
  if (isSubscribed && !feedIncident.isWithdrawn)
    await insertIncident(context, transaction, key, feedIncident.content);
}

/** Includes every event that already has the incident, so that a post is corrected even after its match is unlinked. */
async function syncEvents(
  context: AppContext,
  key: FeedIncidentKey,
): Promise<void> {
  const events = await context.db.queryRows<{ id: string }>(
    `SELECT id FROM events WHERE match_id = $1 AND deleted_at IS NULL
     UNION SELECT event_id FROM incidents WHERE match_id = $1 AND external_id = $2`,
    [key.matchId, key.externalId],
  );
  for (const event of events) {
    try {
      await runEventTransaction(
        context,
        event.id,
        transaction => syncEventIncident(context, transaction, key),
        {
          includeDeleted: true,
        },
      );
    } catch (error) {
      const isEventPurged = error instanceof NotFoundError;
      if (!isEventPurged) throw error;
    }
  }
}

/** Creates or corrects an incident. A withdrawal is final, so a delayed retry cannot restore a disallowed goal. */
export async function saveFeedIncident(
  context: AppContext,
  key: FeedIncidentKey,
  content: IncidentContent,
): Promise<Pick<FeedIncident, 'isWithdrawn'>> {
  const result = await context.db.queryOptional<{ isWithdrawn: boolean }>(
    `INSERT INTO feed_incidents AS stored (match_id, external_id, content) SELECT id, $2, $3 FROM matches WHERE id = $1
     ON CONFLICT (match_id, external_id) DO UPDATE
     SET content = CASE WHEN stored.is_withdrawn THEN stored.content ELSE excluded.content END
     RETURNING is_withdrawn AS "isWithdrawn"`,
    [key.matchId, key.externalId, content],
  );
  if (!result) throw new NotFoundError('match');
  await syncEvents(context, key);
  return result;
}

export async function withdrawFeedIncident(
  context: AppContext,
  key: FeedIncidentKey,
): Promise<void> {
  const rowCount = await context.db.execute(
    `INSERT INTO feed_incidents (match_id, external_id, is_withdrawn) SELECT id, $2, true FROM matches WHERE id = $1
     ON CONFLICT (match_id, external_id) DO UPDATE SET is_withdrawn = true`,
    [key.matchId, key.externalId],
  );
  if (rowCount === 0) throw new NotFoundError('match');
  await syncEvents(context, key);
}
