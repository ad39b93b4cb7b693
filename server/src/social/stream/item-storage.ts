import { TEXT_LIMITS } from '@pressrow/contract/limits';
import { POST_PARAMETER } from '@pressrow/contract/post-rules';
import type {
  HoldReason,
  SocialItemState,
} from '@pressrow/contract/social.type';
import { cleanText } from '@pressrow/contract/text';
import type { EventTransaction } from '../../live/live.type';
import type {
  FetchedItem,
  ItemLink,
  ShortLink,
} from '../networks/network.type';
import { truncateText } from '../text-truncation';
import type { ItemRow } from './item.projection';

export interface SanitizedItem
  extends
    ItemLink,
    Pick<
      ItemRow,
      | 'author'
      | 'authorHandle'
      | 'avatarUrl'
      | 'text'
      | 'shortLinks'
      | 'mediaUrl'
      | 'mediaAlt'
    > {
  postedAt: string | null;
  holdReason: HoldReason | null;
}

interface NewItem extends SanitizedItem {
  state: SocialItemState;
  sourceKeys: string[];
  isAutoEligible: boolean;
}

const ID_PATTERN = /^[\w:-]{1,200}$/;
const MAX_URL_LENGTH = 4000;
const MAX_DATE_MS = Date.UTC(9999, 0);

function sanitizeText(value: unknown, maxLength: number): string {
  return typeof value === 'string'
    ? cleanText(truncateText(value.trim(), maxLength))
    : '';
}

function sanitizeUrl(value: unknown): string | null {
  return typeof value === 'string' &&
    value.length <= MAX_URL_LENGTH &&
    /^https?:\/\/.+$/i.test(value) &&
    URL.canParse(value)
    ? new URL(value).href
    : null;
}

function sanitizeShortLinks(links: ShortLink[] = []): ShortLink[] {
  return links
    .map(link => ({
      expandedUrl: sanitizeText(link.expandedUrl, MAX_URL_LENGTH),
      displayUrl: sanitizeText(link.displayUrl, MAX_URL_LENGTH),
      shortUrl: sanitizeUrl(link.shortUrl) ?? '',
    }))
    .filter(link => link.expandedUrl && link.displayUrl && link.shortUrl);
}

function isValidId(value: unknown): value is string {
  return typeof value === 'string' && ID_PATTERN.test(value);
}

/** Makes every field of an untrusted `item` safe to store. An invalid field becomes empty. */
export function sanitizeItem(item: FetchedItem): SanitizedItem {
  const text = sanitizeText(item.text, TEXT_LIMITS.postBody);
  const permalink = sanitizeUrl(item.permalink) ?? '';
  const postedAt = new Date(item.postedAt ?? NaN);
  const linksToOwnPost = `${item.text} ${permalink}`.includes(
    `${POST_PARAMETER}=`,
  );
  return {
    network: item.network,
    externalId: item.externalId,
    lookupId: isValidId(item.lookupId) ? item.lookupId : null,
    permalink,
    author: sanitizeText(item.author, TEXT_LIMITS.credit),
    authorHandle: sanitizeText(item.authorHandle, TEXT_LIMITS.name) || null,
    avatarUrl: sanitizeUrl(item.avatarUrl),
    text,
    shortLinks: sanitizeShortLinks(item.shortLinks),
    mediaUrl: sanitizeUrl(item.mediaUrl),
    mediaAlt: sanitizeText(item.mediaAlt, TEXT_LIMITS.alt),
    postedAt:
      postedAt.getTime() > 0 && postedAt.getTime() < MAX_DATE_MS
        ? postedAt.toISOString()
        : null,
    holdReason: linksToOwnPost ? 'own-post' : (item.holdReason ?? null),
  };
}

/** Sanitizes a source's newest-first `items`, drops duplicates and invalid ids, and returns them oldest first. */
export function sanitizeItems(items: FetchedItem[]): SanitizedItem[] {
  const validItems = items.filter(item => isValidId(item.externalId)).reverse();
  const itemsById = new Map(validItems.map(item => [item.externalId, item]));
  const getSortTime = ({ postedAt }: SanitizedItem): number =>
    postedAt ? Date.parse(postedAt) : MAX_DATE_MS;
  return [...itemsById.values()]
    .map(sanitizeItem)
    .sort((a, b) => getSortTime(a) - getSortTime(b));
}

/** Inserts `items`, oldest first, and returns their ids. An existing item changes only if it is an unpublished plain link. */
export async function insertItems(
  { db, event, now, reserveStamps }: EventTransaction,
  items: NewItem[],
): Promise<string[]> {
  if (items.length === 0) return [];
  const firstStamp = reserveStamps(items.length);
  const rows = await db.queryRows<{ id: string }>(
    `INSERT INTO social_items (event_id, first_seen_at, position, stamp, network, external_id, lookup_id, permalink, author,
       author_handle, avatar_url, text, short_links, media_url, media_alt, posted_at, hold_reason, state, source_keys,
       is_auto_eligible)
     SELECT $1, $2, stamp, * FROM json_to_recordset($3) AS item (stamp bigint, network text, "externalId" text,
       "lookupId" text, permalink text, author text, "authorHandle" text, "avatarUrl" text, text text, "shortLinks" jsonb,
       "mediaUrl" text, "mediaAlt" text, "postedAt" timestamptz, "holdReason" text, state text, "sourceKeys" text[],
       "isAutoEligible" boolean)
     ON CONFLICT (event_id, network, external_id) DO UPDATE
       SET (stamp, lookup_id, author, author_handle, avatar_url, text, short_links, media_url, media_alt, posted_at) =
         (excluded.stamp, excluded.lookup_id, excluded.author, excluded.author_handle, excluded.avatar_url, excluded.text,
          excluded.short_links, excluded.media_url, excluded.media_alt, excluded.posted_at)
       WHERE social_items.text = '' AND social_items.posted_at IS NULL AND social_items.post_id IS NULL AND NOT social_items.is_removed
     RETURNING id`,
    [
      event.id,
      now,
      JSON.stringify(
        items.map((item, index) => ({ ...item, stamp: firstStamp + index })),
      ),
    ],
  );
  return rows.map(({ id }) => id);
}
