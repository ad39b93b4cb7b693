import type { NetworkEndpoints } from '../networks/network-endpoints';
import { sendRequest } from '../networks/network-request';
import type { ItemLink } from '../networks/network.type';
import { parsePastedLink } from './link-parser';

const REDIRECTING_HOSTS: Partial<Record<string, keyof NetworkEndpoints>> = {
  't.co': 'twitterShortLink',
  'fb.watch': 'facebookShortLink',
  'www.facebook.com': 'facebookWeb',
  'www.instagram.com': 'instagramWeb',
  'www.reddit.com': 'redditWeb',
};

/** Returns the URL to which `permalink` redirects, without requesting that URL. */
async function findRedirectTarget(
  endpoints: NetworkEndpoints,
  permalink: string,
): Promise<URL | null> {
  const { hostname, pathname } = new URL(permalink);
  const endpointName = REDIRECTING_HOSTS[hostname];
  if (!endpointName) return null;
  const response = await sendRequest(endpoints[endpointName] + pathname).catch(
    () => null,
  );
  const location = response?.headers.get('Location');
  return location && URL.canParse(location, permalink)
    ? new URL(location, permalink)
    : null;
}

async function expandTwitterShortLink(
  endpoints: NetworkEndpoints,
  link: ItemLink,
): Promise<ItemLink> {
  if (new URL(link.permalink).hostname !== 't.co') return link;
  const target = await findRedirectTarget(endpoints, link.permalink);
  return target ? parsePastedLink(target.href) : link;
}

async function expandShareLink(
  endpoints: NetworkEndpoints,
  link: ItemLink,
): Promise<ItemLink> {
  if (!link.externalId.startsWith('share:')) return link;
  const target = await findRedirectTarget(endpoints, link.permalink);
  if (!target) return link;
  try {
    // A login page has its destination in `next`.
    const postUrl = new URL(target.searchParams.get('next') ?? target, target);
    const postLink = parsePastedLink(postUrl.href);
    return postLink.network === link.network ? postLink : link;
  } catch {
    // The target is not a post, but the share link may still work for a signed-in reader.
    return link;
  }
}

/** Resolves a t.co link or a network's share link. Returns `link` if it is neither, or cannot be resolved. */
export async function expandShortLink(
  endpoints: NetworkEndpoints,
  link: ItemLink,
): Promise<ItemLink> {
  return expandShareLink(
    endpoints,
    await expandTwitterShortLink(endpoints, link),
  );
}
