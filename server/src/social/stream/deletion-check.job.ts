import type { SocialNetwork } from '@pressrow/contract/social.type';
import { isBlank } from '@pressrow/contract/text';
import { HOUR, MINUTE } from '@pressrow/contract/time';
import type { AppContext } from '../../context.type';
import { runEventTransaction } from '../../live/event-transaction';
import type { EventTransaction } from '../../live/live.type';
import { addMilliseconds } from '../../platform/clock';
import type { Job } from '../../platform/jobs';
import { getPost } from '../../posts/post.queries';
import { deletePost } from '../../posts/post.service';
import { runWithOptionalAccount } from '../connections/account-access';
import { filterGone } from '../networks/network-request';
import { lookUpRedditLink } from '../networks/reddit-lookup';
import { ITEM_COLUMNS, type ItemRow } from './item.projection';
import { buildItemQuery, updateItemState } from './item.queries';

interface CheckGroup {
  eventId: string;
  orgId: string;
  network: Exclude<SocialNetwork, 'news'>;
  isLive: boolean;
}

const BATCH_SIZE = 50;
const REDDIT_INTERVAL_MS = 10 * MINUTE;
const ENDED_EVENT_INTERVAL_MS = 12 * HOUR;

/** Erases the item. Its post is deleted too, unless an editor has added content of their own to it. */
async function removeItem(
  context: AppContext,
  transaction: EventTransaction,
  itemId: string,
): Promise<void> {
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
       media_url = NULL, media_alt = '', permalink = ''
     WHERE id = $1`,
    [itemId, postId],
  );
}

function findDeletedItems(
  context: AppContext,
  { orgId, network, isLive }: CheckGroup,
  items: ItemRow[],
): Promise<ItemRow[]> {
  const { adapters, endpoints } = context.social;
  const posts = items.filter(item => !item.externalId.startsWith('share:'));
  if (posts.length === 0) return Promise.resolve([]);
  if (network === 'reddit')
    return filterGone(posts, item => lookUpRedditLink(endpoints, item));
  // X charges for every lookup with a token, so an ended event uses the free oEmbed endpoint.
  if (network === 'twitter' && !isLive)
    return adapters.twitter.findDeleted(null, posts);
  return runWithOptionalAccount(context, { orgId, network }, account =>
    adapters[network].findDeleted(account, posts),
  );
}

/** Checks the due items that have the same event and network as `itemId`. */
async function checkItemGroup(
  context: AppContext,
  itemId: string,
): Promise<void> {
  const { db, clock, social } = context;
  const group = await db.queryOptional<CheckGroup>(
    `SELECT event_id AS "eventId", org_id AS "orgId", network, events.status = 'live' AS "isLive"
     FROM social_items JOIN events ON events.id = event_id WHERE social_items.id = $1`,
    [itemId],
  );
  if (!group) return;
  const { eventId, network, isLive } = group;
  const liveIntervalMs =
    network === 'reddit'
      ? REDDIT_INTERVAL_MS
      : social.adapters[network].verifyIntervalMs;
  const items = await db.queryRows<ItemRow>(
    `UPDATE social_items SET verify_at = $4 WHERE id = ANY(ARRAY(
       SELECT id FROM social_items WHERE event_id = $1 AND network = $2 AND verify_at <= $3
       ORDER BY verify_at LIMIT ${BATCH_SIZE} FOR NO KEY UPDATE SKIP LOCKED))
     RETURNING ${ITEM_COLUMNS}`,
    [
      eventId,
      network,
      clock.now(),
      addMilliseconds(
        clock.now(),
        isLive ? liveIntervalMs : ENDED_EVENT_INTERVAL_MS,
      ),
    ],
  );
  for (const item of await findDeletedItems(context, group, items))
    await runEventTransaction(context, eventId, transaction =>
      removeItem(context, transaction, item.id),
    );
}

export function createDeletionCheckJob(context: AppContext): Job {
  return {
    name: 'check_social_deletions',
    dueRowsSql: `SELECT DISTINCT ON (event_id, network) social_items.id FROM social_items JOIN events ON events.id = event_id
      WHERE verify_at <= $1 AND events.deleted_at IS NULL`,
    processRow: itemId => checkItemGroup(context, itemId),
  };
}
