import { randomUUID } from 'node:crypto';
import type { FeedMatch } from '@pressrow/contract/sports.schema';
import type {
  IncidentContent,
  IncidentPage,
  Match,
} from '@pressrow/contract/sports.type';
import {
  createHttpClient,
  requireSuccess,
  type HttpClient,
} from './http-client';
import { createPhoto } from './media';

/** Pass it as the server's `env`. */
export const SPORTS_FEED_ENV = { SPORTS_FEED_KEY: 'test-feed-key' };

export const GOAL_TEXT = 'Goal! Adeyemi scores from the edge of the box';

export type SportsFeed = ReturnType<typeof createSportsFeed>;

/** Returns a client of the feed routes, for a server that was started with `SPORTS_FEED_ENV`. */
export function createSportsFeed(
  serverUrl: string,
  feedKey = SPORTS_FEED_ENV.SPORTS_FEED_KEY,
) {
  const client = createHttpClient(serverUrl, feedKey);
  const getMatchPath = (matchId: string) =>
    `/sports/feed/matches/${encodeURIComponent(matchId)}`;
  return {
    ...client,
    /** By default, creates a match that starts now and has one new athlete. */
    putMatch({
      id = randomUUID(),
      ...fields
    }: Partial<FeedMatch> = {}): Promise<Match> {
      return requireSuccess(
        client.put(getMatchPath(id), {
          competition: 'Coastal Cup',
          home: 'Harbour City',
          away: 'Northgate Rovers',
          startsAt: new Date(),
          athletes: [{ id: randomUUID(), name: 'Tobi Adeyemi' }],
          ...fields,
        }),
      );
    },
    /** Uploads `image`, or a generated photo. */
    async putHeadshot(athleteId: string, image?: Buffer) {
      return fetch(`${serverUrl}/sports/feed/athletes/${athleteId}/headshot`, {
        method: 'PUT',
        headers: { Authorization: `Bearer ${feedKey}` },
        body: new Uint8Array(
          image ?? (await createPhoto({ width: 300, height: 400 })),
        ),
      });
    },
    /** By default, sends a goal by the first athlete of `match`. */
    putIncident(
      match: Match,
      externalId: string,
      content: Partial<IncidentContent> = {},
    ) {
      return requireSuccess(
        client.put(`${getMatchPath(match.id)}/incidents/${externalId}`, {
          minute: 58,
          type: 'goal',
          athleteId: match.athletes[0]?.id,
          text: GOAL_TEXT,
          ...content,
        }),
      );
    },
    withdrawIncident(match: Match, externalId: string) {
      return requireSuccess(
        client.delete(`${getMatchPath(match.id)}/incidents/${externalId}`),
      );
    },
  };
}

export function listIncidents(
  member: HttpClient,
  event: { id: string },
  query = '',
): Promise<IncidentPage> {
  return requireSuccess(member.get(`/events/${event.id}/incidents?${query}`));
}
