import type { LiveEvent } from '@pressrow/contract/event.type';
import type { Post } from '@pressrow/contract/post.type';
import type {
  SocialItem,
  SocialRuleInput,
  SocialStatus,
} from '@pressrow/contract/social.type';
import { createHttpClient, requireSuccess } from './http-client';
import type { Newsroom } from './newsroom';
import type { TestServer } from './server';
import { waitUntil } from './wait-until';

export type SocialClient = ReturnType<typeof createSocialClient>;

/** Calls one event's social routes as the newsroom's owner. */
export function createSocialClient(
  server: TestServer,
  { owner }: Newsroom,
  event: LiveEvent,
) {
  const path = `/events/${event.id}`;
  const getStatus = (): Promise<SocialStatus> =>
    requireSuccess(owner.get(`${path}/social`));
  const listSources = async () =>
    (await getStatus()).rules.flatMap(rule => rule.sourceStatuses);
  const waitForReads = () =>
    waitUntil(async () =>
      (await listSources()).every(
        source => source.lastSuccessAt ?? source.error,
      ),
    );

  return {
    event,
    path,
    getStatus,
    listSources,
    listItems: async (query = ''): Promise<SocialItem[]> =>
      (
        await requireSuccess(
          owner.get(`${path}/social-items?limit=100&${query}`),
        )
      ).items,
    listPosts: async (): Promise<Post[]> =>
      (await requireSuccess(owner.get(`${path}/posts`))).items,
    listPublicPosts: async () =>
      (
        await requireSuccess(
          createHttpClient(server.url).get(`/public/${event.embedKey}`),
        )
      ).posts.items,
    pasteLink: (url: string) => owner.post(`${path}/social-items`, { url }),
    async purgeEvent() {
      await requireSuccess(owner.delete(path));
      await requireSuccess(owner.post(`${path}/purge`));
    },
    /** Creates a rule and waits for the first read of its sources. */
    async createRule(input: Partial<SocialRuleInput>) {
      const rule = await requireSuccess(
        owner.post(`${path}/social-rules`, input),
      );
      await waitForReads();
      return rule;
    },
    /** Reads every source again without advancing the clock, and waits for the results. */
    async pollSources() {
      await server.db.execute(
        `UPDATE social_sources SET due_at = 'epoch', last_success_at = NULL, error = NULL WHERE event_id = $1`,
        [event.id],
      );
      await server.runDueJobs();
      await waitForReads();
    },
  };
}
