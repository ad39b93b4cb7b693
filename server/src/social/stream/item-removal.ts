import { isBlank } from '@pressrow/contract/text';
import { HOUR } from '@pressrow/contract/time';
import type { AppContext } from '../../context.type';
import { runEventTransaction } from '../../live/event-transaction';
import { getPost } from '../../posts/post.queries';
import { deletePost } from '../../posts/post.service';
import type { ItemRow } from './item.projection';
import { buildItemQuery, updateItemState } from './item.queries';

export const ENDED_EVENT_CHECK_INTERVAL_MS = 12 * HOUR;

/** Erases an item that was deleted at its source. Its post is deleted too, unless an editor has added content to it. */
export function removeItem(
  context: AppContext,
  { id: itemId, eventId }: ItemRow,
): Promise<void> {
  return runEventTransaction(context, eventId, async transaction => {
    const { db } = transaction;
    const { postId } = await db.queryOne<ItemRow>(buildItemQuery('id = $1'), [
      itemId,
    ]);
    if (postId) {
      const { headline, body, media } = await getPost(context, db, postId);
      if (headline || !isBlank(body) || media.length > 0)
        await transaction.restampRows('posts', [postId]);
      else await deletePost(context, transaction, postId);
    }
    await updateItemState(transaction, [itemId], 'dismissed');
    await db.execute('DELETE FROM social_images WHERE item_id = $1', [itemId]);
    await db.execute(
      `UPDATE social_items SET is_removed = true, post_id = $2, author = '', author_handle = NULL, avatar_url = NULL, text = '',
         short_links = '[]', media_url = NULL, media_alt = '', permalink = ''
       WHERE id = $1`,
      [itemId, postId],
    );
  });
}
