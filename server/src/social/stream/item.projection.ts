import type {
  SocialCard,
  SocialItem,
  SocialNetwork,
} from '@pressrow/contract/social.type';
import type { AppContext } from '../../context.type';
import { signText } from '../../platform/crypto';
import { buildEmbedUrl } from '../networks/embed-url';
import type { ShortLink } from '../networks/network.type';
import { buildCardTextRuns } from './card-text';

/** `avatarUrl` and `mediaUrl` are the source's own URLs, which clients never receive. */
export interface ItemRow extends Omit<
  SocialItem,
  'authorUrl' | 'textRuns' | 'embedUrl' | 'isEdited'
> {
  shortLinks: ShortLink[];
  lookupId: string | null;
  sourceKeys: string[];
  isAutoEligible: boolean;
  isRemoved: boolean;
}

export const ITEM_COLUMNS = `id, event_id AS "eventId", network, external_id AS "externalId", lookup_id AS "lookupId",
  source_keys AS "sourceKeys", author, author_handle AS "authorHandle", avatar_url AS "avatarUrl", text, short_links AS "shortLinks",
  media_url AS "mediaUrl", media_alt AS "mediaAlt", permalink, format_iso(coalesce(posted_at, first_seen_at)) AS "postedAt",
  posted_at IS NOT NULL AS "isDateKnown", state, post_id AS "postId", hold_reason AS "holdReason",
  is_auto_eligible AS "isAutoEligible", is_queued AS "isQueued", is_removed AS "isRemoved", stamp, position`;

const PROFILE_URL_PREFIXES: Partial<Record<SocialNetwork, string>> = {
  twitter: 'https://x.com/',
  instagram: 'https://www.instagram.com/',
};

function buildAuthorUrl({ network, authorHandle }: ItemRow): string | null {
  const urlPrefix = PROFILE_URL_PREFIXES[network];
  return urlPrefix && authorHandle
    ? urlPrefix + encodeURIComponent(authorHandle)
    : null;
}

/** Fields are listed one by one, so that a new column is private by default. */
export function toSocialCard(
  { settings, social }: AppContext,
  row: ItemRow,
): SocialCard {
  const imageBaseUrl = `${settings.PUBLIC_URL}/files/social/${row.id}`;
  return {
    network: row.network,
    externalId: row.externalId,
    author: row.author,
    authorHandle: row.authorHandle,
    authorUrl: buildAuthorUrl(row),
    avatarUrl: row.avatarUrl && `${imageBaseUrl}/avatar.jpg`,
    text: row.text,
    textRuns: buildCardTextRuns(row),
    mediaUrl: row.mediaUrl && `${imageBaseUrl}/media.jpg`,
    mediaAlt: row.mediaAlt,
    permalink: row.permalink,
    embedUrl: buildEmbedUrl(social.endpoints, row),
    postedAt: row.postedAt,
    isDateKnown: row.isDateKnown,
    // Each edit on X has a new id, and `externalId` is the first.
    isEdited:
      row.network === 'twitter' &&
      row.lookupId !== null &&
      row.lookupId !== row.externalId,
  };
}

/** Returns the `?signature=` with which a console loads the images of an item that is not on the blog. */
export function signItemImages(secret: string, itemId: string): string {
  return signText(secret, `social-images:${itemId}`);
}

export function toSocialItem(context: AppContext, row: ItemRow): SocialItem {
  const { id, eventId, state, postId, holdReason, isQueued, stamp, position } =
    row;
  const card = toSocialCard(context, row);
  const appendSignature = (imageUrl: string | null): string | null =>
    imageUrl &&
    `${imageUrl}?signature=${signItemImages(context.settings.SECRET, id)}`;
  return {
    id,
    eventId,
    ...card,
    avatarUrl: appendSignature(card.avatarUrl),
    mediaUrl: appendSignature(card.mediaUrl),
    state,
    postId,
    holdReason,
    isQueued,
    stamp,
    position,
  };
}
