import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import { Button, Column, IconCircle, Sheet, Text, type IconName } from '../../../components';
import { useServices } from '../../../context/ServicesContext';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useIsForeground } from '../../../hooks/useIsForeground';
import type { Tone } from '../../../theme';
import { useCardCode, type CardKey } from '../hooks/useCardCode';

type EmulationState = 'waiting' | 'read' | 'failed';

const appearances: Record<EmulationState, { icon: IconName; tone: Tone; message: string }> = {
  waiting: {
    icon: 'radio-outline',
    tone: 'info',
    message: 'Hold the back of your phone against the guard’s phone.',
  },
  read: { icon: 'checkmark', tone: 'info', message: 'Card read. The guard sees the result.' },
  failed: {
    icon: 'alert-circle-outline',
    tone: 'danger',
    message: 'NFC isn’t working right now. Show the QR code instead.',
  },
};

/** Presents the current code for as long as it is mounted. */
function CardEmulation({ cardKey }: { cardKey: CardKey }): ReactElement {
  const { cardEmulation, haptics } = useServices();
  const { payload } = useCardCode(cardKey);
  const [state, setState] = useState<EmulationState>('waiting');

  useEffect(() => {
    function handleRead(): void {
      haptics.playFeedback('selection');
      setState('read');
    }
    cardEmulation.startEmulation(payload, handleRead).catch(() => setState('failed'));
  }, [cardEmulation, haptics, payload]);

  useEffect(() => () => void cardEmulation.stopEmulation(), [cardEmulation]);

  const { message, ...iconProps } = appearances[state];
  useAnnouncement(message);
  return (
    <Column align="center" gap="lg">
      <IconCircle {...iconProps} size={96} />
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </Column>
  );
}

export function PresentByNfc({ cardKey }: { cardKey: CardKey }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isPresenting = isSheetOpen && isFocused && isForeground;
  const closeSheet = (): void => setIsSheetOpen(false);

  return (
    <>
      <Button label="Present by NFC" icon="radio-outline" onPress={() => setIsSheetOpen(true)} />
      <Sheet
        visible={isPresenting}
        title="Presenting your card"
        onClose={closeSheet}
        footer={<Button label="Done" variant="secondary" onPress={closeSheet} />}
      >
        {isPresenting && <CardEmulation cardKey={cardKey} />}
      </Sheet>
    </>
  );
}
