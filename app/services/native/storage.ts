import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { KeyValueStorage, SecureStorage } from '../storage';

// Both stores write to AsyncStorage; the prefixes keep the markers out of `getAllKeys`.
const VALUE_PREFIX = 'value:';
const MARKER_PREFIX = 'secure-marker:';

export const keyValueStorage: KeyValueStorage = {
  getItem: (key) => AsyncStorage.getItem(VALUE_PREFIX + key),
  setItem: (key, value) => AsyncStorage.setItem(VALUE_PREFIX + key, value),
  removeItem: (key) => AsyncStorage.removeItem(VALUE_PREFIX + key),

  async getAllKeys() {
    const keys = await AsyncStorage.getAllKeys();
    return keys
      .filter((key) => key.startsWith(VALUE_PREFIX))
      .map((key) => key.slice(VALUE_PREFIX.length));
  },
};

// The default keychain class is unreadable while the phone is locked, and is copied to backups.
const KEYCHAIN_OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

/**
 * The iOS keychain survives an uninstall and AsyncStorage does not. A value without a marker in
 * AsyncStorage therefore belongs to an earlier installation, and is deleted instead of returned.
 */
export const secureStorage: SecureStorage = {
  async getItem(key) {
    if ((await AsyncStorage.getItem(MARKER_PREFIX + key)) === null) {
      await SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS);
      return null;
    }
    return SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS);
  },

  async setItem(key, value) {
    // The marker is written first, so that a concurrent read cannot delete the new value.
    await AsyncStorage.setItem(MARKER_PREFIX + key, 'true');
    await SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS);
  },

  async removeItem(key) {
    await SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS);
    await AsyncStorage.removeItem(MARKER_PREFIX + key);
  },
};
