import type { SocialNetwork } from '@pressrow/contract/social.type';
import { MINUTE } from '@pressrow/contract/time';
import type { AppContext } from '../../context.type';
import { addMilliseconds } from '../../platform/clock';
import type { Job } from '../../platform/jobs';
import { runWithOptionalAccount } from '../connections/account-access';
import { filterGone } from '../networks/network-request';
import { lookUpRedditLink } from '../networks/reddit-lookup';
import { ENDED_EVENT_CHECK_INTERVAL_MS, removeItem } from './item-removal';
import { ITEM_COLUMNS, type ItemRow } from './item.projection';
import { USES_LINK_CHECK_SQL } from './link-check.job';

interface CheckGroup {
  eventId: string;
  orgId: string;
  network: Exclude<SocialNetwork, 'news' | 'instagram'>;
  isLive: boolean;
}

const BATCH_SIZE = 50;
const REDDIT_INTERVAL_MS = 10 * MINUTE;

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
       SELECT id FROM social_items WHERE event_id = $1 AND network = $2 AND verify_at <= $3 AND NOT ${USES_LINK_CHECK_SQL}
       ORDER BY verify_at LIMIT ${BATCH_SIZE} FOR NO KEY UPDATE SKIP LOCKED))
     RETURNING ${ITEM_COLUMNS}`,
    [
      eventId,
      network,
      clock.now(),
      addMilliseconds(
        clock.now(),
        isLive ? liveIntervalMs : ENDED_EVENT_CHECK_INTERVAL_MS,
      ),
    ],
  );
  for (const item of await findDeletedItems(context, group, items))
    await removeItem(context, item);
}

/** Asks the networks' APIs which items on a blog were deleted. */
export function createDeletionCheckJob(context: AppContext): Job {
  return {
    name: 'check_social_deletions',
    dueRowsSql: `SELECT DISTINCT ON (event_id, network) social_items.id FROM social_items JOIN events ON events.id = event_id
      WHERE verify_at <= $1 AND events.deleted_at IS NULL AND NOT ${USES_LINK_CHECK_SQL}`,
    processRow: itemId => checkItemGroup(context, itemId),
  };
}
