import type { StampedPage } from '@pressrow/contract/api.type';
import type { ChangesReply } from '@pressrow/contract/change.type';
import type { Paging } from '@pressrow/contract/field.schema';
import { PAGE_SIZE } from '@pressrow/contract/limits';
import type {
  Liveblog,
  PublicChange,
  PublicPost,
} from '@pressrow/contract/public.type';
import type { AppContext } from '../context.type';
import { toPublicEvent, type EventRow } from '../events/event.projection';
import { EVENT_COLUMNS } from '../events/event.queries';
import { queryChanges } from '../live/change.queries';
import { NotFoundError } from '../platform/http-error';
import {
  aggregateAsJson,
  buildPage,
  MAX_POSITION,
} from '../platform/pagination';
import { parseUuid } from '../platform/validation';
import { toPublicPost, type PostRow } from '../posts/post.projection';
import { buildPostQuery } from '../posts/post.queries';

type LiveblogRow = EventRow &
  Record<'posts' | 'pinned' | 'keyMoments', PostRow[]> & {
    latestStamp: number;
  };

/** Returns a JSON column of the public posts of event $1 that match `conditionSql`, newest first. */
function buildPublicPostsColumn(
  context: AppContext,
  conditionSql: string,
  limitSql = 'ALL',
): string {
  // `is_public` implies `deleted_at IS NULL`, which is repeated to match the partial index.
  return aggregateAsJson(
    buildPostQuery(
      context,
      `event_id = $1 AND is_public AND deleted_at IS NULL AND ${conditionSql} ORDER BY position DESC LIMIT ${limitSql}`,
    ),
  );
}

function toPublicPosts(context: AppContext, rows: PostRow[]): PublicPost[] {
  return rows.map(row => toPublicPost(context, row));
}

export async function getLiveblog(
  context: AppContext,
  eventId: string,
): Promise<Liveblog> {
  const row = await context.db.queryOptional<LiveblogRow>(
    `SELECT ${EVENT_COLUMNS}, latest_stamp AS "latestStamp",
       ${buildPublicPostsColumn(context, 'true', '$2')} AS posts,
       ${buildPublicPostsColumn(context, 'pinned')} AS pinned,
       ${buildPublicPostsColumn(context, 'key_moment')} AS "keyMoments"
     FROM events WHERE id = $1 AND deleted_at IS NULL`,
    [eventId, PAGE_SIZE + 1],
  );
  if (!row) throw new NotFoundError('liveblog');
  return {
    event: toPublicEvent(context.settings, row),
    pinned: toPublicPosts(context, row.pinned),
    keyMoments: toPublicPosts(context, row.keyMoments),
    posts: buildPage(toPublicPosts(context, row.posts), PAGE_SIZE),
    stamp: row.latestStamp,
  };
}

export async function listPublicPosts(
  context: AppContext,
  eventId: string,
  { cursor = MAX_POSITION, limit }: Paging,
): Promise<StampedPage<PublicPost>> {
  const row = await context.db.queryOptional<{
    posts: PostRow[];
    stamp: number;
  }>(
    `SELECT latest_stamp AS stamp, ${buildPublicPostsColumn(context, 'position < $2', '$3')} AS posts
     FROM events WHERE id = $1 AND deleted_at IS NULL`,
    [eventId, cursor, limit + 1],
  );
  if (!row) throw new NotFoundError('liveblog');
  return {
    ...buildPage(toPublicPosts(context, row.posts), limit),
    stamp: row.stamp,
  };
}

export async function findPublicPost(
  context: AppContext,
  eventId: string,
  postId: unknown,
): Promise<PublicPost | undefined> {
  const row = await context.db.queryOptional<PostRow>(
    buildPostQuery(context, 'event_id = $1 AND id = $2 AND is_public'),
    [eventId, parseUuid(postId)],
  );
  return row && toPublicPost(context, row);
}

export async function listPublicChanges(
  { db, live }: AppContext,
  eventId: string,
  since: number,
): Promise<ChangesReply<PublicChange>> {
  const batch = await queryChanges(db, live.changeSources, {
    eventId,
    since,
    publicOnly: true,
  });
  if (batch.isEventDeleted) throw new NotFoundError('liveblog');
  return {
    items: batch.toPublicChanges(),
    stamp: batch.stamp,
    more: batch.more,
  };
}
