import { SECOND } from '@pressrow/contract/time';
import { createKeyedMutex } from '../platform/concurrency';
import { NotFoundError } from '../platform/http-error';
import { startInterval, type StopTask } from '../platform/interval';
import type { Platform } from '../platform/platform.type';
import { Channel, type ChannelEvent } from './channel';
import type { ChangeSource } from './live.type';

export const EVENT_WRITTEN_TOPIC = 'event.written';

export interface WriteNotification {
  eventId: string;
  isBatched: boolean;
}

/** The channels that this process has open. Both `open` methods throw a 404 for a missing or deleted event. */
export interface ChannelRegistry {
  openByEventId(eventId: string): Promise<Channel>;
  openByEmbedKey(embedKey: string): Promise<Channel>;
  listChannels(): Channel[];
  startPolling(): StopTask;
}

const IDLE_TIMEOUT_MS = 10 * SECOND;
const HEARTBEAT_INTERVAL_MS = 25 * SECOND;
const EMBED_KEY_PATTERN = /^[\w-]{1,64}$/;

function isIdle({ consoles, readers, lastUsedAt }: Channel): boolean {
  return (
    consoles.size === 0 &&
    readers.countReaders() === 0 &&
    performance.now() - lastUsedAt > IDLE_TIMEOUT_MS
  );
}

export function createChannelRegistry(
  platform: Platform,
  sources: readonly ChangeSource[],
): ChannelRegistry {
  const { db, bus, logger } = platform;
  const channelsBy = {
    id: new Map<string, Channel>(),
    embed_key: new Map<string, Channel>(),
  };
  // Makes the requests of a reconnecting audience share one lookup.
  const lookupMutex = createKeyedMutex();

  function findOpenChannel(
    column: keyof typeof channelsBy,
    value: string,
  ): Channel | undefined {
    const channel = channelsBy[column].get(value);
    if (!channel || channel.isClosed) return undefined;
    channel.lastUsedAt = performance.now();
    return channel;
  }

  async function loadChannel(
    column: keyof typeof channelsBy,
    value: string,
  ): Promise<Channel> {
    const event = await db.queryOptional<ChannelEvent>(
      `SELECT id AS "eventId", org_id AS "orgId", embed_key AS "embedKey", latest_stamp AS "latestStamp"
       FROM events WHERE ${column} = $1 AND deleted_at IS NULL`,
      [value],
    );
    if (!event) throw new NotFoundError('liveblog');
    const channel =
      findOpenChannel('id', event.eventId) ??
      new Channel(platform, sources, event);
    channelsBy.id.set(channel.eventId, channel);
    channelsBy.embed_key.set(channel.embedKey, channel);
    return channel;
  }

  async function openChannel(
    column: keyof typeof channelsBy,
    value: string,
  ): Promise<Channel> {
    return (
      findOpenChannel(column, value) ??
      lookupMutex.runExclusive(
        value,
        async () =>
          findOpenChannel(column, value) ?? loadChannel(column, value),
      )
    );
  }

  function listChannels(): Channel[] {
    return [...channelsBy.id.values()];
  }

  async function pollChannels(): Promise<void> {
    for (const channel of listChannels()) {
      if (!channel.isClosed && !isIdle(channel)) continue;
      channelsBy.id.delete(channel.eventId);
      channelsBy.embed_key.delete(channel.embedKey);
    }
    const channels = listChannels();
    if (channels.length === 0) return;
    const queriedAt = performance.now();
    const rows = await db.queryRows<{ id: string; latestStamp: number }>(
      'SELECT id, latest_stamp AS "latestStamp" FROM events WHERE id = ANY($1)',
      [channels.map(channel => channel.eventId)],
    );
    const latestStamps = new Map(rows.map(row => [row.id, row.latestStamp]));
    // A purged event has no row. Infinity makes its channel read changes, which closes it.
    for (const channel of channels)
      channel.handlePoll(
        latestStamps.get(channel.eventId) ?? Infinity,
        queriedAt,
      );
  }

  bus.subscribe<WriteNotification>(
    EVENT_WRITTEN_TOPIC,
    ({ eventId, isBatched }) =>
      channelsBy.id.get(eventId)?.handleWrite(isBatched),
  );

  return {
    listChannels,
    openByEventId: eventId => openChannel('id', eventId),
    async openByEmbedKey(embedKey) {
      if (!EMBED_KEY_PATTERN.test(embedKey))
        throw new NotFoundError('liveblog');
      return openChannel('embed_key', embedKey);
    },
    startPolling() {
      const stopPolling = startInterval(SECOND, logger, pollChannels);
      const stopHeartbeat = startInterval(
        HEARTBEAT_INTERVAL_MS,
        logger,
        async () => {
          for (const channel of listChannels())
            await channel.readers.sendHeartbeat();
        },
      );
      return async () => {
        await Promise.all([stopPolling(), stopHeartbeat()]);
        await Promise.all(listChannels().map(channel => channel.close(503)));
      };
    },
  };
}
