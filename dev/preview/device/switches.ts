import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

export interface Switches {
  airplane: boolean;
  /** Slow adds a wait and caps the upload speed. Lossy loses one request and one reply in every four. */
  signal: 'good' | 'slow' | 'lossy';
  cameraDenied: boolean;
  microphoneDenied: boolean;
  notificationsDenied: boolean;
  /** As if the user had gone to another app. */
  background: boolean;
}

declare global {
  interface Window {
    /** How browser tests reach the switches. */
    flipSwitches?(change: Partial<Switches>): void;
  }
}

const STORAGE_KEY = 'device-switches';

/** They outlive a reload, and are shared by the dev page and every tab that runs the app. */
export const switches = createStore<Switches>()(
  persist(
    (): Switches => ({
      airplane: false,
      signal: 'good',
      cameraDenied: false,
      microphoneDenied: false,
      notificationsDenied: false,
      background: false,
    }),
    { name: STORAGE_KEY },
  ),
);

window.flipSwitches = switches.setState;
window.addEventListener('storage', ({ key }) => {
  if (key === STORAGE_KEY) void switches.persist.rehydrate();
});
