import { createObservable } from '@/src/libs/observable';
import type { DeviceStorage, Observed } from '@/src/types/device.type';
import type { OutboxEntry } from '@/src/types/outbox.type';
import { storageUnder } from '../storage.service';

/** Returns the new entry, or null to remove it. */
type EntryUpdater = (entry: OutboxEntry | null) => OutboxEntry | null;

/** The outbox's entries in `createdAt` order. A change is visible only after it is on disk. */
export interface EntryStore extends Observed<OutboxEntry[]> {
  /** Updates run one at a time. Resolves with the result of `updater`. */
  updateEntry(id: string, updater: EntryUpdater): Promise<OutboxEntry | null>;
}

function sortEntries(entries: OutboxEntry[]): OutboxEntry[] {
  return entries.sort((first, second) => first.createdAt - second.createdAt);
}

export async function openEntryStore(
  userStorage: DeviceStorage,
): Promise<EntryStore> {
  const storage = storageUnder(userStorage, 'outbox/');
  const storedEntries = await storage.entries('');
  const entries = createObservable(
    sortEntries(storedEntries.map(([, json]) => JSON.parse(json))),
  );
  let lastUpdate: Promise<unknown> = Promise.resolve();

  async function applyUpdate(
    id: string,
    updater: EntryUpdater,
  ): Promise<OutboxEntry | null> {
    const previousEntry =
      entries.current().find(entry => entry.id === id) ?? null;
    const nextEntry = updater(previousEntry);
    if (nextEntry === previousEntry) return nextEntry;
    if (nextEntry) await storage.set(id, JSON.stringify(nextEntry));
    else await storage.remove(id);
    const otherEntries = entries.current().filter(entry => entry.id !== id);
    entries.set(
      nextEntry ? sortEntries([...otherEntries, nextEntry]) : otherEntries,
    );
    return nextEntry;
  }

  return {
    current: entries.current,
    subscribe: entries.subscribe,
    updateEntry(id, updater) {
      const update = lastUpdate.then(() => applyUpdate(id, updater));
      lastUpdate = update.catch(() => {});
      return update;
    },
  };
}
