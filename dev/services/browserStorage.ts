import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Credentials, KeyValueStorage, TokenStorage } from '@/services/services';

import { useDeviceSettings } from './deviceSettings';

const CREDENTIALS_KEY = 'preview:credentials';

export const storage: KeyValueStorage = {
  ...AsyncStorage,
  async getAllKeys() {
    if (useDeviceSettings.getState().isStorageUnreadable) {
      throw new Error('Cannot list the keys: the simulated storage is unreadable.');
    }
    return AsyncStorage.getAllKeys();
  },
  async setItem(key, value) {
    if (useDeviceSettings.getState().isStorageFull) {
      throw new Error(`Cannot write key=${key}: the simulated storage is full.`);
    }
    await AsyncStorage.setItem(key, value);
  },
};

export const tokenStorage: TokenStorage = {
  async load() {
    return JSON.parse(localStorage.getItem(CREDENTIALS_KEY) ?? 'null') as Credentials | null;
  },
  save: (credentials) => storage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials)),
  clear: () => storage.removeItem(CREDENTIALS_KEY),
};
