import { useSyncExternalStore } from 'react';
import type { Observed } from '@/src/types/device.type';

/** Follows a value that a service or the device keeps. */
export function useObserved<Value>(observed: Observed<Value>): Value {
  return useSyncExternalStore(observed.subscribe, observed.current);
}
