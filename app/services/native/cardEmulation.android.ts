import { HCESession, NFCTagType4, NFCTagType4NDEFContentType } from 'react-native-hce';

import { createMutex } from '../../utils/mutex';
import type { CardEmulationService } from '../nfc';
import { nfc } from './nfc';

let readListener: (() => void) | null = null;

async function openSession(): Promise<HCESession> {
  const session = await HCESession.getInstance();
  // The library persists its enabled state, so an app killed while presenting starts up enabled.
  await session.setEnabled(false);

  // One tap issues several read commands, so only the first after a connection is reported.
  // These listeners are never removed: the library's unsubscribe function removes the wrong one.
  let isReadReported = false;
  session.on(HCESession.Events.HCE_STATE_CONNECTED, () => {
    isReadReported = false;
  });
  session.on(HCESession.Events.HCE_STATE_READ, () => {
    if (isReadReported) return;
    isReadReported = true;
    readListener?.();
  });
  return session;
}

const sessionPromise = openSession();
const runExclusive = createMutex();

/** Updates run one at a time, so that a stop issued right after a start is applied after it. */
function updateTag(content: string, isEnabled: boolean): Promise<void> {
  return runExclusive(async () => {
    const session = await sessionPromise;
    const type = NFCTagType4NDEFContentType.Text;
    await session.setApplication(new NFCTagType4({ type, content, writable: false }));
    await session.setEnabled(isEnabled);
  });
}

export const cardEmulation: CardEmulationService = {
  async isAvailable() {
    return (await nfc.getStatus()) === 'on';
  },

  startEmulation(text, onRead) {
    readListener = onRead;
    return updateTag(text, true);
  },

  stopEmulation() {
    readListener = null;
    // The library keeps the content in unencrypted preferences, so it is overwritten.
    return updateTag('', false);
  },
};
