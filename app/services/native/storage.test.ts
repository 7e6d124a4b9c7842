import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import { keyValueStorage, secureStorage } from './storage';

const mockKeychain = new Map();

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(async (key) => mockKeychain.get(key) ?? null),
  setItemAsync: jest.fn(async (key, value) => mockKeychain.set(key, value)),
  deleteItemAsync: async (key) => mockKeychain.delete(key),
}));

beforeEach(async () => {
  mockKeychain.clear();
  await AsyncStorage.clear();
  await secureStorage.setItem('session', 'token');
});

describe('secureStorage', () => {
  it('returns a stored value', async () => {
    expect(await secureStorage.getItem('session')).toBe('token');
  });

  it('keeps values readable while locked and out of backups', () => {
    expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('session', 'token', {
      keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
    });
  });

  it('deletes a value left by an earlier installation', async () => {
    await AsyncStorage.clear();

    const actual = await secureStorage.getItem('session');

    expect(actual).toBeNull();
    expect(mockKeychain.size).toBe(0);
  });

  it('rejects on a read error instead of reporting an absent key', async () => {
    jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error('keychain is locked'));

    await expect(secureStorage.getItem('session')).rejects.toThrow('keychain is locked');
  });

  it('removes a value from the keychain', async () => {
    await secureStorage.removeItem('session');

    expect(mockKeychain.size).toBe(0);
  });
});

describe('keyValueStorage', () => {
  it('returns a stored value', async () => {
    await keyValueStorage.setItem('theme', 'dark');

    expect(await keyValueStorage.getItem('theme')).toBe('dark');
  });

  it('lists only its own keys', async () => {
    await keyValueStorage.setItem('theme', 'dark');

    expect(await keyValueStorage.getAllKeys()).toEqual(['theme']);
  });
});
