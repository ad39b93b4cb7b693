import { mayEditPost } from '@pressrow/contract/post-rules';
import type {
  CreatedPost,
  NewPost,
  Post,
  PostEdit,
} from '@pressrow/contract/post.type';
import { requirePermission, type EventActor } from '../accounts/access';
import type { AppContext } from '../context.type';
import { runEventTransaction } from '../live/event-transaction';
import type { Queryable } from '../platform/database';
import { ForbiddenError, HttpError } from '../platform/http-error';
import { toPost, type PostRow } from './post.projection';
import { buildPostQuery, getPost } from './post.queries';
import { deletePost, insertPost, updatePost } from './post.service';

// The post operations that members request. Each is idempotent, because the app retries when a response is lost.

/** Includes deleted posts. */
async function findPostIdByClientId(
  db: Queryable,
  { eventId, userId }: EventActor,
  clientId: string,
): Promise<string | undefined> {
  const row = await db.queryOptional<{ id: string }>(
    'SELECT id FROM posts WHERE event_id = $1 AND author_id = $2 AND client_id = $3',
    [eventId, userId, clientId],
  );
  return row?.id;
}

/** `parseNewPost` is called only for a new `clientId`, so a repeat succeeds whatever else its body contains. */
export function createPostOnce(
  context: AppContext,
  actor: EventActor,
  clientId: string,
  parseNewPost: () => NewPost,
): Promise<{ post: CreatedPost; isRepeat: boolean }> {
  return runEventTransaction(context, actor.eventId, async transaction => {
    const existingId = await findPostIdByClientId(
      transaction.db,
      actor,
      clientId,
    );
    const postId =
      existingId ??
      (await insertPost(context, transaction, {
        ...parseNewPost(),
        authorId: actor.userId,
        origin: 'written',
      }));
    const row = await transaction.db.queryOne<PostRow>(
      buildPostQuery(context, 'id = $1'),
      [postId],
    );
    const post = toPost(context, row);
    return {
      post: row.isDeleted ? { ...post, removed: true } : post,
      isRepeat: existingId !== undefined,
    };
  });
}

export function editPost(
  context: AppContext,
  actor: EventActor,
  postId: string,
  { version, ...edit }: PostEdit,
): Promise<Post> {
  return runEventTransaction(context, actor.eventId, async transaction => {
    const { db } = transaction;
    const post = await getPost(context, db, postId);
    if (!mayEditPost(actor, post)) throw new ForbiddenError();
    const { pinned = post.pinned, keyMoment = post.keyMoment } = edit;
    if (pinned !== post.pinned || keyMoment !== post.keyMoment)
      requirePermission(actor, 'posts.write');

    const isRepeat = await db.queryOptional(
      'SELECT FROM posts WHERE id = $1 AND $2 = ANY(edit_ids)',
      [postId, edit.editId],
    );
    if (isRepeat) return post;
    if (version !== post.version) {
      throw new HttpError(
        409,
        'stale_version',
        'Someone else changed this post first',
        { extraBody: { current: post } },
      );
    }
    await updatePost(context, transaction, post, {
      ...edit,
      editorId: actor.userId,
    });
    return getPost(context, db, postId);
  });
}

/** Does not increment `version`, so it never makes a colleague's edit stale. */
export function setPostFlag(
  context: AppContext,
  { eventId }: EventActor,
  postId: string,
  flag: { column: 'pinned' | 'key_moment'; value: boolean },
): Promise<Post> {
  return runEventTransaction(
    context,
    eventId,
    async ({ db, now, reserveStamps }) => {
      await db.execute(
        `UPDATE posts SET ${flag.column} = $2, updated_at = $3, stamp = $4 WHERE id = $1 AND deleted_at IS NULL`,
        [postId, flag.value, now, reserveStamps()],
      );
      return getPost(context, db, postId);
    },
  );
}

export function deletePostById(
  context: AppContext,
  actor: EventActor,
  postId: string,
): Promise<void> {
  return runEventTransaction(context, actor.eventId, async transaction => {
    const post = await transaction.db.queryOne<
      Pick<Post, 'authorId' | 'origin'>
    >('SELECT author_id AS "authorId", origin FROM posts WHERE id = $1', [
      postId,
    ]);
    if (!mayEditPost(actor, post)) throw new ForbiddenError();
    await deletePost(context, transaction, postId);
  });
}

/** Inserts a tombstone when the post has not arrived yet, so that its delayed request cannot publish it. */
export function deletePostByClientId(
  context: AppContext,
  actor: EventActor,
  clientId: string,
): Promise<void> {
  return runEventTransaction(context, actor.eventId, async transaction => {
    const postId = await findPostIdByClientId(transaction.db, actor, clientId);
    if (postId) return deletePost(context, transaction, postId);
    await transaction.db.execute(
      `INSERT INTO posts (event_id, author_id, client_id, created_at, updated_at, deleted_at, stamp, position)
       VALUES ($1, $2, $3, $4, $4, $4, $5, $5)`,
      [
        actor.eventId,
        actor.userId,
        clientId,
        transaction.now,
        transaction.reserveStamps(),
      ],
    );
  });
}
