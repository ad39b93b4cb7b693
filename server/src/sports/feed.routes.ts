import {
  feedIncidentKeySchema,
  feedIncidentSchema,
  feedMatchSchema,
  sportsIdSchema,
} from '@pressrow/contract/sports.schema';
import express from 'express';
import type { AppContext } from '../context.type';
import { isSameSecret } from '../platform/crypto';
import { UnauthorizedError } from '../platform/http-error';
import { getBearerToken } from '../platform/request';
import { parseInput } from '../platform/validation';
import { convertHeadshot, saveHeadshot } from './headshot.service';
import {
  saveFeedIncident,
  withdrawFeedIncident,
} from './incident-feed.service';
import { getMatch, saveFeedMatch } from './match.queries';

const INCIDENT_PATH = '/sports/feed/matches/:matchId/incidents/:externalId';
const MAX_HEADSHOT_SIZE = '10mb';

export function registerSportsFeed(context: AppContext): void {
  const { api, rawApi, db, settings } = context;

  // `rawApi` runs before `api`, so this guards every feed route before its body is read.
  rawApi.use('/sports/feed', (request, _response, next) => {
    const feedKey = settings.SPORTS_FEED_KEY;
    if (!feedKey || !isSameSecret(getBearerToken(request), feedKey))
      throw new UnauthorizedError(
        'Send the server’s SPORTS_FEED_KEY as the bearer token',
      );
    next();
  });

  api.put('/sports/feed/matches/:id', async (request, response) => {
    const match = parseInput(feedMatchSchema, {
      ...request.body,
      id: request.params.id,
    });
    await saveFeedMatch(db, match);
    response.json(await getMatch(context, match.id));
  });

  rawApi.put(
    '/sports/feed/athletes/:id/headshot',
    express.raw({ type: () => true, limit: MAX_HEADSHOT_SIZE }),
    async (request, response) => {
      const { id } = parseInput(sportsIdSchema, request.params);
      await saveHeadshot(db, id, await convertHeadshot(request.body));
      response.sendStatus(204);
    },
  );

  api.put(INCIDENT_PATH, async (request, response) => {
    const key = parseInput(feedIncidentKeySchema, request.params);
    const content = parseInput(feedIncidentSchema, request.body);
    const { isWithdrawn } = await saveFeedIncident(context, key, content);
    response.json({ ...key, isWithdrawn });
  });

  api.delete(INCIDENT_PATH, async (request, response) => {
    await withdrawFeedIncident(
      context,
      parseInput(feedIncidentKeySchema, request.params),
    );
    response.sendStatus(204);
  });
}
