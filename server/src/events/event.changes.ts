import { SECOND } from '@pressrow/contract/time';
import type { AppContext } from '../context.type';
import type { ChangeSource, ConsoleConnection } from '../live/live.type';
import { coalesceCalls } from '../platform/concurrency';
import { startInterval } from '../platform/interval';
import {
  toEventRecord,
  toPublicEvent,
  type EventRow,
} from './event.projection';
import { EVENT_COLUMNS } from './event.queries';

/** Published after an event's own row changes. The payload is an `EventListNotification`. */
export const EVENT_LIST_TOPIC = 'event-list.changed';

export interface EventListNotification {
  orgId: string;
  purgedEventId?: string;
}

interface ActiveEventRow extends EventRow {
  latestStamp: number;
  liveViewers: number;
}

/** Events that are live, have viewers, or changed in the last 30 seconds (stamps are in microseconds). */
const ACTIVE_EVENTS_SQL = `
  SELECT ${EVENT_COLUMNS}, latest_stamp AS "latestStamp", count_live_viewers(id) AS "liveViewers" FROM events
  WHERE org_id = ANY($1) AND id = ANY(ARRAY(
    SELECT id FROM events WHERE org_id = ANY($1) AND status = 'live' AND deleted_at IS NULL
    UNION ALL SELECT event_id FROM presence
    UNION ALL SELECT id FROM events WHERE org_id = ANY($1)
      AND latest_minute >= extract(epoch FROM now() - interval '30 seconds')::bigint / 60
      AND latest_stamp > (SELECT get_clock_stamp() - 30000000)))`;

export function createEventChangeSource({
  settings,
}: AppContext): ChangeSource<EventRow> {
  return {
    selectSql: `SELECT ${EVENT_COLUMNS} FROM events WHERE id = $1`,
    everPublicSql: 'true',
    toConsoleChange: row => ({
      type: 'event.updated',
      stamp: row.stamp,
      data: toEventRecord(settings, row),
    }),
    toPublicChange: row => ({
      type: 'event.updated',
      stamp: row.stamp,
      data: toPublicEvent(settings, row),
    }),
  };
}

/** Sends `event.updated` and `presence` to organisation sockets, which keep the app's events list current. */
export function registerEventListUpdates({
  db,
  bus,
  live,
  logger,
  settings,
  backgroundTasks,
}: AppContext): void {
  const lastSentRows = new WeakMap<
    ConsoleConnection,
    Map<string, ActiveEventRow>
  >();

  function listOrgConnections(): ConsoleConnection[] {
    return [...live.connections].filter(
      connection => connection.eventId === null,
    );
  }

  function sendDifference(
    connection: ConsoleConnection,
    row: ActiveEventRow,
  ): void {
    const { latestStamp, liveViewers, ...event } = row;
    const previousRow = lastSentRows.get(connection)?.get(row.id);
    if (previousRow?.stamp !== row.stamp) {
      const data = row.deletedAt
        ? ({ id: row.id, removed: true } as const)
        : toEventRecord(settings, event);
      connection.sendChanges([
        { type: 'event.updated', stamp: row.stamp, data },
      ]);
    }
    if (
      previousRow?.latestStamp !== latestStamp ||
      previousRow.liveViewers !== liveViewers
    ) {
      connection.sendChanges([
        {
          type: 'presence',
          data: { eventId: row.id, liveViewers, latestStamp, members: [] },
        },
      ]);
    }
  }

  const sendUpdates = coalesceCalls(async () => {
    const connections = listOrgConnections();
    if (connections.length === 0) return;
    const rows = await db.queryRows<ActiveEventRow>(ACTIVE_EVENTS_SQL, [
      connections.map(({ actor }) => actor.orgId),
    ]);
    for (const connection of connections) {
      const orgRows = rows.filter(row => row.orgId === connection.actor.orgId);
      for (const row of orgRows) sendDifference(connection, row);
      lastSentRows.set(connection, new Map(orgRows.map(row => [row.id, row])));
    }
  });

  bus.subscribe<EventListNotification>(
    EVENT_LIST_TOPIC,
    async ({ orgId, purgedEventId }) => {
      const connections = listOrgConnections().filter(
        ({ actor }) => actor.orgId === orgId,
      );
      if (connections.length > 0) await sendUpdates();
      if (!purgedEventId) return;
      const data = { id: purgedEventId, removed: true } as const;
      // A purge is final, so it takes the highest stamp.
      for (const connection of connections)
        connection.sendChanges([
          { type: 'event.updated', stamp: Number.MAX_SAFE_INTEGER, data },
        ]);
    },
  );
  backgroundTasks.push(() => startInterval(SECOND, logger, sendUpdates));
}
