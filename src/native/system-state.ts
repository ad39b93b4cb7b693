import NetInfo from '@react-native-community/netinfo';
import { AppState, type AppStateStatus } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { Observed } from '@/src/types/device.type';

function observe(
  first: boolean,
  follow: (set: (value: boolean) => void) => void,
): Observed<boolean> {
  const { getState, setState, subscribe } = createStore(() => first);
  follow(setState);
  return { current: getState, subscribe };
}

/** iOS is "inactive" behind a permission question or the control centre, while the app still runs. */
function isInFront(status: AppStateStatus): boolean {
  return status !== 'background';
}

export const foreground = observe(isInFront(AppState.currentState), set =>
  AppState.addEventListener('change', status => set(isInFront(status))),
);

/** Having a network counts as online. Only a request to our own server can tell more. */
export const online = observe(true, set => {
  // Otherwise NetInfo polls an address of Google's.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => set(isConnected !== false));
  // iOS tells a suspended app of no change.
  foreground.subscribe(inFront => {
    if (inFront) void NetInfo.refresh();
  });
});
