import type { StampedPage } from '@pressrow/contract/api.type';
import type { Paging } from '@pressrow/contract/field.schema';
import { may } from '@pressrow/contract/roles';
import {
  SOCIAL_ITEM_STATES,
  SOCIAL_NETWORKS,
  type SocialItem,
  type SocialItemFilter,
  type SocialItemState,
} from '@pressrow/contract/social.type';
import type { AppContext } from '../../context.type';
import type { ChangeSource, EventTransaction } from '../../live/live.type';
import type { Queryable } from '../../platform/database';
import { RuleViolationError } from '../../platform/http-error';
import {
  aggregateAsJson,
  buildPage,
  MAX_POSITION,
} from '../../platform/pagination';
import { ITEM_COLUMNS, toSocialItem, type ItemRow } from './item.projection';

export class ItemGoneError extends RuleViolationError {
  constructor() {
    super('item_gone', 'That post has been deleted or is private', 'url');
  }
}

/** Returns a query for the `ItemRow`s that match `whereSql`. */
export function buildItemQuery(whereSql: string): string {
  return `SELECT ${ITEM_COLUMNS} FROM social_items WHERE ${whereSql}`;
}

export async function getItemRow(
  db: Queryable,
  itemId: string,
): Promise<ItemRow> {
  const row = await db.queryOne<ItemRow>(buildItemQuery('id = $1'), [itemId]);
  if (row.isRemoved) throw new ItemGoneError();
  return row;
}

/** Merges one index range for each state and network, so that a rare filter costs no more than a common one. */
export function queryNewestItems(
  db: Queryable,
  eventId: string,
  { state, network, cursor = MAX_POSITION, limit }: SocialItemFilter & Paging,
): Promise<{ rows: ItemRow[]; stamp: number }> {
  const pageSql = `SELECT ${ITEM_COLUMNS} FROM (
      SELECT item.* FROM unnest($2::text[]) selected_state, unnest($3::text[]) selected_network, LATERAL (
        SELECT * FROM social_items
        WHERE event_id = $1 AND state = selected_state AND network = selected_network AND NOT is_removed AND position < $4
        ORDER BY position DESC LIMIT $5) item
      ORDER BY position DESC LIMIT $5) page ORDER BY position DESC`;
  return db.queryOne(
    `SELECT ${aggregateAsJson(pageSql)} AS rows, latest_stamp AS stamp FROM events WHERE id = $1`,
    [
      eventId,
      state ? [state] : SOCIAL_ITEM_STATES,
      network ? [network] : SOCIAL_NETWORKS,
      cursor,
      limit,
    ],
  );
}

export async function listItems(
  context: AppContext,
  eventId: string,
  filter: SocialItemFilter & Paging,
): Promise<StampedPage<SocialItem>> {
  const { rows, stamp } = await queryNewestItems(context.db, eventId, {
    ...filter,
    limit: filter.limit + 1,
  });
  return {
    ...buildPage(
      rows.map(row => toSocialItem(context, row)),
      filter.limit,
    ),
    stamp,
  };
}

/** Any change of state also excludes the items from auto-post for good. */
export async function updateItemState(
  { db, restampRows }: EventTransaction,
  itemIds: string[],
  state: SocialItemState,
): Promise<void> {
  if (itemIds.length === 0) return;
  await db.execute(
    'UPDATE social_items SET state = $2, post_id = NULL, verify_at = NULL, is_auto_eligible = false, is_queued = false WHERE id = ANY($1)',
    [itemIds, state],
  );
  await restampRows('social_items', itemIds);
}

export function createItemChangeSource(
  context: AppContext,
): ChangeSource<ItemRow> {
  return {
    selectSql: buildItemQuery('event_id = $1'),
    everPublicSql: 'false',
    toConsoleChange: (row, role) =>
      may(role, 'social.curate')
        ? {
            type: 'social.item',
            stamp: row.stamp,
            data: row.isRemoved
              ? { id: row.id, removed: true }
              : toSocialItem(context, row),
          }
        : null,
    toPublicChange: () => null,
  };
}
