import * as SecureStore from 'expo-secure-store';

import type { Credentials, TokenStorage } from '../services';

const CREDENTIALS_KEY = 'credentials.v1';

// iOS can launch the app while the phone is locked. The token must not reach another phone through
// a backup.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStorage: TokenStorage = {
  async load() {
    try {
      const json = await SecureStore.getItemAsync(CREDENTIALS_KEY, options);
      return json === null ? null : (JSON.parse(json) as Credentials);
    } catch (error) {
      // Android rejects when its Keystore has lost the key. Signing in again replaces the entry.
      console.warn(`Secure store entry ${CREDENTIALS_KEY} is unreadable.`, error);
      return null;
    }
  },
  save: (credentials) =>
    SecureStore.setItemAsync(CREDENTIALS_KEY, JSON.stringify(credentials), options),
  clear: () => SecureStore.deleteItemAsync(CREDENTIALS_KEY, options),
};
