import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { base64, utf8 } from '@scure/base';

import type { Services } from '../services';
import { createMutex } from '../utils/mutex';

const KEY_BYTE_COUNT = 32;
const NONCE_BYTE_COUNT = 24;

/** One user's JSON values, encrypted with a key that stays in secure storage. */
export interface EncryptedStorage {
  /** Returns the values whose name starts with `prefix`, without those that fail authentication. */
  readValues<Value>(prefix: string): Promise<Value[]>;
  writeValue(name: string, value: unknown): Promise<void>;
  removeValue(name: string): Promise<void>;
  removeValues(prefix: string): Promise<void>;
}

type StorageServices = Pick<Services, 'secureStorage' | 'keyValueStorage' | 'random'>;

export function createEncryptedStorage(
  { secureStorage, keyValueStorage, random }: StorageServices,
  userId: string,
): EncryptedStorage {
  const namespace = `encrypted.${userId}.`;
  // Operations run in call order, so a removal cannot be overtaken by an earlier write.
  const runExclusive = createMutex();
  let cachedKey: Uint8Array | undefined;

  async function loadOrCreateKey(): Promise<Uint8Array> {
    const keyName = `storageKey.${userId}`;
    // A failed read rejects here. Generating a key instead would lose every stored value.
    const storedKey = await secureStorage.getItem(keyName);
    if (storedKey !== null) return base64.decode(storedKey);

    const key = await random.getBytes(KEY_BYTE_COUNT);
    await secureStorage.setItem(keyName, base64.encode(key));
    return key;
  }

  async function getKey(): Promise<Uint8Array> {
    cachedKey ??= await loadOrCreateKey();
    return cachedKey;
  }

  async function listEntryNames(prefix: string): Promise<string[]> {
    const entryNames = await keyValueStorage.getAllKeys();
    return entryNames.filter((entryName) => entryName.startsWith(namespace + prefix));
  }

  return {
    readValues: <Value>(prefix: string) =>
      runExclusive(async () => {
        const values: Value[] = [];
        for (const entryName of await listEntryNames(prefix)) {
          const entry = (await keyValueStorage.getItem(entryName)) ?? '';
          const json = decryptEntry(await getKey(), entryName, entry);
          if (json !== undefined) values.push(JSON.parse(json) as Value);
        }
        return values;
      }),

    writeValue: (name, value) =>
      runExclusive(async () => {
        const entryName = namespace + name;
        const nonce = await random.getBytes(NONCE_BYTE_COUNT);
        const entry = encryptEntry(await getKey(), nonce, entryName, JSON.stringify(value));
        await keyValueStorage.setItem(entryName, entry);
      }),

    removeValue: (name) => runExclusive(() => keyValueStorage.removeItem(namespace + name)),

    removeValues: (prefix) =>
      runExclusive(async () => {
        for (const entryName of await listEntryNames(prefix)) {
          await keyValueStorage.removeItem(entryName);
        }
      }),
  };
}

/** `entryName` is authenticated, so an entry copied to another name does not decrypt. */
function encryptEntry(key: Uint8Array, nonce: Uint8Array, entryName: string, json: string): string {
  const ciphertext = xchacha20poly1305(key, nonce, utf8.decode(entryName)).encrypt(
    utf8.decode(json),
  );
  return `${base64.encode(nonce)}.${base64.encode(ciphertext)}`;
}

/** Returns undefined for a corrupt entry, so that it does not block the intact ones. */
function decryptEntry(key: Uint8Array, entryName: string, entry: string): string | undefined {
  const [nonce = '', ciphertext = ''] = entry.split('.');
  try {
    const cipher = xchacha20poly1305(key, base64.decode(nonce), utf8.decode(entryName));
    return utf8.encode(cipher.decrypt(base64.decode(ciphertext)));
  } catch {
    return undefined;
  }
}
