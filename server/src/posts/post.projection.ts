import { findLinks } from '@pressrow/contract/find-links';
import type { MediaWords } from '@pressrow/contract/media.type';
import type { Post } from '@pressrow/contract/post.type';
import type { PublicMedia, PublicPost } from '@pressrow/contract/public.type';
import type { AppContext } from '../context.type';
import { toMediaRef, type MediaRow } from '../media/media.projection';

export interface PostRow extends Omit<Post, 'media'> {
  media: (MediaRow & MediaWords)[];
  isDeleted: boolean;
  isPublic: boolean;
  /** The value of each extension's `dataSql`, in the order of `postExtensions`. */
  extensionData: unknown[];
}

export function toPost(
  { settings, postExtensions }: AppContext,
  row: PostRow,
): Post {
  const post: Post = {
    id: row.id,
    eventId: row.eventId,
    authorId: row.authorId,
    authorName: row.authorName,
    clientId: row.clientId,
    origin: row.origin,
    headline: row.headline,
    body: row.body,
    quoteBy: row.quoteBy,
    correction: row.correction,
    media: row.media.map(item => toMediaRef(settings, item)),
    pinned: row.pinned,
    keyMoment: row.keyMoment,
    state: row.state,
    crossPost: row.crossPost,
    version: row.version,
    createdAt: row.createdAt,
    filedAt: row.filedAt,
    publishedAt: row.publishedAt,
    editedAt: row.editedAt,
    updatedAt: row.updatedAt,
    stamp: row.stamp,
    position: row.position,
  };
  return Object.assign(
    post,
    ...postExtensions.map((extension, index) =>
      extension.toConsoleFields(row.extensionData[index]),
    ),
  );
}

function toPublicMedia(
  { settings }: AppContext,
  row: PostRow['media'][number],
): PublicMedia {
  const {
    id,
    kind,
    url,
    sizes,
    width,
    height,
    durationSec,
    caption,
    credit,
    alt,
  } = toMediaRef(settings, row);
  return {
    id,
    kind,
    url,
    sizes,
    width,
    height,
    durationSec,
    caption,
    credit,
    alt,
  };
}

/** Requires `row.isPublic`. Fields are listed one by one, so that a new column is private by default. */
export function toPublicPost(context: AppContext, row: PostRow): PublicPost {
  const extensionFields = context.postExtensions.map((extension, index) =>
    extension.toPublicFields(row.extensionData[index]),
  );
  const ownFields = {
    id: row.id,
    authorName: row.authorName,
    origin: row.origin,
    headline: row.headline,
    body: row.body,
    quoteBy: row.quoteBy,
    correction: row.correction,
    media: row.media.map(item => toPublicMedia(context, item)),
    pinned: row.pinned,
    keyMoment: row.keyMoment,
    publishedAt: row.publishedAt,
    filedAt: row.filedAt,
    editedAt: row.editedAt,
    stamp: row.stamp,
    position: row.position,
  };
  const post: Omit<PublicPost, 'links'> = Object.assign(
    ownFields,
    ...extensionFields,
  );
  const mediaTexts = post.media.flatMap(item => [item.caption, item.credit]);
  return {
    ...post,
    links: findLinks(
      post.headline,
      post.body,
      post.quoteBy,
      post.correction,
      ...mediaTexts,
    ),
  };
}
