import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { radii, spacing, useTheme } from '../theme';

const QUIET_ZONE = spacing.lg;

interface QrCodeProps {
  value: string;
  /** The accessible name. */
  label: string;
  /** Includes the light margin that scanners need. */
  size: number;
}

export const QrCode = memo(function QrCode({ value, label, size }: QrCodeProps): ReactElement {
  const { qrForeground, qrBackground } = useTheme().colors;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.frame, { backgroundColor: qrBackground }]}
    >
      <QRCode
        value={value}
        size={size - 2 * QUIET_ZONE}
        color={qrForeground}
        backgroundColor={qrBackground}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', padding: QUIET_ZONE, borderRadius: radii.control },
});
