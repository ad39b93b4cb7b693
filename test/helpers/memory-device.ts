import { createEmitter, createObservable } from '../../src/libs/observable';
import type {
  CapturedMedia,
  Device,
  DeviceStorage,
} from '../../src/types/device.type';

/** What survives a restart of the app. */
function createDisk() {
  return {
    keychain: new Map<string, string>(),
    storage: new Map<string, string>(),
    files: new Map<string, Buffer>(),
  };
}

/** Wraps `file` as the result of a camera or a gallery. */
export function toCapturedMedia(
  kind: CapturedMedia['kind'],
  file: Buffer,
  durationSec: number | null = null,
): CapturedMedia {
  return {
    kind,
    uri: `data:;base64,${file.toString('base64')}`,
    width: 600,
    height: 400,
    durationSec,
  };
}

/** Returns a `Device` on `disk`. After `killProcess`, its disk operations have no effect and never settle. */
export function createMemoryDevice(serverUrl: string, disk = createDisk()) {
  const links = createEmitter<string>();
  let isKilled = false;

  async function accessDisk<Result>(operation: () => Result): Promise<Result> {
    return isKilled ? new Promise(() => {}) : operation();
  }

  function createStorage(values: Map<string, string>): DeviceStorage {
    return {
      get: key => accessDisk(() => values.get(key) ?? null),
      set: (key, value) => accessDisk(() => void values.set(key, value)),
      remove: key => accessDisk(() => void values.delete(key)),
      entries: prefix =>
        accessDisk(() => [...values].filter(([key]) => key.startsWith(prefix))),
    };
  }

  const device = {
    defaultServerUrl: serverUrl,
    keychain: createStorage(disk.keychain),
    storage: createStorage(disk.storage),
    files: {
      keep: (uri, name) =>
        accessDisk(
          () =>
            disk.files
              .set(name, Buffer.from(uri.split(',')[1]!, 'base64'))
              .get(name)!.length,
        ),
      uriOf: name =>
        accessDisk(() => toCapturedMedia('photo', disk.files.get(name)!).uri),
      remove: name => accessDisk(() => void disk.files.delete(name)),
      async uploadPiece({ name, start, length, url, headers, signal }) {
        const body = await accessDisk(
          () =>
            new Uint8Array(
              disk.files.get(name)!.subarray(start, start + length),
            ),
        );
        const { pathname, search } = new URL(url);
        const response = await fetch(serverUrl + pathname + search, {
          method: 'PUT',
          headers,
          body,
          signal,
        });
        return { status: response.status, body: await response.text() };
      },
      saveAs: async () => true,
    },
    pickers: {
      recordVideo: async () => null,
      fromGallery: async () => [],
      document: async () => null,
    },
    resizePhoto: async photo => photo,
    compressVideo: async video => video,
    permissions: { request: async () => true, openSettings: async () => {} },
    online: createObservable(true),
    foreground: createObservable(true),
    screenReader: { isEnabled: createObservable(false), announce: () => {} },
    links: { open: async () => {}, subscribe: links.subscribe },
    clipboard: { copy: async () => {}, read: async () => '' },
    notify: async () => {},
    clearNotifications: async () => {},
    details: () => ({ appVersion: '1.0.0', system: 'Test', model: 'Memory' }),
    Camera: () => null,
    Video: () => null,
    WebView: () => null,
    DatePicker: () => null,
  } satisfies Device;

  return {
    ...device,
    disk,
    receiveLink: links.emit,
    killProcess() {
      isKilled = true;
    },
  };
}
