import { isDeepStrictEqual } from 'node:util';
import type { NewPost, Post, PostEdit } from '@pressrow/contract/post.type';
import { MINUTE } from '@pressrow/contract/time';
import type { AppContext } from '../context.type';
import type { EventTransaction, LockedEvent } from '../live/live.type';
import { addMilliseconds } from '../platform/clock';
import { RuleViolationError } from '../platform/http-error';
import {
  assertNotEmpty,
  buildSearchText,
  replacePostMedia,
  toPostContent,
} from './post-content';
import { findPost, getPost } from './post.queries';

// Every write to a post, from any feature, goes through these functions inside `runEventTransaction`.

export type PostInput = NewPost & Pick<Post, 'authorId' | 'origin'>;

const LATE_THRESHOLD_MS = 2 * MINUTE;
const NO_CROSS_POST = { twitter: false, facebook: false };
/** A post made from a message reads these fields from that message, and never stores them. */
const EMPTY_QUOTATION = { body: '', quoteBy: null };

function assertEventAccepts(
  { status }: LockedEvent,
  state: Post['state'],
): void {
  if (status === 'ended')
    throw new RuleViolationError(
      'event_ended',
      'This event has ended, so it takes no new posts',
    );
  if (status === 'scheduled' && state === 'published')
    throw new RuleViolationError(
      'event_not_live',
      'This event is not live yet',
    );
}

/** Returns the server time at which a late post was written. `sentAt` cancels out the error of the device's clock. */
function calculateFiledAt(
  { createdAt, sentAt }: NewPost,
  now: Date,
): Date | null {
  if (!createdAt) return null;
  const delayMs =
    (sentAt ? Date.parse(sentAt) : now.getTime()) - Date.parse(createdAt);
  return delayMs > LATE_THRESHOLD_MS && delayMs < now.getTime()
    ? addMilliseconds(now, -delayMs)
    : null;
}

async function runPublishHandlers(
  context: AppContext,
  transaction: EventTransaction,
  postId: string,
): Promise<void> {
  const post = await getPost(context, transaction.db, postId);
  for (const extension of context.postExtensions)
    await extension.handlePublish?.(transaction, post);
}

/** Stores a new post, published unless `input.state` is draft, and returns its id. */
export async function insertPost(
  context: AppContext,
  transaction: EventTransaction,
  input: PostInput,
): Promise<string> {
  const { db, event, now } = transaction;
  const { state = 'published', pinned = false, keyMoment = false } = input;
  const content = toPostContent(input);
  const isPublished = state === 'published';
  assertEventAccepts(event, state);
  assertNotEmpty(input.origin, content);
  const { id } = await db.queryOne<{ id: string }>(
    `INSERT INTO posts (event_id, author_id, client_id, origin, headline, body, quote_by, search_text, pinned, key_moment,
       state, cross_post, created_at, filed_at, published_at, updated_at, stamp, position)
     VALUES ($1, $2, $3, $4, $5, $6, $7, normalize_search_text($8), $9, $10, $11, $12, $13, $14, $15, $16, $17, $17)
     RETURNING id`,
    [
      event.id,
      input.authorId,
      input.clientId,
      input.origin,
      content.headline,
      content.body,
      content.quoteBy,
      buildSearchText(content),
      pinned,
      keyMoment,
      state,
      { ...NO_CROSS_POST, ...input.crossPost },
      input.createdAt ?? now,
      isPublished ? calculateFiledAt(input, now) : null,
      isPublished ? now : null,
      now,
      transaction.reserveStamps(),
    ],
  );
  await replacePostMedia(context, transaction, id, {
    previous: [],
    next: content.media,
  });
  if (isPublished) await runPublishHandlers(context, transaction, id);
  return id;
}

async function insertRevision(
  { db, now }: EventTransaction,
  postId: string,
  editorId: string | null,
): Promise<void> {
  await db.execute(
    `INSERT INTO post_revisions (post_id, version, headline, body, quote_by, correction, captions, replaced_by, replaced_at)
     SELECT id, version, headline, body, quote_by, correction,
       ARRAY(SELECT caption FROM post_media WHERE post_id = $1 AND caption <> '' ORDER BY sort_index), $2, $3
     FROM posts WHERE id = $1`,
    [postId, editorId, now],
  );
}

