import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Column, ProgressBar, QrCode, Text } from '../../../components';
import { CODE_PERIOD_SECONDS, groupDigits } from '../../../utils/cardCode';
import { useCardCode, type CardKey } from '../hooks/useCardCode';

export const QR_CODE_SIZE = 224;

export function RotatingCode({ cardKey }: { cardKey: CardKey }): ReactElement {
  const { totpCode, payload, remainingSeconds } = useCardCode(cardKey);
  return (
    <Card>
      <Column align="center" gap="sm">
        <QrCode label="QR code of your card" value={payload} size={QR_CODE_SIZE} />
        <Text variant="code">{groupDigits(totpCode)}</Text>
        <View style={styles.progress}>
          <ProgressBar
            label="Time until the next code"
            progress={remainingSeconds / CODE_PERIOD_SECONDS}
          />
        </View>
      </Column>
      <Column gap="xxs">
        <Text variant="bodyStrong" align="center">
          Show this code to the guard
        </Text>
        <Text variant="caption" color="textSecondary" align="center" style={styles.countdown}>
          New code in {remainingSeconds} s · works offline
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  progress: { width: 200 },
  countdown: { fontVariant: ['tabular-nums'] },
});
