import { decodeBuffer } from 'encoding-sniffer';
import { Parser } from 'htmlparser2';
import type { GuardedFetch } from '../../platform/guarded-fetch';
import { buildArticleText, getCharset } from '../feeds/feed-reader';
import type { FetchedItem, ItemLink } from './network.type';

/** Metadata is in the head, and parsing blocks the event loop. */
const MAX_PARSED_BYTES = 256 * 1024;

/** Returns the content of the first `<meta>` with each name, and the first `<title>` under "title". */
function parseMetadata(html: string): Map<string, string> {
  const metadata = new Map<string, string>();
  let elementText = '';

  function setOnce(name: string | undefined, value: string | undefined): void {
    if (name && value && !metadata.has(name))
      metadata.set(name, value.replace(/\s+/g, ' '));
  }

  const parser = new Parser({
    onopentag(tagName, { property, name, content }) {
      elementText = '';
      if (tagName === 'body') parser.pause();
      if (tagName === 'meta') setOnce(property ?? name, content);
    },
    ontext(text) {
      elementText += text;
    },
    onclosetag(tagName) {
      if (tagName === 'title') setOnce('title', elementText);
    },
  });
  parser.end(html);
  return metadata;
}

/** Fills in `link` from its page's Open Graph tags. Returns it unchanged unless it leads to an HTML page. */
export async function lookUpWebPage(
  fetchGuarded: GuardedFetch,
  link: ItemLink,
): Promise<FetchedItem> {
  const { url, status, headers, body } = await fetchGuarded(link.permalink);
  const contentType = headers.get('Content-Type') ?? '';
  if (status !== 200 || !contentType.includes('html')) return link;
  const metadata = parseMetadata(
    decodeBuffer(body.subarray(0, MAX_PARSED_BYTES), {
      transportLayerEncodingLabel: getCharset(contentType),
      defaultEncoding: 'utf-8',
    }),
  );
  const imageUrl = metadata.get('og:image');
  return {
    ...link,
    author: metadata.get('og:site_name'),
    text: buildArticleText(
      metadata.get('og:title') ?? metadata.get('title'),
      metadata.get('og:description') ?? metadata.get('description'),
    ),
    mediaUrl: imageUrl && URL.parse(imageUrl, url)?.href,
    mediaAlt: metadata.get('og:image:alt'),
  };
}
