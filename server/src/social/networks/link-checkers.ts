import type { GuardedFetch } from '../../platform/guarded-fetch';
import { getFacebookEmbedKind } from './embed-url';
import type { MetaClient } from './meta-client';
import { isNetworkError } from './network-error';
import type { LinkStatus, SocialClients } from './network.type';

/** A site that is down or blocks this server may answer 404 everywhere, so a 404 counts only while its home page loads. */
async function checkWebPage(
  fetchGuarded: GuardedFetch,
  permalink: string,
): Promise<LinkStatus> {
  const page = await fetchGuarded(permalink).catch(() => null);
  if (page?.status === 200) return 'found';
  if (page?.status === 410) return 'missing';
  if (page?.status !== 404) return 'unknown';
  const homePage = await fetchGuarded(new URL(page.url).origin).catch(
    () => null,
  );
  return homePage?.status === 200 ? 'missing' : 'unknown';
}

async function checkMetaOembed(
  { callApi }: MetaClient,
  path: string,
  permalink: string,
): Promise<LinkStatus> {
  try {
    await callApi(null, path, { query: { url: permalink } });
    return 'found';
  } catch (error) {
    return isNetworkError(error, 'gone') ? 'missing' : 'unknown';
  }
}

/** Meta's oEmbed takes no token, so the credentials of `metaClient` are not used. */
export function createLinkCheckers(
  fetchGuarded: GuardedFetch,
  metaClient: MetaClient,
): SocialClients['linkCheckers'] {
  return {
    news: permalink => checkWebPage(fetchGuarded, permalink),
    facebook: permalink =>
      checkMetaOembed(
        metaClient,
        `/oembed_${getFacebookEmbedKind(permalink)}`,
        permalink,
      ),
    instagram: permalink =>
      checkMetaOembed(metaClient, '/instagram_oembed', permalink),
  };
}
