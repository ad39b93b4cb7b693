import { useObserved } from '@/src/store/useObserved';
import type { Device } from '@/src/types/device.type';
import { requiredContext } from './required-context';

export const [DeviceProvider, useDevice] =
  requiredContext<Device>('DeviceProvider');

export function useIsOnline(): boolean {
  return useObserved(useDevice().online);
}
