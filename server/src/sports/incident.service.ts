import type { Incident } from '@pressrow/contract/sports.type';
import type { EventActor } from '../accounts/access';
import type { AppContext } from '../context.type';
import { runEventTransaction } from '../live/event-transaction';
import type { EventTransaction } from '../live/live.type';
import { HttpError } from '../platform/http-error';
import { insertPost } from '../posts/post.service';
import {
  getIncidentRow,
  toIncident,
  type IncidentRow,
} from './incident.queries';

export type DecidedState = 'published' | 'skipped';

/** Creates the post of a queued `incident`. `authorId` is null in auto mode. */
export async function publishIncident(
  context: AppContext,
  transaction: EventTransaction,
  incident: Pick<IncidentRow, 'id' | 'content'>,
  authorId: string | null,
): Promise<void> {
  const postId = await insertPost(context, transaction, {
    clientId: `incident:${incident.id}`,
    origin: 'incident',
    authorId,
    body: incident.content.text,
  });
  await transaction.db.execute(
    `UPDATE incidents SET state = 'published', post_id = $2, stamp = $3 WHERE id = $1`,
    [incident.id, postId, transaction.reserveStamps()],
  );
}

async function skipIncident(
  transaction: EventTransaction,
  incidentId: string,
): Promise<void> {
  await transaction.db.execute(
    `UPDATE incidents SET state = 'skipped', stamp = $2 WHERE id = $1`,
    [incidentId, transaction.reserveStamps()],
  );
}

function assertQueued({ state, isWithdrawn }: IncidentRow): void {
  if (isWithdrawn)
    throw new HttpError(
      409,
      'incident_withdrawn',
      'The match feed has withdrawn this incident',
    );
  if (state !== 'queued')
    throw new HttpError(
      409,
      'incident_decided',
      `This incident has already been ${state}`,
    );
}

/** Moves a queued incident to `targetState`. A repeated decision succeeds, and a conflicting one is a 409. */
export function decideIncident(
  context: AppContext,
  actor: EventActor,
  incidentId: string,
  targetState: DecidedState,
): Promise<Incident> {
  return runEventTransaction(context, actor.eventId, async transaction => {
    const incident = await getIncidentRow(transaction.db, incidentId);
    if (incident.state === targetState)
      return toIncident(context.settings, incident);

    assertQueued(incident);
    if (targetState === 'published')
      await publishIncident(context, transaction, incident, actor.userId);
    else await skipIncident(transaction, incidentId);
    return toIncident(
      context.settings,
      await getIncidentRow(transaction.db, incidentId),
    );
  });
}
