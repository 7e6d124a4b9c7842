import type { ReactElement } from 'react';

import { Button } from '../../../components';
import { NfcReadSheet } from '../../../components/NfcReadSheet';
import { useIsNfcOn, useNfcRead } from '../../../hooks/useNfcRead';

/** Reads a card that another phone presents. Hidden while NFC is absent or off. */
export function NfcButton({ onRead }: { onRead: (payload: string) => void }): ReactElement | null {
  const isNfcOn = useIsNfcOn();
  const read = useNfcRead({
    kind: 'readText',
    prompt: 'Hold your phone to the back of theirs.',
    onRead,
  });

  if (!isNfcOn) return null;
  return (
    <>
      <Button fill icon="radio-outline" label="Read NFC" onPress={read.startRead} />
      <NfcReadSheet read={read} title="Read a card" />
    </>
  );
}
