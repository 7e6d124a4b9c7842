import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Column, GateSheet, Icon, Text, Touchable } from '../../../components';
import { useAppNavigation } from '../../../hooks/navigation';
import { useGateChoice } from '../../../hooks/useGuardGate';
import { usePunchStatus } from '../../../hooks/usePunchStatus';
import { createThemedStyles, radii, sizes, spacing } from '../../../theme';
import { joinDetails } from '../../../utils/format';

/** The guard's main action, above the gate at which they are working. */
export function ScanCard(): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  // The punch status lists the same gates as `GET /sites`, and is already loaded.
  const { gate } = useGateChoice(usePunchStatus().sites);
  const [isGateSheetVisible, setIsGateSheetVisible] = useState(false);
  const gateLabel = gate ? joinDetails(gate.name, gate.siteName) : 'No gate chosen';

  return (
    <View style={styles.card}>
      <Touchable
        aria-label="Scan card or pass"
        onPress={() => navigation.navigate('Scanner')}
        style={styles.scanButton}
      >
        <Icon name="scan-outline" size={44} color="onPrimary" />
        <Column fill gap="none">
          <Text variant="title" color="onPrimary">
            Scan card or pass
          </Text>
          <Text color="onPrimarySecondary">QR, NFC or typed code</Text>
        </Column>
      </Touchable>
      <Touchable
        aria-label={`Change gate, ${gateLabel}`}
        onPress={() => setIsGateSheetVisible(true)}
        style={styles.gateButton}
      >
        <Icon name="location-outline" size={16} color="onPrimarySecondary" />
        <Text variant="caption" color="onPrimary" style={styles.gateName}>
          {gateLabel}
        </Text>
        <Text variant="captionStrong" color="onPrimary">
          {gate ? 'Change' : 'Choose'}
        </Text>
      </Touchable>
      {isGateSheetVisible && <GateSheet visible onClose={() => setIsGateSheetVisible(false)} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { borderRadius: radii.card, backgroundColor: colors.primaryStrong, overflow: 'hidden' },
  scanButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  gateButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.primaryDeep,
  },
  gateName: { flex: 1 },
}));
