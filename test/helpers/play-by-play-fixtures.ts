import type { LiveEvent } from '@pressrow/contract/event.type';
import type { PublicPost } from '@pressrow/contract/public.type';
import type { Incident, Match } from '@pressrow/contract/sports.type';
import { createApiTest } from './api-fixtures';
import { requireSuccess } from './http-client';
import {
  createSportsFeed,
  listIncidents,
  SPORTS_FEED_ENV,
  type SportsFeed,
} from './sports';

interface PlayByPlayFixtures {
  feed: SportsFeed;
  match: Match;
  /** A live event of `match`, in auto mode. */
  autoEvent: LiveEvent;
  /** A live event of `match`, in moderated mode. */
  moderatedEvent: LiveEvent;
  /** Queued in `moderatedEvent`. Its external id is "goal". */
  queuedGoal: Incident;
  listPublicPosts(event: LiveEvent): Promise<PublicPost[]>;
}

export const test = createApiTest(() => ({
  env: SPORTS_FEED_ENV,
})).extend<PlayByPlayFixtures>({
  feed: ({ server }, use) => use(createSportsFeed(server.url)),
  match: async ({ feed }, use) => use(await feed.putMatch()),
  async autoEvent({ newsroom, match }, use) {
    await use(
      await newsroom.createLiveEvent({
        topic: 'sports',
        matchId: match.id,
        pbpMode: 'auto',
      }),
    );
  },
  async moderatedEvent({ newsroom, match }, use) {
    await use(
      await newsroom.createLiveEvent({ topic: 'sports', matchId: match.id }),
    );
  },
  async queuedGoal({ newsroom, feed, match, moderatedEvent }, use) {
    await feed.putIncident(match, 'goal');
    const { items } = await listIncidents(newsroom.owner, moderatedEvent);
    await use(items[0]!);
  },
  async listPublicPosts({ anonymous }, use) {
    await use(async ({ embedKey }) => {
      const { items } = await requireSuccess(
        anonymous.get(`/public/${embedKey}/posts`),
      );
      return items;
    });
  },
});
