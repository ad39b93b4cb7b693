import type { SocialItem } from '@pressrow/contract/social.type';
import type { EventActor } from '../../accounts/access';
import type { AppContext } from '../../context.type';
import { runEventTransaction } from '../../live/event-transaction';
import type { Queryable } from '../../platform/database';
import { runWithOptionalAccount } from '../connections/account-access';
import { isNetworkError } from '../networks/network-error';
import type { FetchedItem, ItemLink } from '../networks/network.type';
import { lookUpRedditLink } from '../networks/reddit-lookup';
import { lookUpWebPage } from '../networks/web-page-lookup';
import { insertItems, sanitizeItem } from './item-storage';
import { toSocialItem, type ItemRow } from './item.projection';
import {
  buildItemQuery,
  getItemRow,
  ItemGoneError,
  updateItemState,
} from './item.queries';
import { parsePastedLink, toWebPageLink } from './link-parser';
import { expandShortLink } from './short-link';

const ITEM_BY_LINK_SQL = buildItemQuery(
  'event_id = $1 AND network = $2 AND external_id = $3',
);

async function lookUpLink(
  context: AppContext,
  orgId: string,
  link: ItemLink,
): Promise<FetchedItem> {
  const { network } = link;
  if (link.externalId.startsWith('share:')) return link;
  if (network === 'news')
    return lookUpWebPage(context.social.fetchGuarded, link);
  if (network === 'reddit')
    return lookUpRedditLink(context.social.endpoints, link);
  const lookUp = context.social.adapters[network].lookUpLink;
  return lookUp
    ? runWithOptionalAccount(context, { orgId, network }, account =>
        lookUp(account, link),
      )
    : link;
}

function findItemByLink(
  db: Queryable,
  eventId: string,
  link: ItemLink,
): Promise<ItemRow | undefined> {
  return db.queryOptional(ITEM_BY_LINK_SQL, [
    eventId,
    link.network,
    link.externalId,
  ]);
}

/** A feed entry's id comes from its feed, so a pasted web page is matched to it by permalink. */
async function resolveFeedEntry(
  db: Queryable,
  eventId: string,
  link: ItemLink,
): Promise<ItemLink> {
  if (link.network !== 'news') return link;
  const entry = await db.queryOptional<Pick<ItemLink, 'externalId'>>(
    `SELECT external_id AS "externalId" FROM social_items WHERE event_id = $1 AND network = 'news' AND permalink = $2
     ORDER BY state = 'added' DESC, position LIMIT 1`,
    [eventId, link.permalink],
  );
  return { ...link, ...entry };
}

/** Returns the feed entries among `items` whose web page is already a pasted item of the event. */
export async function findPastedEntries(
  db: Queryable,
  eventId: string,
  items: ItemLink[],
): Promise<ItemLink[]> {
  const entries = items.filter(
    item => item.network === 'news' && item.permalink,
  );
  if (entries.length === 0) return [];
  const getPageId = ({ permalink }: ItemLink): string =>
    toWebPageLink(new URL(permalink)).externalId;
  const pastedRows = await db.queryRows<Pick<ItemLink, 'externalId'>>(
    `SELECT external_id AS "externalId" FROM social_items WHERE event_id = $1 AND network = 'news' AND external_id = ANY($2)`,
    [eventId, entries.map(getPageId)],
  );
  const pastedIds = new Set(pastedRows.map(row => row.externalId));
  return entries.filter(entry => pastedIds.has(getPageId(entry)));
}

/** Stores the linked post as an item, or as a plain link if its network cannot be read. A dismissed item becomes new again. */
export async function importPastedLink(
  context: AppContext,
  { orgId, eventId }: EventActor,
  pastedText: string,
): Promise<{ item: SocialItem; isRepeat: boolean }> {
  const expandedLink = await expandShortLink(
    context.social.endpoints,
    parsePastedLink(pastedText),
  );
  const link = await resolveFeedEntry(context.db, eventId, expandedLink);
  const existingItem = await findItemByLink(context.db, eventId, link);
  const isRepeat = existingItem !== undefined;
  const fetchedItem = existingItem?.text
    ? link
    : await lookUpLink(context, orgId, link).catch((error: unknown) => {
        if (isNetworkError(error, 'gone')) throw new ItemGoneError();
        return link;
      });

  return runEventTransaction(context, eventId, async transaction => {
    const { db } = transaction;
    await insertItems(transaction, [
      {
        ...sanitizeItem(fetchedItem),
        state: 'new',
        sourceKeys: [],
        isAutoEligible: false,
      },
    ]);
    const { id, state } = await db.queryOne<ItemRow>(ITEM_BY_LINK_SQL, [
      eventId,
      fetchedItem.network,
      fetchedItem.externalId,
    ]);
    if (state === 'dismissed') await updateItemState(transaction, [id], 'new');
    return { item: toSocialItem(context, await getItemRow(db, id)), isRepeat };
  });
}
