import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const SERVICE = 'com.wasla.app.session';

export const secureStorage = {
  async load() {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  },

  async save(value) {
    const result = await setGenericPassword('session', value, {
      service: SERVICE,
      // A token refresh can finish after the screen locks. The item stays out of backups.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain did not store an item for ${SERVICE}`);
    }
  },

  async clear() {
    await resetGenericPassword({ service: SERVICE });
  },
};
