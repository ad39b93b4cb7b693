import type { NetworkEndpoints } from './network-endpoints';
import { NetworkError } from './network-error';
import { requestOembed } from './network-request';
import type { FetchedItem, ItemLink } from './network.type';

const DELETED_MARKER = /^\[ ?(deleted|removed)\b.*\]$/i;

/** Reddit is closing its API, so a 404 may mean that oEmbed itself has gone. Only a marker in the response counts as a deletion. */
export async function lookUpRedditLink(
  { redditWeb }: NetworkEndpoints,
  link: ItemLink,
): Promise<FetchedItem> {
  const { title = '', author_name: authorName = '' } = await requestOembed(
    redditWeb,
    link.permalink,
  ).catch((cause: unknown) => {
    throw new NetworkError('transient', { cause });
  });
  if (DELETED_MARKER.test(title) || DELETED_MARKER.test(authorName))
    throw new NetworkError('gone');
  return { ...link, text: title, author: authorName && `u/${authorName}` };
}
