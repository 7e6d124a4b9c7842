import type { ReactElement } from 'react';

import { useServices } from '../context/ServicesContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import type { NfcRead } from '../hooks/useNfcRead';
import { Button } from './Button';
import { IconCircle } from './IconCircle';
import { Column } from './Layout';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface NfcReadSheetProps {
  read: NfcRead;
  title: string;
}

/** Shows a failed read, and also a running one where the system has no sheet of its own. */
export function NfcReadSheet({ read, title }: NfcReadSheetProps): ReactElement {
  const { nfc } = useServices();
  const hasFailed = read.errorMessage !== null;
  useAnnouncement(read.errorMessage ?? undefined);
  return (
    <Sheet
      visible={hasFailed || (read.isReading && !nfc.hasSystemSheet)}
      title={title}
      onClose={read.cancelRead}
      footer={
        <>
          {hasFailed && <Button label="Try again" onPress={read.startRead} />}
          <Button label="Cancel" variant="secondary" onPress={read.cancelRead} />
        </>
      }
    >
      <Column align="center" gap="lg">
        <IconCircle icon="radio-outline" tone={hasFailed ? 'warning' : 'info'} size={96} />
        <Text color="textSecondary" align="center">
          {read.errorMessage ?? read.prompt}
        </Text>
      </Column>
    </Sheet>
  );
}
