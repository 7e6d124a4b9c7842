import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, Icon, Screen, Text, type IconName } from '../../../components';
import { useServices } from '../../../context/ServicesContext';
import type { HapticFeedback } from '../../../services';
import { radii, spacing, useTheme, type ColorName } from '../../../theme';

const BADGE_SIZE = 80;
const BODY_OVERLAP = 40;

/** `undecided` is neither a grant nor a denial: the guard has to retry or answer a question. */
type Outcome = 'pending' | 'granted' | 'staleGrant' | 'denied' | 'undecided';

interface Appearance {
  color: ColorName;
  icon?: IconName;
  feedback?: HapticFeedback;
}

const appearances: Record<Outcome, Appearance> = {
  pending: { color: 'primaryDeep' },
  granted: { color: 'successSolid', icon: 'checkmark', feedback: 'success' },
  staleGrant: { color: 'primaryDeep', icon: 'time-outline' },
  denied: { color: 'dangerSolid', icon: 'close', feedback: 'error' },
  undecided: { color: 'warningSolid', icon: 'help', feedback: 'warning' },
};

export interface VerdictLayoutProps {
  outcome: Outcome;
  title: string;
  message: string;
  /** Replaces the outcome's icon. */
  icon?: IconName;
  /** Cards, the first of which overlaps the colored header. */
  children?: ReactNode;
  /** Buttons above "Scan next". */
  actions?: ReactNode;
  onScanNext: () => void;
}

/** The full-screen result of a scan, which is also played as haptics and announced. */
export function VerdictLayout({
  outcome,
  title,
  message,
  icon = appearances[outcome].icon,
  children,
  actions,
  onScanNext,
}: VerdictLayoutProps): ReactElement {
  const { haptics } = useServices();
  const { colors } = useTheme();
  const topInset = useSafeAreaInsets().top;
  const { color, feedback } = appearances[outcome];
  const backgroundColor = colors[color];

  useEffect(() => {
    if (feedback) haptics.playFeedback(feedback);
    AccessibilityInfo.announceForAccessibility(`${title}. ${message}`);
  }, [haptics, feedback, title, message]);

  return (
    <View style={styles.fill}>
      <StatusBar style="light" />
      <Screen
        scrollable={false}
        footer={
          <>
            {actions}
            <Button
              label="Scan next"
              icon="scan-outline"
              variant={actions ? 'secondary' : 'primary'}
              disabled={outcome === 'pending'}
              onPress={onScanNext}
            />
          </>
        }
      >
        <ScrollView bounces={false} contentContainerStyle={styles.grow}>
          <View style={[styles.header, !children && styles.grow, { backgroundColor }]}>
            <View style={[styles.badge, { backgroundColor: colors.onPrimary }]}>
              {icon ? (
                <Icon name={icon} size={52} color={color} />
              ) : (
                <ActivityIndicator aria-label={title} size="large" color={backgroundColor} />
              )}
            </View>
            <Text role="heading" variant="display" color="onPrimary" style={styles.title}>
              {title}
            </Text>
            <Text color="onPrimary" style={styles.message}>
              {message}
            </Text>
          </View>
          {children ? <View style={styles.body}>{children}</View> : null}
        </ScrollView>
      </Screen>
      <View style={[styles.statusBarBackground, { height: topInset, backgroundColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  statusBarBackground: { position: 'absolute', top: 0, left: 0, right: 0 },
  header: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingTop: BODY_OVERLAP,
    paddingBottom: BODY_OVERLAP + spacing.xl,
  },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.full,
  },
  title: { fontSize: 34, lineHeight: 40, textAlign: 'center' },
  message: { fontSize: 18, lineHeight: 24, textAlign: 'center' },
  body: {
    gap: spacing.md,
    marginTop: -BODY_OVERLAP,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
});
