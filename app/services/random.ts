/** A cryptographically secure random source. */
export interface RandomService {
  getBytes(byteCount: number): Promise<Uint8Array>;
  createUuid(): string;
}
