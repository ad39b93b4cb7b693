import {
  incidentQuerySchema,
  matchQuerySchema,
  sportsIdSchema,
} from '@pressrow/contract/sports.schema';
import type { RequestHandler } from 'express';
import {
  authenticateUser,
  authorizeEvent,
  authorizeRow,
  defineEventResource,
} from '../accounts/access';
import type { AppContext } from '../context.type';
import { parseInput } from '../platform/validation';
import { registerSportsFeed } from './feed.routes';
import { getHeadshot } from './headshot.service';
import { createIncidentChangeSource, listIncidents } from './incident.queries';
import { decideIncident, type DecidedState } from './incident.service';
import { getMatch, listMatches } from './match.queries';

const INCIDENT_RESOURCE = defineEventResource('incident', 'incidents');

function createDecisionHandler(
  context: AppContext,
  targetState: DecidedState,
): RequestHandler<{ id: string }> {
  return async (request, response) => {
    const actor = await authorizeRow(
      context,
      request,
      INCIDENT_RESOURCE,
      'incidents.decide',
    );
    response.json(
      await decideIncident(context, actor, request.params.id, targetState),
    );
  };
}

export function registerSports(context: AppContext): void {
  const { api, db, settings } = context;
  context.live.changeSources.push(createIncidentChangeSource(settings));
  registerSportsFeed(context);

  api.get('/sports/matches', async (request, response) => {
    await authenticateUser(context, request);
    const query = parseInput(matchQuerySchema, request.query);
    response.json(await listMatches(context, query));
  });

  api.get('/sports/matches/:id', async (request, response) => {
    await authenticateUser(context, request);
    const { id } = parseInput(sportsIdSchema, request.params);
    response.json(await getMatch(context, id));
  });

  api.get('/files/sports/headshots/:id.jpg', async (request, response) => {
    const jpeg = await getHeadshot(db, request.params.id);
    response
      .type('jpeg')
      .set('Cache-Control', 'public, max-age=86400')
      .send(jpeg);
  });

  api.get('/events/:id/incidents', async (request, response) => {
    const { eventId } = await authorizeEvent(
      context,
      request,
      'incidents.decide',
    );
    const query = parseInput(incidentQuerySchema, request.query);
    response.json(await listIncidents(context, eventId, query));
  });

  api.post(
    '/incidents/:id/approve',
    createDecisionHandler(context, 'published'),
  );
  api.post('/incidents/:id/skip', createDecisionHandler(context, 'skipped'));
}
