import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { KeyValueStore } from '@/src/types/device.type';
import { createInOrder } from './in-order';

const inOrder = createInOrder();

/** A service holds one secret, so each key is a service. */
export const keychain: KeyValueStore = {
  async get(service) {
    const found = await inOrder(() => getGenericPassword({ service }));
    return found ? found.password : null;
  },
  async set(service, value) {
    const stored = await inOrder(() =>
      setGenericPassword('pressrow', value, {
        service,
        // The outbox may still be sending when the phone locks.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      }),
    );
    if (!stored) throw new Error('The keychain refused the value');
  },
  async remove(service) {
    await inOrder(() => resetGenericPassword({ service }));
  },
};
