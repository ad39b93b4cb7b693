import type { HoldReason } from '@pressrow/contract/social.type';
import { NetworkError } from './network-error';
import type { FetchedItem, ShortLink } from './network.type';
import type { ItemPage } from './paging';

// X has two vocabularies, "post" and the older "tweet". Requests use the first, and responses are parsed in both.

interface PostText {
  text: string;
  entities?: {
    urls?: {
      url: string;
      expanded_url?: string;
      display_url?: string;
      media_key?: string;
    }[];
  };
}

interface PostReference {
  type: string;
  id: string;
}

interface TwitterPost extends PostText {
  id: string;
  author_id?: string;
  created_at?: string;
  possibly_sensitive?: boolean;
  attachments?: { media_keys?: string[] };
  note_post?: PostText;
  note_tweet?: PostText;
  referenced_posts?: PostReference[];
  referenced_tweets?: PostReference[];
  edit_history_post_ids?: string[];
  edit_history_tweet_ids?: string[];
}

export interface TwitterPostList {
  data?: TwitterPost[];
  includes?: {
    users?: {
      id: string;
      name: string;
      username: string;
      profile_image_url?: string;
      protected?: boolean;
    }[];
    media?: {
      media_key: string;
      url?: string;
      preview_image_url?: string;
      alt_text?: string;
    }[];
  };
  errors?: { resource_id?: string; type?: string }[];
  meta?: { next_token?: string };
}

export const POST_FIELDS = {
  'post.fields': 'created_at,entities,attachments,note_post,possibly_sensitive',
  expansions:
    'author_id,attachments.media_keys,referenced_posts,edit_history_post_ids',
  'user.fields': 'name,username,profile_image_url,protected',
  'media.fields': 'type,url,preview_image_url,alt_text',
};

/** Expands t.co links, removes those that point at the post's own media, and decodes the three entities that X escapes. */
function getDisplayText({ text, entities }: PostText): string {
  const decodedText = text
    .replaceAll('&lt;', '<')
    .replaceAll('&gt;', '>')
    .replaceAll('&amp;', '&');
  return decodedText
    .replace(/https:\/\/t\.co\/\w+/g, shortUrl => {
      const entity = entities?.urls?.find(({ url }) => url === shortUrl);
      return entity?.media_key ? '' : (entity?.expanded_url ?? shortUrl);
    })
    .trim();
}

function listShortLinks({ entities }: PostText): ShortLink[] {
  return (entities?.urls ?? []).flatMap(
    ({ url, expanded_url, display_url, media_key }) =>
      expanded_url && display_url && !media_key
        ? { expandedUrl: expanded_url, displayUrl: display_url, shortUrl: url }
        : [],
  );
}

function getHoldReason(post: TwitterPost): HoldReason | undefined {
  const referenceTypes = (
    post.referenced_posts ??
    post.referenced_tweets ??
    []
  ).map(({ type }) => type);
  if (post.possibly_sensitive) return 'sensitive';
  if (referenceTypes.some(type => /^re(tweet|post)ed$/.test(type)))
    return 'repost';
  return referenceTypes.includes('replied_to') ? 'reply' : undefined;
}

/** Omits posts of protected accounts, which the connected account may be able to read but readers must not. */
export function toTwitterItems({
  data = [],
  includes,
}: TwitterPostList): FetchedItem[] {
  return data.flatMap(post => {
    const user = includes?.users?.find(({ id }) => id === post.author_id);
    if (user?.protected) return [];
    const media = includes?.media?.find(
      ({ media_key }) => media_key === post.attachments?.media_keys?.[0],
    );
    const fullText = post.note_post ?? post.note_tweet ?? post;
    return {
      network: 'twitter',
      // Each edit has a new id, so the first one identifies the post.
      externalId:
        (post.edit_history_post_ids ?? post.edit_history_tweet_ids)?.[0] ??
        post.id,
      lookupId: post.id,
      permalink: `https://x.com/${user?.username ?? 'i'}/status/${post.id}`,
      author: user?.name,
      authorHandle: user?.username,
      avatarUrl: user?.profile_image_url,
      text: getDisplayText(fullText),
      shortLinks: listShortLinks(fullText),
      mediaUrl: media?.url ?? media?.preview_image_url,
      mediaAlt: media?.alt_text,
      postedAt: post.created_at,
      holdReason: getHoldReason(post),
    };
  });
}

/** Parses a search or timeline response. A protected or suspended account gives HTTP 200 with only `errors`. */
export function toTwitterPage({
  body,
  retryAfterMs,
}: {
  body: TwitterPostList;
  retryAfterMs?: number;
}): ItemPage {
  if (!body.meta) throw new NetworkError(body.errors ? 'gone' : 'transient');
  return {
    items: toTwitterItems(body),
    nextToken: body.meta.next_token,
    retryAfterMs,
  };
}
