import {
  ACCESSIBLE,
  getGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {SecureKey, SecureStorage} from '../services/storage';

const getServiceName = (key: SecureKey) => `app.peekahoo.${key}`;

export const createSecureStorage = (): SecureStorage => ({
  getItem: async key => {
    const item = await getGenericPassword({service: getServiceName(key)});
    return item === false ? null : item.password;
  },
  setItem: async (key, value) => {
    const result = await setGenericPassword(key, value, {
      service: getServiceName(key),
      // An iOS write deletes the item and then adds it. With WHEN_UNLOCKED,
      // the add would fail on a locked device and the old value would be lost.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (result === false) {
      throw new Error(`setGenericPassword failed: key=${key}`);
    }
  },
});
