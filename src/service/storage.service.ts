import type { DeviceStorage, KeyValueStore } from '@/src/types/device.type';

/** The part of a storage whose keys start with `folder`, which callers neither give nor see. */
export function storageUnder(
  storage: DeviceStorage,
  folder: string,
): DeviceStorage {
  return {
    get: key => storage.get(folder + key),
    set: (key, value) => storage.set(folder + key, value),
    remove: key => storage.remove(folder + key),
    async entries(prefix) {
      const entries = await storage.entries(folder + prefix);
      return entries.map(([key, value]) => [key.slice(folder.length), value]);
    },
  };
}

export async function readJson<Value>(
  store: KeyValueStore,
  key: string,
): Promise<Value | null> {
  return JSON.parse((await store.get(key)) ?? 'null');
}

/** What was last seen, for a start with no signal. The server has it all, so a failing disk is no error here. */
export interface Cache {
  read<Value>(key: string): Promise<Value | null>;
  write(key: string, value: unknown): void;
  clear(prefix: string): Promise<void>;
}

export function createCache(
  storage: DeviceStorage,
  isInUse: () => boolean,
): Cache {
  return {
    read: <Value>(key: string) =>
      readJson<Value>(storage, key).catch(() => null),
    write(key, value) {
      if (isInUse()) storage.set(key, JSON.stringify(value)).catch(() => {});
    },
    async clear(prefix) {
      const entries = await storage.entries(prefix).catch(() => []);
      await Promise.allSettled(entries.map(([key]) => storage.remove(key)));
    },
  };
}
