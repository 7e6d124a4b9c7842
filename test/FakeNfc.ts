import type { NfcReadOptions, NfcReadResult, NfcService, NfcStatus } from '../app/services';
import { Emitter } from './Emitter';

export class FakeNfc implements NfcService {
  hasSystemSheet = false;
  status: NfcStatus = 'on';
  /** The tag in range. While null, `readTagId` waits for `finishRead` or for its signal. */
  tagId: string | null = null;
  /** The card in range. While null, `readText` waits for `finishRead` or for its signal. */
  text: string | null = null;
  private readonly results = new Emitter<NfcReadResult>();

  get isReading(): boolean {
    return this.results.listenerCount > 0;
  }

  /** Resolves the read in progress. */
  finishRead(result: NfcReadResult): void {
    this.results.emit(result);
  }

  async getStatus(): Promise<NfcStatus> {
    return this.status;
  }

  readTagId({ signal }: NfcReadOptions): Promise<NfcReadResult> {
    return this.readValue(this.tagId, signal);
  }

  readText({ signal }: NfcReadOptions): Promise<NfcReadResult> {
    return this.readValue(this.text, signal);
  }

  private async readValue(value: string | null, signal: AbortSignal): Promise<NfcReadResult> {
    if (this.status !== 'on') {
      return { status: 'failed' };
    }
    if (value !== null) {
      return { status: 'read', value };
    }
    return this.results.waitForEvent(signal, { status: 'cancelled' });
  }
}
