/** Keychain or Keystore. Keys match `[\w.-]+` and values stay under 2 KB. */
export interface SecureStorage {
  /** Resolves null only when `key` is absent. A failed read rejects. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Unencrypted storage, for preferences and for values that the caller has encrypted. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}
