import { Platform } from 'react-native';
import NfcManager, { Ndef, NfcAdapter, NfcError, NfcTech } from 'react-native-nfc-manager';

import type { NfcReadOptions, NfcReadResult, NfcService } from '../nfc';
import { waitWithTimeout } from './waitWithTimeout';

const READ_TIMEOUT_MS = 30_000;

interface TagReader {
  technologies: NfcTech[];
  /** The flags of Android's reader mode, which keeps other apps from receiving the tag. */
  readerModeFlags: number;
  readValue(): Promise<string | undefined>;
}

const tagIdReader: TagReader = {
  technologies: [NfcTech.NfcA, NfcTech.IsoDep],
  readerModeFlags: NfcAdapter.FLAG_READER_NFC_A | NfcAdapter.FLAG_READER_SKIP_NDEF_CHECK,
  async readValue() {
    const tag = await NfcManager.getTag({ readNdef: false });
    return tag?.id?.toUpperCase();
  },
};

const textReader: TagReader = {
  technologies: [NfcTech.Ndef],
  readerModeFlags: NfcAdapter.FLAG_READER_NFC_A | NfcAdapter.FLAG_READER_NFC_B,
  async readValue() {
    const tag = await NfcManager.getTag();
    const record = tag?.ndefMessage?.find((candidate) =>
      Ndef.isType(candidate, Ndef.TNF_WELL_KNOWN, Ndef.RTD_TEXT),
    );
    return record && Ndef.text.decodePayload(Uint8Array.from(record.payload));
  },
};

async function readNextTag(reader: TagReader, prompt: string): Promise<string | undefined> {
  const technology = await NfcManager.requestTechnology(reader.technologies, {
    alertMessage: prompt,
    isReaderModeEnabled: true,
    readerModeFlags: reader.readerModeFlags,
  });
  // Android resolves null when it detects a tag and cannot connect to it.
  return technology === null ? undefined : reader.readValue();
}

// Android takes 1 s to release the radio. The next read waits for that, and the result does not.
let radioRelease: Promise<void> = Promise.resolve();

async function runReadSession(
  reader: TagReader,
  { prompt, signal }: NfcReadOptions,
): Promise<NfcReadResult> {
  try {
    await radioRelease;
    await NfcManager.start();
    if (signal.aborted) {
      return { status: 'cancelled' };
    }
    const result = await waitWithTimeout(readNextTag(reader, prompt), READ_TIMEOUT_MS, signal);
    if (result.status !== 'done') {
      return result;
    }
    return result.value ? { status: 'read', value: result.value } : { status: 'failed' };
  } catch (error) {
    return { status: error instanceof NfcError.UserCancel ? 'cancelled' : 'failed' };
  } finally {
    radioRelease = NfcManager.cancelTechnologyRequest();
  }
}

export const nfc: NfcService = {
  hasSystemSheet: Platform.OS === 'ios',

  async getStatus() {
    if (!(await NfcManager.isSupported())) {
      return 'unsupported';
    }
    return (await NfcManager.isEnabled()) ? 'on' : 'off';
  },

  readTagId: (options) => runReadSession(tagIdReader, options),
  readText: (options) => runReadSession(textReader, options),
};
