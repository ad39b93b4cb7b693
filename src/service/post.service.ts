import { changesOf } from '@pressrow/contract/catch-up';
import type { NewPost, Post, PostPage } from '@pressrow/contract/post.type';
import type { Api } from './api.service';
import type { ListSource } from './feed-list.service';

export const timeline: ListSource<Post, PostPage> = {
  loadPage: (api, eventId, cursor) =>
    api.get(`/events/${eventId}/posts`, { cursor }),
  select: changes => changesOf(changes, 'post.updated'),
  rule: { belongs: () => true, position: post => post.position },
  cacheAs: 'timeline',
};

export function createPost(
  api: Api,
  eventId: string,
  post: NewPost,
): Promise<Post> {
  return api.post(`/events/${eventId}/posts`, post);
}
