import {
  eventEditSchema,
  eventListSchema,
  newEventSchema,
} from '@pressrow/contract/event.schema';
import {
  authorizeEvent,
  authorizeOrg,
  authorizeRow,
  requirePermission,
} from '../accounts/access';
import type { AppContext } from '../context.type';
import { RuleViolationError } from '../platform/http-error';
import { parseInput } from '../platform/validation';
import { backfillIncidents } from '../sports/incident-backfill.service';
import {
  createEventChangeSource,
  registerEventListUpdates,
} from './event.changes';
import { getEventForUser, listEvents } from './event.queries';
import { createEvent, editEvent } from './event.service';
import {
  createLifecycleJobs,
  deleteEvent,
  endEvent,
  purgeEvent,
  reopenEvent,
  restoreEvent,
  startEvent,
} from './lifecycle.service';

const EVENT_INCLUDING_DELETED = {
  name: 'event',
  ownerSql: 'SELECT org_id, id AS event_id FROM events WHERE id = $3',
};
const STATUS_TRANSITIONS = {
  'go-live': startEvent,
  end: endEvent,
  reopen: reopenEvent,
};

export function registerEvents(context: AppContext): void {
  const { api } = context;
  context.live.changeSources.push(createEventChangeSource(context));
  context.jobs.push(...createLifecycleJobs(context));
  registerEventListUpdates(context);

  api.get('/orgs/:orgId/events', async (request, response) => {
    const actor = await authorizeOrg(context, request, 'events.read');
    const filter = parseInput(eventListSchema, request.query);
    if (filter.status === 'deleted') requirePermission(actor, 'events.manage');
    response.json(await listEvents(context, actor, filter));
  });

  api.post('/orgs/:orgId/events', async (request, response) => {
    const actor = await authorizeOrg(context, request, 'events.manage');
    const newEvent = parseInput(newEventSchema, request.body);
    const eventId = await createEvent(context, actor, newEvent);
    if (newEvent.matchId) await backfillIncidents(context, eventId);
    response
      .status(201)
      .json(await getEventForUser(context, { ...actor, eventId }));
  });

  api.get('/events/:id', async (request, response) => {
    const actor = await authorizeEvent(context, request, 'events.read');
    response.json(await getEventForUser(context, actor));
  });

  api.patch('/events/:id', async (request, response) => {
    const actor = await authorizeEvent(context, request, 'events.manage');
    const edit = parseInput(eventEditSchema, request.body);
    await editEvent(context, actor.eventId, edit);
    if (edit.matchId || edit.pbpMode)
      await backfillIncidents(context, actor.eventId);
    response.json(await getEventForUser(context, actor));
  });

  api.delete('/events/:id', async (request, response) => {
    const actor = await authorizeEvent(context, request, 'events.manage');
    await deleteEvent(context, actor.eventId);
    response.json(await getEventForUser(context, actor));
  });

  for (const [action, applyTransition] of Object.entries(STATUS_TRANSITIONS)) {
    api.post(`/events/:id/${action}`, async (request, response) => {
      const actor = await authorizeEvent(context, request, 'events.manage');
      await applyTransition(context, actor.eventId);
      response.json(await getEventForUser(context, actor));
    });
  }

  api.post('/events/:id/restore', async (request, response) => {
    const actor = await authorizeRow(
      context,
      request,
      EVENT_INCLUDING_DELETED,
      'events.manage',
    );
    await restoreEvent(context, actor.eventId);
    response.json(await getEventForUser(context, actor));
  });

  api.post('/events/:id/purge', async (request, response) => {
    const { eventId } = await authorizeRow(
      context,
      request,
      EVENT_INCLUDING_DELETED,
      'events.purge',
    );
    const wasPurged = await purgeEvent(context, eventId, 'infinity');
    if (!wasPurged)
      throw new RuleViolationError(
        'not_deleted',
        'Delete the event before erasing it for ever',
      );
    response.sendStatus(204);
  });
}
