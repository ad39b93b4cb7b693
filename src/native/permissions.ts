import { Platform } from 'react-native';
import {
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
  RESULTS,
  type PermissionStatus,
} from 'react-native-permissions';
import type { Device, DevicePermission } from '@/src/types/device.type';

async function ask(permission: DevicePermission): Promise<PermissionStatus> {
  const onIos = Platform.OS === 'ios';
  switch (permission) {
    case 'camera':
      return request(
        onIos ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA,
      );
    case 'microphone':
      // On Android the system's camera app records, under its own permission.
      return onIos ? request(PERMISSIONS.IOS.MICROPHONE) : RESULTS.GRANTED;
    case 'notifications':
      return (await requestNotifications(['alert', 'sound'])).status;
  }
}

export const permissions: Device['permissions'] = {
  request: async permission => (await ask(permission)) === RESULTS.GRANTED,
  openSettings: () => openSettings('application'),
};
