import { randomUUID } from 'node:crypto';
import type { Post } from '@pressrow/contract/post.type';
import type { SocialItem } from '@pressrow/contract/social.type';
import { isBlank } from '@pressrow/contract/text';
import { MINUTE } from '@pressrow/contract/time';
import type { EventActor } from '../../accounts/access';
import type { AppContext } from '../../context.type';
import { runEventTransaction } from '../../live/event-transaction';
import type { EventTransaction } from '../../live/live.type';
import { addMilliseconds } from '../../platform/clock';
import { HttpError, NotFoundError } from '../../platform/http-error';
import { getPost } from '../../posts/post.queries';
import {
  deletePost,
  insertPost,
  type PostInput,
} from '../../posts/post.service';
import { toSocialItem, type ItemRow } from './item.projection';
import { buildItemQuery, getItemRow, updateItemState } from './item.queries';
import { USES_LINK_CHECK_SQL } from './link-check.job';

export const ITEM_ACTIONS = ['dismiss', 'restore', 'skip'] as const;

/** Publishes a post that shows `item`, and returns the post's id. */
export async function publishItem(
  context: AppContext,
  transaction: EventTransaction,
  item: ItemRow,
  fields: Pick<PostInput, 'authorId' | 'origin' | 'body'>,
): Promise<string> {
  const postId = await insertPost(context, transaction, {
    ...fields,
    clientId: randomUUID(),
  });
  await updateItemState(transaction, [item.id], 'added');
  // A feed entry's link is assumed to have worked. Any other link is checked at once, to learn whether it works.
  const isFeedEntry = item.network === 'news' && item.sourceKeys.length > 0;
  await transaction.db.execute(
    `UPDATE social_items SET post_id = $2, miss_count = $3, verify_at = CASE WHEN ${USES_LINK_CHECK_SQL} THEN $4::timestamptz ELSE $5 END
     WHERE id = $1`,
    [
      item.id,
      postId,
      isFeedEntry ? 0 : null,
      transaction.now,
      addMilliseconds(transaction.now, MINUTE),
    ],
  );
  return postId;
}

/** Returns the existing post for an added item, unless that would discard a different `body`. */
export function addItem(
  context: AppContext,
  actor: EventActor,
  itemId: string,
  body?: string,
): Promise<{ post: Post; isRepeat: boolean }> {
  return runEventTransaction(context, actor.eventId, async transaction => {
    const item = await getItemRow(transaction.db, itemId);
    const postId =
      item.postId ??
      (await publishItem(context, transaction, item, {
        authorId: actor.userId,
        origin: 'curated',
        body,
      }));
    const post = await getPost(context, transaction.db, postId);
    if (!isBlank(body) && post.body !== body)
      throw new HttpError(
        409,
        'already_added',
        'Already added. Edit that post to add your words',
      );
    return { post, isRepeat: item.postId !== null };
  });
}

/** `restore` deletes the item's post. `skip` only takes a new item out of auto-post. */
export function applyItemAction(
  context: AppContext,
  eventId: string,
  itemId: string,
  action: (typeof ITEM_ACTIONS)[number],
): Promise<SocialItem> {
  return runEventTransaction(context, eventId, async transaction => {
    const { state, postId } = await getItemRow(transaction.db, itemId);
    if (postId && action !== 'restore')
      throw new HttpError(
        409,
        'already_added',
        'Already added. Remove it from the blog first',
      );
    if (postId) await deletePost(context, transaction, postId);
    const nextStates = {
      dismiss: 'dismissed',
      restore: 'new',
      skip: state,
    } as const;
    await updateItemState(transaction, [itemId], nextStates[action]);
    return toSocialItem(context, await getItemRow(transaction.db, itemId));
  });
}

/** Returns the items that changed. It never touches an added item, so it cannot take a colleague's post down. */
export function applyBulkAction(
  context: AppContext,
  eventId: string,
  { action, ids }: { action: 'dismiss' | 'restore'; ids: string[] },
): Promise<SocialItem[]> {
  const [fromState, toState] =
    action === 'dismiss'
      ? (['new', 'dismissed'] as const)
      : (['dismissed', 'new'] as const);
  return runEventTransaction(context, eventId, async transaction => {
    const { db } = transaction;
    const items = await db.queryRows<{ id: string; isTarget: boolean }>(
      'SELECT id, state = $3 AND NOT is_removed AS "isTarget" FROM social_items WHERE id = ANY($1) AND event_id = $2',
      [ids, eventId, fromState],
    );
    if (items.length < new Set(ids).size)
      throw new NotFoundError('social item');
    const targetIds = items.filter(item => item.isTarget).map(({ id }) => id);
    await updateItemState(transaction, targetIds, toState);
    const rows = await db.queryRows<ItemRow>(buildItemQuery('id = ANY($1)'), [
      targetIds,
    ]);
    return rows.map(row => toSocialItem(context, row));
  });
}
