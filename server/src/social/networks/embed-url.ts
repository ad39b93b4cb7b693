import type { NetworkEndpoints } from './network-endpoints';
import type { ItemLink } from './network.type';

/** Lists the origins that `buildEmbedUrl` can return, for the hosted page's `frame-src`. */
export function listEmbedOrigins(endpoints: NetworkEndpoints): string[] {
  const baseUrls = [
    endpoints.twitterEmbed,
    endpoints.facebookWeb,
    endpoints.instagramWeb,
    endpoints.youtubeEmbed,
    endpoints.redditEmbed,
  ];
  return [...new Set(baseUrls.map(url => new URL(url).origin))];
}

export function getFacebookEmbedKind(permalink: string): 'video' | 'post' {
  return /\/(videos|watch|reel)\//.test(permalink) ? 'video' : 'post';
}

/** Returns null for a web page, and for a share link, whose code is not a post id. */
export function buildEmbedUrl(
  endpoints: NetworkEndpoints,
  { network, externalId, permalink }: ItemLink,
): string | null {
  if (network === 'news' || externalId.startsWith('share:')) return null;
  const id = encodeURIComponent(externalId);
  switch (network) {
    case 'twitter':
      return `${endpoints.twitterEmbed}/embed/Tweet.html?dnt=true&id=${id}`;
    case 'facebook':
      return `${endpoints.facebookWeb}/plugins/${getFacebookEmbedKind(permalink)}.php?href=${encodeURIComponent(permalink)}`;
    case 'instagram':
      return `${endpoints.instagramWeb}/p/${id}/embed/captioned/`;
    case 'youtube':
      return `${endpoints.youtubeEmbed}/embed/${id}`;
    case 'reddit':
      return endpoints.redditEmbed + new URL(permalink).pathname;
  }
}
