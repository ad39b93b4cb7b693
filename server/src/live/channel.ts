import type { StoredChange } from '@pressrow/contract/change.type';
import type { PublicChange } from '@pressrow/contract/public.type';
import type { Role } from '@pressrow/contract/roles';
import { MINUTE, SECOND } from '@pressrow/contract/time';
import { LRUCache } from 'lru-cache';
import { coalesceCalls } from '../platform/concurrency';
import type { Platform } from '../platform/platform.type';
import { queryChanges } from './change.queries';
import type { ChangeSource, ConsoleConnection } from './live.type';
import { createReaderGroup } from './reader-group';

export interface ChannelEvent {
  eventId: string;
  orgId: string;
  embedKey: string;
  latestStamp: number;
}

interface CacheEntry {
  body: Buffer;
}

type ResponseCache = LRUCache<string, CacheEntry, () => Promise<CacheEntry>>;

const CHAT_TICK_MS = 100;
const MAX_UNCONFIRMED_MS = 2 * SECOND;
/** Bounds the age of cached data that changes without a stamp: bylines and headshots. */
const MAX_CACHE_AGE_MS = MINUTE;
const MAX_CACHE_BYTES = 32 * 1024 * 1024;
/** Added to each entry's size, to bound the number of small entries. */
const CACHE_ENTRY_OVERHEAD_BYTES = 8192;

function createResponseCache(): ResponseCache {
  return new LRUCache({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: entry => entry.body.length + CACHE_ENTRY_OVERHEAD_BYTES,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _staleEntry, { context: loadEntry }) => loadEntry(),
  });
}

/** One event in one process: reads its changes once, passes them to consoles and readers, and caches public responses. */
export class Channel {
  readonly eventId: string;
  readonly orgId: string;
  readonly embedKey: string;
  readonly consoles = new Set<ConsoleConnection>();
  readonly readers = createReaderGroup();
  /** Counts writes, batched ones included. Put it in the cache key of a response that must not lag by a chat tick. */
  writeCount = 0;
  lastUsedAt = performance.now();
  isClosed = false;

  /** Every change up to this stamp has been read. */
  private stamp: number;
  private confirmedAt = performance.now();
  private lastReadAt = 0;
  private cache = createResponseCache();
  private cacheExpiresAt = performance.now() + MAX_CACHE_AGE_MS;
  private tickTimer: NodeJS.Timeout | undefined;
  private readonly refresh = coalesceCalls(() => this.readChanges());

  constructor(
    private readonly platform: Platform,
    private readonly sources: readonly ChangeSource[],
    event: ChannelEvent,
  ) {
    this.eventId = event.eventId;
    this.orgId = event.orgId;
    this.embedKey = event.embedKey;
    this.stamp = event.latestStamp;
  }

  /** Returns the entry for `key`, valid until the next public change. Concurrent misses share one `loadEntry` call. */
  async getCached<Entry extends CacheEntry>(
    key: string,
    loadEntry: () => Promise<Entry>,
  ): Promise<Entry> {
    if (performance.now() - this.confirmedAt > MAX_UNCONFIRMED_MS)
      await this.refresh();
    const entry =
      this.cache.get(key) ??
      (await this.cache.forceFetch(key, { context: loadEntry }));
    return entry as Entry;
  }

  clearCache(): void {
    this.cache = createResponseCache();
  }

  handleWrite(isBatched: boolean): void {
    this.writeCount++;
    if (isBatched) {
      const delayMs = Math.max(
        0,
        this.lastReadAt + CHAT_TICK_MS - performance.now(),
      );
      this.tickTimer ??= setTimeout(() => this.refreshInBackground(), delayMs);
    } else {
      this.clearCache();
      this.refreshInBackground();
    }
  }

  /** Takes the event's `latestStamp` from a query that started at `queriedAt`. This recovers from a lost NOTIFY. */
  handlePoll(latestStamp: number, queriedAt: number): void {
    if (queriedAt >= this.cacheExpiresAt) {
      this.clearCache();
      this.cacheExpiresAt = queriedAt + MAX_CACHE_AGE_MS;
    }
    if (latestStamp <= this.stamp)
      this.confirmedAt = Math.max(this.confirmedAt, queriedAt);
    else this.handleWrite(true);
  }

  async close(httpStatus: number): Promise<void> {
    this.isClosed = true;
    clearTimeout(this.tickTimer);
    for (const connection of this.consoles) connection.closeSocket(httpStatus);
    await this.readers.closeStreams();
  }

  private refreshInBackground(): void {
    this.refresh().catch(err =>
      this.platform.logger.warn(
        { err, eventId: this.eventId },
        'Reading changes failed',
      ),
    );
  }

  private async readChanges(): Promise<void> {
    clearTimeout(this.tickTimer);
    this.tickTimer = undefined;
    let hasMore = true;
    while (hasMore && !this.isClosed) {
      this.lastReadAt = performance.now();
      const batch = await queryChanges(this.platform.db, this.sources, {
        eventId: this.eventId,
        since: this.stamp,
      });
      this.stamp = batch.stamp;
      if (batch.isEventDeleted) return this.closeDeletedEvent();
      this.deliverChanges(batch.toPublicChanges(), batch.toConsoleChanges);
      hasMore = batch.more;
    }
    this.confirmedAt = this.lastReadAt;
  }

  private closeDeletedEvent(): Promise<void> {
    const removal = {
      type: 'event.updated',
      stamp: this.stamp,
      data: { id: this.eventId, removed: true },
    } as const;
    this.deliverChanges([removal], () => [removal]);
    return this.close(404);
  }

  private deliverChanges(
    publicChanges: PublicChange[],
    toConsoleChanges: (role: Role) => StoredChange[],
  ): void {
    const changesByRole: Partial<Record<Role, StoredChange[]>> = {};
    for (const connection of this.consoles) {
      const { role } = connection.actor;
      changesByRole[role] ??= toConsoleChanges(role);
      connection.sendChanges(changesByRole[role]);
    }
    if (publicChanges.length === 0) return;
    this.clearCache();
    this.readers.enqueueChanges(publicChanges);
  }
}
