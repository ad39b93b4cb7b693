import { MINUTE } from '@pressrow/contract/time';
import type { AppContext } from '../../context.type';
import { addMilliseconds } from '../../platform/clock';
import type { Job } from '../../platform/jobs';
import type { SocialClients } from '../networks/network.type';
import { ENDED_EVENT_CHECK_INTERVAL_MS, removeItem } from './item-removal';
import { ITEM_COLUMNS, type ItemRow } from './item.projection';

interface LinkedItem extends ItemRow {
  network: keyof SocialClients['linkCheckers'];
  missCount: number | null;
}

/** Matches the items that no API can look up by id. */
export const USES_LINK_CHECK_SQL = `(network IN ('news', 'instagram') OR (network = 'facebook' AND lookup_id IS NULL))`;

/** Each of Meta's oEmbed endpoints allows 1,000 calls an hour. */
const LIVE_INTERVAL_MS = 10 * MINUTE;
/** A single miss can be a site in the middle of a deployment. */
const MISS_COUNT_FOR_REMOVAL = 2;

/** Moves the item's next check forward. Returns undefined if it is not due. */
function claimItem(
  { db, clock }: AppContext,
  itemId: string,
): Promise<LinkedItem | undefined> {
  const now = clock.now();
  return db.queryOptional(
    `UPDATE social_items
     SET verify_at = CASE (SELECT status FROM events WHERE events.id = event_id) WHEN 'live' THEN $3::timestamptz ELSE $4 END
     WHERE id = $1 AND verify_at <= $2 RETURNING ${ITEM_COLUMNS}, miss_count AS "missCount"`,
    [
      itemId,
      now,
      addMilliseconds(now, LIVE_INTERVAL_MS),
      addMilliseconds(now, ENDED_EVENT_CHECK_INTERVAL_MS),
    ],
  );
}

async function checkItemLink(
  context: AppContext,
  itemId: string,
): Promise<void> {
  const item = await claimItem(context, itemId);
  if (!item?.permalink) return;
  const linkStatus = await context.social.linkCheckers[item.network](
    item.permalink,
  );
  if (linkStatus === 'unknown') return;
  // A link that has never worked for this server may need a login, which is not a deletion.
  if (linkStatus === 'missing' && item.missCount === null) return;

  const missCount = linkStatus === 'found' ? 0 : (item.missCount ?? 0) + 1;
  if (missCount >= MISS_COUNT_FOR_REMOVAL) return removeItem(context, item);
  await context.db.execute(
    'UPDATE social_items SET miss_count = $2 WHERE id = $1',
    [itemId, missCount],
  );
}

/** Removes the items on a blog whose permalink has stopped working. */
export function createLinkCheckJob(context: AppContext): Job {
  return {
    name: 'check_social_link',
    dueRowsSql: `SELECT social_items.id FROM social_items JOIN events ON events.id = event_id
      WHERE verify_at <= $1 AND events.deleted_at IS NULL AND ${USES_LINK_CHECK_SQL}`,
    processRow: itemId => checkItemLink(context, itemId),
  };
}
