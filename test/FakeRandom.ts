import type { RandomService } from '../app/services';

/** Uses Web Crypto, since IDs sent to a real server must not repeat between runs. */
export class FakeRandom implements RandomService {
  async getBytes(byteCount: number): Promise<Uint8Array> {
    return crypto.getRandomValues(new Uint8Array(byteCount));
  }

  createUuid(): string {
    return crypto.randomUUID();
  }
}
