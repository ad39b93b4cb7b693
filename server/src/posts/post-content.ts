import { isDeepStrictEqual } from 'node:util';
import type { MediaWords } from '@pressrow/contract/media.type';
import { needsOwnContent } from '@pressrow/contract/post-rules';
import type { Post, PostEdit } from '@pressrow/contract/post.type';
import { isBlank } from '@pressrow/contract/text';
import type { EventTransaction } from '../live/live.type';
import { releaseMedia, retainMedia } from '../media/media-retention';
import { RuleViolationError } from '../platform/http-error';
import type { Platform } from '../platform/platform.type';

/** The part of a post that readers read. A change to it creates a revision. */
export interface PostContent extends Pick<
  Post,
  'headline' | 'body' | 'quoteBy' | 'correction'
> {
  media: ({ id: string } & MediaWords)[];
}

/** Picks the content fields of `source`, and fills in the missing ones as empty. */
export function toPostContent(
  source: Pick<PostEdit, keyof PostContent>,
): PostContent {
  const {
    headline = null,
    body = '',
    quoteBy = null,
    correction = null,
    media = [],
  } = source;
  return {
    headline,
    body,
    quoteBy,
    correction,
    media: media.map(({ id, caption = '', credit = '', alt = '' }) => ({
      id,
      caption,
      credit,
      alt,
    })),
  };
}

export function assertNotEmpty(
  origin: Post['origin'],
  { body, media }: PostContent,
): void {
  if (needsOwnContent(origin) && isBlank(body) && media.length === 0) {
    throw new RuleViolationError(
      'empty_post',
      'Write something, or add a photo or video',
      'body',
    );
  }
}

export function buildSearchText({
  headline,
  body,
  quoteBy,
  correction,
  media,
}: PostContent): string {
  const mediaTexts = media.flatMap(({ caption, credit }) => [caption, credit]);
  return [headline, body, quoteBy, correction, ...mediaTexts]
    .filter(Boolean)
    .join('\n');
}

/** Changes the post's media from `previous` to `next`, and releases the files that it no longer references. */
export async function replacePostMedia(
  platform: Platform,
  { db, event }: EventTransaction,
  postId: string,
  { previous, next }: Record<'previous' | 'next', PostContent['media']>,
): Promise<void> {
  if (isDeepStrictEqual(previous, next)) return;
  await retainMedia(db, {
    orgId: event.orgId,
    mediaIds: next.map(item => item.id),
    allowedKinds: ['photo', 'video'],
  });
  await db.execute('DELETE FROM post_media WHERE post_id = $1', [postId]);
  await db.execute(
    `INSERT INTO post_media (post_id, sort_index, media_id, caption, credit, alt)
     SELECT $1, index, id, caption, credit, alt
     FROM json_to_recordset($2) AS item (index integer, id uuid, caption text, credit text, alt text)`,
    [postId, JSON.stringify(next.map((item, index) => ({ ...item, index })))],
  );
  await releaseMedia(
    platform,
    db,
    previous.map(item => item.id),
  );
}
