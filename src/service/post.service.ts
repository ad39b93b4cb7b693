import type { Page } from '@pressrow/contract/api.type';
import { changesOf } from '@pressrow/contract/catch-up';
import { MAX_PAGE_SIZE } from '@pressrow/contract/limits';
import type {
  Post,
  PostPage,
  PostRevision,
} from '@pressrow/contract/post.type';
import { MINUTE } from '@pressrow/contract/time';
import type { Api } from './api.service';
import type { ListSource } from './feed-list.service';

function createPostSource(
  loadPage: ListSource<Post>['loadPage'],
  belongs: (post: Post) => boolean,
): ListSource<Post> {
  return {
    loadPage,
    select: changes => changesOf(changes, 'post.updated'),
    rule: { belongs, position: post => post.position },
  };
}

function fetchPosts(
  api: Api,
  eventId: string,
  query: object,
): Promise<PostPage> {
  return api.get(`/events/${eventId}/posts`, query);
}

export const TIMELINE_SOURCE: ListSource<Post> = {
  ...createPostSource(
    (api, eventId, cursor) => fetchPosts(api, eventId, { cursor }),
    () => true,
  ),
  cacheAs: 'timeline',
};

export const PINNED_SOURCE: ListSource<Post> = {
  ...createPostSource(
    async (api, eventId) => {
      const { pinned, stamp } = await fetchPosts(api, eventId, { limit: 1 });
      return { items: pinned, next: null, stamp };
    },
    post => post.pinned && post.state === 'published',
  ),
  cacheAs: 'pinned',
};

/** The server does the matching, so search results receive edits and deletions but no new posts. */
export function createSearchSource(
  searchTerm: string,
  draftsOnly: boolean,
): ListSource<Post> {
  const matchedIds = new Set<string>();
  return createPostSource(
    async (api, eventId, cursor) => {
      const page = await fetchPosts(api, eventId, {
        cursor,
        q: searchTerm,
        state: draftsOnly ? 'draft' : undefined,
      });
      page.items.forEach(post => matchedIds.add(post.id));
      return page;
    },
    post =>
      (!draftsOnly || post.state === 'draft') &&
      (!searchTerm || matchedIds.has(post.id)),
  );
}

export function fetchRevisions(
  api: Api,
  postId: string,
): Promise<Page<PostRevision>> {
  return api.get(`/posts/${postId}/revisions`, { limit: MAX_PAGE_SIZE });
}

export function fetchEventExport(api: Api, eventId: string): Promise<object> {
  return api.request({
    method: 'GET',
    path: `/events/${eventId}/export`,
    timeoutMs: 5 * MINUTE,
  });
}
