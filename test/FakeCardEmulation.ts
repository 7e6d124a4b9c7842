import type { CardEmulationService } from '../app/services';

export class FakeCardEmulation implements CardEmulationService {
  available = true;
  /** The text that a reader would receive, or null while emulation is stopped. */
  presentedText: string | null = null;
  private onRead: (() => void) | null = null;

  /** Simulates a reader taking the presented text. */
  emitRead(): void {
    this.onRead?.();
  }

  async isAvailable(): Promise<boolean> {
    return this.available;
  }

  async startEmulation(text: string, onRead: () => void): Promise<void> {
    this.presentedText = text;
    this.onRead = onRead;
  }

  async stopEmulation(): Promise<void> {
    this.presentedText = null;
    this.onRead = null;
  }
}
