export type NfcStatus = 'unsupported' | 'off' | 'on';

export interface NfcReadOptions {
  /** The instruction shown in the system sheet. */
  prompt: string;
  /** Aborting stops the radio and resolves the read as `cancelled`. */
  signal: AbortSignal;
}

export type NfcReadResult =
  { status: 'read'; value: string } | { status: 'cancelled' | 'timeout' | 'failed' };

/** Reads never reject, time out after 30 s, and stop the radio however they end. */
export interface NfcService {
  /** True on iOS. Where it is false, the screen shows its own sheet during a read. */
  readonly hasSystemSheet: boolean;
  getStatus(): Promise<NfcStatus>;
  /** Reads the ID of a gate tag, as upper-case hexadecimal without separators. */
  readTagId(options: NfcReadOptions): Promise<NfcReadResult>;
  /** Reads the text that another phone presents through CardEmulationService. */
  readText(options: NfcReadOptions): Promise<NfcReadResult>;
}

/** Presents a text as an NFC Type 4 tag. */
export interface CardEmulationService {
  /** True on an Android phone whose NFC is on. */
  isAvailable(): Promise<boolean>;
  /** Starts presenting `text`, or replaces the text. `onRead` runs each time a reader takes it. */
  startEmulation(text: string, onRead: () => void): Promise<void>;
  /** Does nothing when no text is presented. */
  stopEmulation(): Promise<void>;
}
