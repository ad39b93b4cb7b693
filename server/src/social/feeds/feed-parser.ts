import { decodeBuffer } from 'encoding-sniffer';
import { parseFeed } from 'feedsmith';
import { convertHtmlToText } from '../networks/plain-text';
import { parseFeedDate } from './feed-date';

export interface FeedEntry {
  id?: string;
  title?: string;
  summary?: string;
  link?: string;
  imageUrl?: string;
  date?: string;
}

export interface FeedDocument {
  title?: string;
  link?: string;
  entries: FeedEntry[];
}

/** `parseFeedDocument`, or a function that runs it on another thread. */
export type FeedParser = (
  ...input: Parameters<typeof parseFeedDocument>
) => FeedDocument | Promise<FeedDocument>;

interface MediaFile {
  url?: string;
  type?: string;
  medium?: string;
  thumbnails?: { url?: string }[];
}

interface MediaGroup {
  thumbnails?: { url?: string }[];
  contents?: MediaFile[];
  groups?: MediaGroup[];
}

/** Only the start of an article is shown, so the rest is not converted. */
const MAX_HTML_LENGTH = 5000;

function findImageUrl(
  media: MediaGroup = {},
  enclosures: MediaFile[] = [],
): string | undefined {
  const groups = [media, ...(media.groups ?? [])];
  const files = [
    ...groups.flatMap(group => group.contents ?? []),
    ...enclosures,
  ];
  const images = files.filter(
    file => file.medium === 'image' || file.type?.startsWith('image/'),
  );
  return [
    ...images,
    ...[...groups, ...files].flatMap(owner => owner.thumbnails ?? []),
  ][0]?.url;
}

function findAlternateLink(
  links: { href?: string; rel?: string }[] = [],
): string | undefined {
  return links.find(({ rel = 'alternate' }) => rel === 'alternate')?.href;
}

function convertSummary(html?: string): string | undefined {
  return html && convertHtmlToText(html.slice(0, MAX_HTML_LENGTH));
}

function convertAtomText({
  value,
  type = 'text',
}: { value?: string; type?: string } = {}): string | undefined {
  return type.includes('html') ? convertSummary(value) : value;
}

function normalizeFormat({
  format,
  feed,
}: ReturnType<typeof parseFeed<string>>): FeedDocument {
  switch (format) {
    case 'rss':
      return {
        title: feed.title,
        link: feed.link,
        entries: (feed.items ?? []).map(item => ({
          id: item.guid?.value,
          title: item.title,
          summary: convertSummary(item.description ?? item.content?.encoded),
          link:
            item.link ??
            (item.guid?.isPermaLink === false
              ? undefined
              : item.guid?.value?.match(/^https?:.*/)?.[0]),
          imageUrl: findImageUrl(item.media, item.enclosures),
          date: item.pubDate ?? item.dc?.dates?.[0],
        })),
      };
    case 'rdf':
      return {
        title: feed.title,
        link: feed.link,
        entries: (feed.items ?? []).map(item => ({
          id: item.rdf?.about,
          title: item.title,
          summary: convertSummary(item.description ?? item.content?.encoded),
          link: item.link,
          imageUrl: findImageUrl(item.media),
          date: item.dc?.dates?.[0],
        })),
      };
    case 'atom':
      return {
        title: convertAtomText(feed.title),
        link: findAlternateLink(feed.links),
        entries: (feed.entries ?? []).map(entry => ({
          id: entry.id,
          title: convertAtomText(entry.title),
          summary: convertAtomText(entry.summary ?? entry.content),
          link: findAlternateLink(entry.links),
          imageUrl: findImageUrl(entry.media),
          date: entry.published ?? entry.updated,
        })),
      };
    case 'json':
      return {
        title: feed.title,
        link: feed.home_page_url,
        entries: (feed.items ?? []).map(item => ({
          id: item.id,
          title: item.title,
          summary:
            item.summary ??
            item.content_text ??
            convertSummary(item.content_html),
          link: item.url,
          imageUrl: item.image,
          date: item.date_published ?? item.date_modified,
        })),
      };
  }
}

function resolveWebUrl(
  reference: string | undefined,
  baseUrl: string,
): string | undefined {
  if (!reference || !URL.canParse(reference, baseUrl)) return undefined;
  const { protocol, href } = new URL(reference, baseUrl);
  return /^https?:$/.test(protocol) ? href : undefined;
}

/** Parses RSS, RDF, Atom or JSON Feed, and throws for anything else. URLs are absolute and dates are ISO 8601. */
export function parseFeedDocument(
  bytes: Buffer,
  feedUrl: string,
  charset?: string,
): FeedDocument {
  const text = decodeBuffer(bytes, {
    transportLayerEncodingLabel: charset,
    defaultEncoding: 'utf-8',
  });
  const { title, link, entries } = normalizeFormat(parseFeed(text));
  return {
    title,
    link: resolveWebUrl(link, feedUrl),
    entries: entries.map(entry => ({
      ...entry,
      link: resolveWebUrl(entry.link, feedUrl),
      imageUrl: resolveWebUrl(entry.imageUrl, feedUrl),
      date: parseFeedDate(entry.date),
    })),
  };
}
