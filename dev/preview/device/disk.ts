export interface Disk<Value> {
  get(key: string): Promise<Value | null>;
  set(key: string, value: Value): Promise<void>;
  remove(key: string): Promise<void>;
  entries(prefix: string): Promise<[key: string, value: Value][]>;
}

const STORE = 'entries';

/** An IndexedDB database, so that what the app keeps outlives a reload. */
export function openDisk<Value>(name: string): Disk<Value> {
  const opened = new Promise<IDBDatabase>((resolve, reject) => {
    const request = indexedDB.open(name);
    request.addEventListener('upgradeneeded', () =>
      request.result.createObjectStore(STORE),
    );
    request.addEventListener('success', () => resolve(request.result));
    request.addEventListener('error', () => reject(request.error));
  });

  async function committed<Result>(
    mode: IDBTransactionMode,
    work: (store: IDBObjectStore) => Result,
  ): Promise<Result> {
    const transaction = (await opened).transaction(STORE, mode);
    const result = work(transaction.objectStore(STORE));
    return new Promise((resolve, reject) => {
      transaction.addEventListener('complete', () => resolve(result));
      transaction.addEventListener('abort', () => reject(transaction.error));
    });
  }

  return {
    async get(key) {
      const { result } = await committed('readonly', store => store.get(key));
      return result ?? null;
    },
    async set(key, value) {
      await committed('readwrite', store => store.put(value, key));
    },
    async remove(key) {
      await committed('readwrite', store => store.delete(key));
    },
    async entries(prefix) {
      const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
      const { keys, values } = await committed('readonly', store => ({
        keys: store.getAllKeys(range),
        values: store.getAll(range),
      }));
      return keys.result.map((key, index) => [
        String(key),
        values.result[index],
      ]);
    },
  };
}
