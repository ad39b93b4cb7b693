import type { Page } from '@pressrow/contract/api.type';
import { changesOf } from '@pressrow/contract/catch-up';
import { asChange } from '@pressrow/contract/live-list';
import type {
  CrossPostNetwork,
  Post,
  PostFields,
} from '@pressrow/contract/post.type';
import type {
  CrossPostPreview,
  RulePreview,
  SocialItem,
  SocialItemFilter,
  SocialRuleInput,
  SocialSettings,
  SocialStatus,
} from '@pressrow/contract/social.type';
import type { Api } from './api.service';
import type { EventFeed } from './event-feed.service';
import type { ListSource } from './feed-list.service';

/** One event's social routes. Each write's reply is applied to the event's lists, ahead of the socket. */
export interface SocialService {
  fetchStatus(): Promise<SocialStatus>;
  updateSettings(changes: Partial<SocialSettings>): Promise<SocialStatus>;
  /** Returns the entries that this added to `mutedAuthors`, as the server normalized them. */
  muteAuthor(name: string): Promise<string[]>;
  unmuteAuthors(names: string[]): Promise<SocialStatus>;
  stopAutoPost(): Promise<SocialStatus>;
  saveRule(
    ruleId: string | undefined,
    rule: Partial<SocialRuleInput>,
  ): Promise<unknown>;
  deleteRule(ruleId: string): Promise<void>;
  previewRule(rule: SocialRuleInput): Promise<RulePreview>;
  importLink(url: string): Promise<SocialItem>;
  addItem(item: SocialItem, body?: string): Promise<Post>;
  applyItemAction(itemId: string, action: 'restore' | 'skip'): Promise<void>;
  /** Returns the ids of the items that changed. */
  applyBulkAction(
    ids: string[],
    action: 'dismiss' | 'restore',
  ): Promise<string[]>;
  previewCrossPost(post: PostFields): Promise<CrossPostPreview>;
  retryCrossPost(postId: string, network: CrossPostNetwork): Promise<void>;
}

/** An item for which `isRetained` is true stays in the list after it stops matching `filter.state`. */
export function createItemSource(
  filter: SocialItemFilter,
  isRetained: (itemId: string) => boolean,
): ListSource<SocialItem> {
  return {
    loadPage: (api, eventId, cursor) =>
      api.get(`/events/${eventId}/social-items`, { ...filter, cursor }),
    select: changes => changesOf(changes, 'social.item'),
    rule: {
      belongs: ({ id, state, network }) =>
        network === (filter.network ?? network) &&
        (state === filter.state || isRetained(id)),
      position: item => item.position,
    },
  };
}

export function createSocialService(
  api: Api,
  feed: EventFeed,
  eventId: string,
): SocialService {
  const eventPath = `/events/${eventId}`;

  function applyItems(items: SocialItem[]): void {
    feed.apply(items.map(item => ({ type: 'social.item', ...asChange(item) })));
  }

  const service: SocialService = {
    fetchStatus: () => api.get(`${eventPath}/social`),
    updateSettings: changes => api.patch(`${eventPath}/social`, changes),
    async muteAuthor(name) {
      const { mutedAuthors } = await service.fetchStatus();
      const status = await service.updateSettings({
        mutedAuthors: [...mutedAuthors, name],
      });
      return status.mutedAuthors.filter(
        mutedName => !mutedAuthors.includes(mutedName),
      );
    },
    async unmuteAuthors(names) {
      const { mutedAuthors } = await service.fetchStatus();
      return service.updateSettings({
        mutedAuthors: mutedAuthors.filter(name => !names.includes(name)),
      });
    },
    stopAutoPost: () => api.post(`${eventPath}/social/stop-auto-post`),
    saveRule: (ruleId, rule) =>
      ruleId
        ? api.patch(`/social-rules/${ruleId}`, rule)
        : api.post(`${eventPath}/social-rules`, rule),
    deleteRule: ruleId => api.delete(`/social-rules/${ruleId}`),
    previewRule: rule => api.post(`${eventPath}/social-rules/preview`, rule),
    importLink: url => api.post(`${eventPath}/social-items`, { url }),
    async addItem(item, body) {
      const post = await api.post<Post>(`/social-items/${item.id}/add`, {
        body,
      });
      feed.apply([{ type: 'post.updated', ...asChange(post) }]);
      // The item is stamped directly after its post, so the socket's version replaces this one.
      applyItems([
        {
          ...item,
          state: 'added',
          postId: post.id,
          isQueued: false,
          stamp: post.position,
        },
      ]);
      return post;
    },
    async applyItemAction(itemId, action) {
      applyItems([await api.post(`/social-items/${itemId}/${action}`)]);
    },
    async applyBulkAction(ids, action) {
      const { items } = await api.post<Page<SocialItem>>(
        `${eventPath}/social-items/bulk`,
        { action, ids },
      );
      applyItems(items);
      return items.map(item => item.id);
    },
    previewCrossPost: post => api.post(`${eventPath}/cross-post-preview`, post),
    async retryCrossPost(postId, network) {
      const post = await api.post<Post>(
        `/posts/${postId}/cross-posts/${network}/retry`,
      );
      feed.apply([{ type: 'post.updated', ...asChange(post) }]);
    },
  };
  return service;
}