function assertQuotationUnchanged(
  post: Post,
  {
    body = post.body,
    quoteBy = post.quoteBy,
  }: Pick<PostEdit, 'body' | 'quoteBy'>,
): void {
  if (
    post.origin === 'message' &&
    (body !== post.body || quoteBy !== post.quoteBy)
  )
    throw new RuleViolationError(
      'quotation_changed',
      'A reader’s words and name cannot be changed. Add a headline instead',
      'body',
    );
}

/** Applies `edit` to `post` and increments its version. `editorId` is null when the server makes the edit. */
export async function updatePost(
  context: AppContext,
  transaction: EventTransaction,
  post: Post,
  {
    editorId,
    ...edit
  }: Omit<PostEdit, 'version'> & { editorId: string | null },
): Promise<void> {
  const { db, now } = transaction;
  assertQuotationUnchanged(post, edit);
  const overrides = post.origin === 'message' ? EMPTY_QUOTATION : {};
  const previousContent = toPostContent({ ...post, ...overrides });
  const content = toPostContent({ ...previousContent, ...edit, ...overrides });
  const hasNewContent = !isDeepStrictEqual(previousContent, content);
  const wasPublished = post.state === 'published';
  const isPublishing = !wasPublished && edit.state === 'published';
  if (wasPublished && edit.state === 'draft') {
    throw new RuleViolationError(
      'already_published',
      'A published post cannot become a draft. Edit or delete it instead',
    );
  }
  if (isPublishing) assertEventAccepts(transaction.event, 'published');
  assertNotEmpty(post.origin, content);

  if (hasNewContent) await insertRevision(transaction, post.id, editorId);
  await replacePostMedia(context, transaction, post.id, {
    previous: previousContent.media,
    next: content.media,
  });
  await db.execute(
    `UPDATE posts
     SET headline = $2, body = $3, quote_by = $4, correction = $5, search_text = normalize_search_text($6),
       pinned = coalesce($7, pinned), key_moment = coalesce($8, key_moment), cross_post = cross_post || $9,
       edit_ids = edit_ids || $10::text[], edited_at = coalesce($11, edited_at), updated_at = $12, stamp = $13,
       version = version + 1
     WHERE id = $1`,
    [
      post.id,
      content.headline,
      content.body,
      content.quoteBy,
      content.correction,
      buildSearchText(content),
      edit.pinned,
      edit.keyMoment,
      wasPublished ? {} : { ...edit.crossPost },
      edit.editId ? [edit.editId] : [],
      wasPublished && hasNewContent ? now : null,
      now,
      transaction.reserveStamps(),
    ],
  );
  if (isPublishing) {
    await db.execute(
      `UPDATE posts SET state = 'published', published_at = $2, position = stamp WHERE id = $1`,
      [post.id, now],
    );
    await runPublishHandlers(context, transaction, post.id);
  }
}

/** Erases a post's content, revisions and files, and leaves a tombstone. Does nothing if it is already deleted. */
export async function deletePost(
  context: AppContext,
  transaction: EventTransaction,
  postId: string,
): Promise<void> {
  const { db, now } = transaction;
  const post = await findPost(context, db, postId);
  if (!post) return;
  for (const extension of context.postExtensions)
    await extension.handleDelete?.(transaction, post);
  await replacePostMedia(context, transaction, postId, {
    previous: post.media,
    next: [],
  });
  await db.execute('DELETE FROM post_revisions WHERE post_id = $1', [postId]);
  await db.execute(
    `UPDATE posts
     SET headline = NULL, body = '', quote_by = NULL, correction = NULL, search_text = '', pinned = false,
       key_moment = false, deleted_at = $2, updated_at = $2, stamp = $3
     WHERE id = $1`,
    [postId, now, transaction.reserveStamps()],
  );
}
