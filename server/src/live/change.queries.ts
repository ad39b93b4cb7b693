import type { Page, StampedPage } from '@pressrow/contract/api.type';
import type { StoredChange } from '@pressrow/contract/change.type';
import { CHANGES_PER_REPLY } from '@pressrow/contract/limits';
import type { PublicChange } from '@pressrow/contract/public.type';
import type { Role } from '@pressrow/contract/roles';
import type { Queryable } from '../platform/database';
import { NotFoundError } from '../platform/http-error';
import { aggregateAsJson } from '../platform/pagination';
import type { ChangeSource } from './live.type';

interface ChangeQuery {
  eventId: string;
  since: number;
  limit?: number;
  /** Skips rows that were never public. */
  publicOnly?: boolean;
}

interface ChangedRow {
  sourceIndex: number;
  data: { stamp: number };
}

/** The rows of one event that changed after a stamp, oldest first, from one snapshot. */
interface ChangeBatch {
  /** The last row's stamp while `more` is true, and otherwise the event's latest stamp. */
  stamp: number;
  more: boolean;
  isEventDeleted: boolean;
  toConsoleChanges(role: Role): StoredChange[];
  toPublicChanges(): PublicChange[];
}

function buildChangesSql(
  sources: readonly ChangeSource[],
  publicOnly: boolean,
): string {
  const selects = sources.map(
    (source, sourceIndex) => `(
      SELECT ${sourceIndex} AS "sourceIndex", changed.stamp, to_json(changed) AS data
      FROM (${source.selectSql} AND (${publicOnly ? source.everPublicSql : 'true'})) changed
      WHERE changed.stamp > $2 ORDER BY changed.stamp LIMIT $3)`,
  );
  return `SELECT latest_stamp AS "latestStamp", deleted_at IS NOT NULL AS "isDeleted",
      ${aggregateAsJson(`${selects.join(' UNION ALL ')} ORDER BY stamp LIMIT $3`)} AS rows
    FROM events WHERE id = $1`;
}

/** Adds the event's stamp to a page of unstamped rows. The stamp is read first, so it is never newer than the page. */
export async function loadStampedPage<Item>(
  db: Queryable,
  eventId: string,
  loadPage: () => Promise<Page<Item>>,
): Promise<StampedPage<Item>> {
  const event = await db.queryOptional<{ stamp: number }>(
    'SELECT latest_stamp AS stamp FROM events WHERE id = $1',
    [eventId],
  );
  if (!event) throw new NotFoundError('event');
  return { ...(await loadPage()), stamp: event.stamp };
}

export async function queryChanges(
  db: Queryable,
  sources: readonly ChangeSource[],
  {
    eventId,
    since,
    limit = CHANGES_PER_REPLY,
    publicOnly = false,
  }: ChangeQuery,
): Promise<ChangeBatch> {
  const purgedEvent = {
    latestStamp: since + 1,
    isDeleted: true,
    rows: [] as ChangedRow[],
  };
  const result =
    (await db.queryOptional<typeof purgedEvent>(
      buildChangesSql(sources, publicOnly),
      [eventId, since, limit + 1],
    )) ?? purgedEvent;
  const rows = result.rows.slice(0, limit);
  const lastRow = rows.at(-1);
  const more = result.rows.length > limit;
  return {
    stamp: more && lastRow ? lastRow.data.stamp : result.latestStamp,
    more,
    isEventDeleted: result.isDeleted,
    toConsoleChanges: role =>
      rows.flatMap(
        ({ sourceIndex, data }) =>
          sources[sourceIndex]?.toConsoleChange(data, role) ?? [],
      ),
    toPublicChanges: () =>
      rows.flatMap(
        ({ sourceIndex, data }) =>
          sources[sourceIndex]?.toPublicChange(data) ?? [],
      ),
  };
}
