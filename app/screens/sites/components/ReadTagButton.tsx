import type { ReactElement } from 'react';

import { Button, NfcReadSheet } from '../../../components';
import { useIsNfcOn, useNfcRead } from '../../../hooks/useNfcRead';

/** Renders nothing where NFC is absent or off; the tag ID can then be typed. */
export function ReadTagButton({
  onRead,
}: {
  onRead: (tagId: string) => void;
}): ReactElement | null {
  const isNfcOn = useIsNfcOn();
  const read = useNfcRead({ kind: 'readTagId', prompt: 'Hold your phone to the tag', onRead });
  if (!isNfcOn) return null;
  return (
    <>
      <Button
        compact
        variant="secondary"
        icon="radio-outline"
        label="Read a tag"
        onPress={read.startRead}
      />
      <NfcReadSheet read={read} title="Pair a tag" />
    </>
  );
}
