import { may } from '@pressrow/contract/roles';
import { SECOND } from '@pressrow/contract/time';
import type { AppContext } from '../context.type';
import { startInterval, type StopTask } from '../platform/interval';
import { getSnapshot } from './analytics.queries';

const SNAPSHOT_INTERVAL_MS = 5 * SECOND;

/** Sends `analytics.snapshot` to each of this process's event sockets whose role may read analytics. */
export async function broadcastSnapshots({
  db,
  clock,
  live,
}: AppContext): Promise<void> {
  for (const { eventId, consoles } of live.channels.listChannels()) {
    const connections = [...consoles].filter(({ actor }) =>
      may(actor.role, 'analytics.read'),
    );
    if (connections.length === 0) continue;
    const data = await getSnapshot(db, {
      eventId,
      range: '24h',
      now: clock.now(),
    });
    for (const connection of connections)
      connection.sendChanges([{ type: 'analytics.snapshot', data }]);
  }
}

export function startSnapshotBroadcast(context: AppContext): StopTask {
  return startInterval(SNAPSHOT_INTERVAL_MS, context.logger, () =>
    broadcastSnapshots(context),
  );
}
