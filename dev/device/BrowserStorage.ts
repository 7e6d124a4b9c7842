import type { KeyValueStorage } from '../../app/services';

/** The entries of localStorage whose keys start with `prefix`. */
export class BrowserStorage implements KeyValueStorage {
  constructor(private readonly prefix: string) {}

  async getItem(key: string): Promise<string | null> {
    return localStorage.getItem(this.prefix + key);
  }

  async setItem(key: string, value: string): Promise<void> {
    localStorage.setItem(this.prefix + key, value);
  }

  async removeItem(key: string): Promise<void> {
    localStorage.removeItem(this.prefix + key);
  }

  async getAllKeys(): Promise<string[]> {
    return Object.keys(localStorage)
      .filter((key) => key.startsWith(this.prefix))
      .map((key) => key.slice(this.prefix.length));
  }
}
