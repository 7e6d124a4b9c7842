import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { CardSkeleton, EmptyState, NfcReadSheet, Screen, StatusPill } from '../../components';
import { useAppNavigation } from '../../hooks/navigation';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { usePunchStatus, type OwnPunchStatus } from '../../hooks/usePunchStatus';
import { createThemedStyles, radii, shadows, spacing } from '../../theme';
import { GateCodeScanner } from './components/GateCodeScanner';
import { PunchMap } from './components/PunchMap';
import { PunchPanel } from './components/PunchPanel';
import { usePunchAttempt } from './hooks/usePunchAttempt';
import { usePunchLocation } from './hooks/usePunchLocation';
import { usePunchMethod } from './hooks/usePunchMethod';
import { createQrProof } from './utils/gateProof';

export function PunchScreen(): ReactElement {
  const status = usePunchStatus();
  const { query, sites } = status;

  // After a failed load the user can still punch: the phone needs no site to queue one.
  if (!query.data && query.errorUpdateCount === 0) {
    return (
      <Screen large title="Punch">
        <CardSkeleton height={220} cardCount={2} />
      </Screen>
    );
  }
  if (query.data && sites.every(({ gates }) => gates.length === 0)) {
    return (
      <Screen large title="Punch" onRefresh={query.refetch}>
        <NoGateToPunchState />
      </Screen>
    );
  }
  return <GatePunchScreen status={status} />;
}

function GatePunchScreen({ status }: { status: OwnPunchStatus }): ReactElement {
  const styles = useStyles();
  const location = usePunchLocation();
  const methodChoice = usePunchMethod(status.sites, location.status);
  const attempt = usePunchAttempt(methodChoice.method, status, location);

  return (
    <Screen
      large
      title="Punch"
      scrollable={false}
      headerRight={
        status.isPunchedIn ? (
          <StatusPill showsDot label="Punched in" tone="success" />
        ) : (
          status.isKnown && <StatusPill label="Not punched in" />
        )
      }
    >
      {attempt.step.name === 'scanningCode' ? (
        <GateCodeScanner onScan={(code) => void attempt.submitProof(createQrProof(code))} />
      ) : (
        <PunchMap status={status} location={location} />
      )}
      <View style={styles.panel}>
        <ScrollView bounces={false} contentContainerStyle={styles.panelContent}>
          <PunchPanel
            attempt={attempt}
            status={status}
            location={location}
            methodChoice={methodChoice}
          />
        </ScrollView>
      </View>
      <NfcReadSheet title="Ready to scan" read={attempt.nfcRead} />
    </Screen>
  );
}

function NoGateToPunchState(): ReactElement {
  const navigation = useAppNavigation();
  const { isAdmin } = useCurrentUser();

  return (
    <EmptyState
      icon="business-outline"
      title="No gates yet"
      message={
        isAdmin
          ? 'Add a site and a gate, and everyone can punch there.'
          : 'You can punch as soon as your admin adds a gate.'
      }
      action={
        isAdmin
          ? { label: 'Set up a gate', onPress: () => navigation.navigate('Sites') }
          : undefined
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  panelContent: { gap: spacing.md, padding: spacing.lg },
}));
