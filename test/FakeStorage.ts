import type { KeyValueStorage, SecureStorage } from '../app/services';

export class FakeStorage implements KeyValueStorage {
  readonly items = new Map<string, string>();
  /** While set, reads reject with it. */
  readError: Error | null = null;
  /** While set, writes reject with it. */
  writeError: Error | null = null;

  async getItem(key: string): Promise<string | null> {
    if (this.readError) throw this.readError;
    return this.items.get(key) ?? null;
  }

  async getAllKeys(): Promise<string[]> {
    if (this.readError) throw this.readError;
    return [...this.items.keys()];
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.writeError) throw this.writeError;
    this.items.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    if (this.writeError) throw this.writeError;
    this.items.delete(key);
  }
}

const SECURE_KEY_PATTERN = /^[\w.-]+$/;
const MAX_SECURE_VALUE_LENGTH = 2048;

/** Enforces the limits of a phone's secure storage, so that a test fails where a phone would. */
export class FakeSecureStorage extends FakeStorage implements SecureStorage {
  override async setItem(key: string, value: string): Promise<void> {
    if (!SECURE_KEY_PATTERN.test(key)) {
      throw new Error(`Key "${key}" does not match ${SECURE_KEY_PATTERN}`);
    }
    if (value.length > MAX_SECURE_VALUE_LENGTH) {
      throw new Error(`Value length ${value.length} exceeds ${MAX_SECURE_VALUE_LENGTH}`);
    }
    await super.setItem(key, value);
  }
}
