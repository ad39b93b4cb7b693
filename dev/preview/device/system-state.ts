import { createStore } from 'zustand/vanilla';
import type { Observed } from '@/src/types/device.type';
import { switches } from './switches';

function observed(read: () => boolean, events: string[]): Observed<boolean> {
  const store = createStore(read);
  const refresh = (): void => store.setState(read());
  switches.subscribe(refresh);
  for (const event of events) window.addEventListener(event, refresh);
  return {
    current: store.getState,
    subscribe: listener => store.subscribe(value => listener(value)),
  };
}

export const online = observed(
  () => navigator.onLine && !switches.getState().airplane,
  ['online', 'offline'],
);

export const foreground = observed(
  () => !document.hidden && !switches.getState().background,
  ['visibilitychange'],
);
