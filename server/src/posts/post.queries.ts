import type { Page } from '@pressrow/contract/api.type';
import type { Paging } from '@pressrow/contract/field.schema';
import type { PostFilter } from '@pressrow/contract/post.schema';
import type {
  Post,
  PostPage,
  PostRevision,
} from '@pressrow/contract/post.type';
import { may } from '@pressrow/contract/roles';
import type { EventActor } from '../accounts/access';
import type { AppContext } from '../context.type';
import { MEDIA_COLUMNS } from '../media/media.projection';
import type { Queryable } from '../platform/database';
import { NotFoundError } from '../platform/http-error';
import {
  aggregateAsJson,
  buildPage,
  MAX_POSITION,
} from '../platform/pagination';
import { toPost, type PostRow } from './post.projection';

const POST_MEDIA_SQL = aggregateAsJson(
  `SELECT ${MEDIA_COLUMNS}, caption, credit, alt FROM post_media JOIN media ON media.id = media_id
   WHERE post_id = posts.id ORDER BY sort_index`,
);

const POST_COLUMNS = `posts.id, posts.event_id AS "eventId", author_id AS "authorId", client_id AS "clientId", origin,
  (SELECT name FROM users WHERE users.id = author_id) AS "authorName",
  headline, body, quote_by AS "quoteBy", correction, ${POST_MEDIA_SQL} AS media, pinned, key_moment AS "keyMoment",
  state, cross_post AS "crossPost", version, stamp, position,
  format_iso(created_at) AS "createdAt", format_iso(filed_at) AS "filedAt", format_iso(published_at) AS "publishedAt",
  format_iso(edited_at) AS "editedAt", format_iso(updated_at) AS "updatedAt",
  deleted_at IS NOT NULL AS "isDeleted", is_public AS "isPublic"`;

/** Returns a query for the `PostRow`s that match `whereSql`, which may end in ORDER BY and LIMIT. */
export function buildPostQuery(
  { postExtensions }: AppContext,
  whereSql: string,
): string {
  const extensionSql = postExtensions
    .map(extension => `(${extension.dataSql})`)
    .join(', ');
  return `SELECT ${POST_COLUMNS}, json_build_array(${extensionSql}) AS "extensionData" FROM posts WHERE ${whereSql}`;
}

/** Returns undefined for a missing or deleted post. */
export async function findPost(
  context: AppContext,
  db: Queryable,
  postId: string,
): Promise<Post | undefined> {
  const row = await db.queryOptional<PostRow>(
    buildPostQuery(context, 'id = $1 AND deleted_at IS NULL'),
    [postId],
  );
  return row && toPost(context, row);
}

export async function getPost(
  context: AppContext,
  db: Queryable,
  postId: string,
): Promise<Post> {
  const post = await findPost(context, db, postId);
  if (!post) throw new NotFoundError('post');
  return post;
}

/** Returns a condition that matches a post's own text, and the text that extensions show in it. */
function buildSearchCondition(
  { postExtensions }: AppContext,
  patternSql: string,
): string {
  const extensionConditions = postExtensions
    .flatMap(extension => extension.buildSearchSql?.(patternSql) ?? [])
    .map(postIdsSql => `id = ANY(ARRAY(${postIdsSql}))`);
  return [
    `(search_text <> '' AND search_text LIKE ${patternSql})`,
    ...extensionConditions,
  ].join(' OR ');
}

export async function listPosts(
  context: AppContext,
  { eventId, role }: EventActor,
  { cursor, limit, q: searchTerm, state }: PostFilter,
): Promise<PostPage> {
  const pageSql = buildPostQuery(
    context,
    `event_id = $1 AND deleted_at IS NULL AND position < $2 AND ($4 OR state = 'published')
       AND ($5::text IS NULL OR state = $5)
       AND ($6::text IS NULL OR ${buildSearchCondition(context, 'build_like_pattern($6)')})
     ORDER BY position DESC LIMIT $3`,
  );
  const pinnedSql = buildPostQuery(
    context,
    `$7 AND event_id = $1 AND pinned AND state = 'published' ORDER BY position DESC`,
  );
  const includesPinned = cursor === undefined && !searchTerm && !state;
  const { rows, pinned, stamp } = await context.db.queryOne<{
    rows: PostRow[];
    pinned: PostRow[];
    stamp: number;
  }>(
    `SELECT ${aggregateAsJson(pageSql)} AS rows, ${aggregateAsJson(pinnedSql)} AS pinned, latest_stamp AS stamp
     FROM events WHERE id = $1`,
    [
      eventId,
      cursor ?? MAX_POSITION,
      limit + 1,
      may(role, 'posts.write'),
      state,
      searchTerm || null,
      includesPinned,
    ],
  );
  const posts = rows.map(row => toPost(context, row));
  return {
    ...buildPage(posts, limit),
    pinned: pinned.map(row => toPost(context, row)),
    stamp,
  };
}

export async function listRevisions(
  db: Queryable,
  postId: string,
  { cursor = MAX_POSITION, limit }: Paging,
): Promise<Page<PostRevision>> {
  const rows = await db.queryRows<PostRevision>(
    `SELECT id, version, version AS position, headline, body, quote_by AS "quoteBy", correction, captions,
       (SELECT name FROM users WHERE users.id = replaced_by) AS "replacedByName", format_iso(replaced_at) AS "replacedAt"
     FROM post_revisions WHERE post_id = $1 AND version < $2::bigint ORDER BY version DESC LIMIT $3`,
    [postId, cursor, limit + 1],
  );
  return buildPage(rows, limit);
}
