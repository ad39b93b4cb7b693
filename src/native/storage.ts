import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { DeviceStorage } from '@/src/types/device.type';
import { createInOrder } from './in-order';

const database = createAsyncStorage('pressrow');
const inOrder = createInOrder();

async function entriesUnder(prefix: string): Promise<[string, string][]> {
  const keys = (await database.getAllKeys()).filter(key =>
    key.startsWith(prefix),
  );
  // One read a key: the SQLite of older Android versions takes at most 999 in a query.
  const entries = await Promise.all(
    keys.sort().map(async key => [key, await database.getItem(key)]),
  );
  return entries.filter(
    (entry): entry is [string, string] => entry[1] !== null,
  );
}

export const storage: DeviceStorage = {
  get: key => inOrder(() => database.getItem(key)),
  set: (key, value) => inOrder(() => database.setItem(key, value)),
  remove: key => inOrder(() => database.removeItem(key)),
  entries: prefix => inOrder(() => entriesUnder(prefix)),
};
