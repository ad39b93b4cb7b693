import { version } from '@/package.json';
import { createObservable } from '@/src/libs/observable';
import type { Device } from '@/src/types/device.type';
import { Camera } from './camera';
import { DatePicker } from './date-picker';
import { openDisk } from './disk';
import { files } from './files';
import { links } from './links';
import { clearNotifications, notify } from './notifications';
import { permissions } from './permissions';
import { resizePhoto } from './photos';
import { pickers } from './pickers';
import { foreground, online } from './system-state';
import { Video } from './video';
import { WebView } from './web-view';

/** A phone, played by the browser. */
export function browserDevice(defaultServerUrl: string): Device {
  return {
    defaultServerUrl,
    keychain: openDisk<string>('keychain'),
    storage: openDisk<string>('storage'),
    files,
    pickers,
    resizePhoto,
    compressVideo: async (...request) =>
      (await import('./videos')).compressVideo(...request),
    permissions,
    online,
    foreground,
    // A browser cannot detect a screen reader, and announces toasts by their ARIA role.
    screenReader: { isEnabled: createObservable(false), announce: () => {} },
    links,
    clipboard: {
      copy: text => navigator.clipboard.writeText(text),
      read: () => navigator.clipboard.readText(),
    },
    notify,
    clearNotifications,
    details: () => ({
      appVersion: version,
      system: 'Browser',
      model: 'Preview',
    }),
    Camera,
    Video,
    WebView,
    DatePicker,
  };
}
