import { millisecondsToMinutes } from 'date-fns';
import type { ReactElement } from 'react';

import {
  Button,
  Card,
  CardSkeleton,
  Column,
  IconCircle,
  Row,
  StatusPill,
  Text,
} from '../../../components';
import { useAppNavigation } from '../../../hooks/navigation';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useFormatter } from '../../../hooks/useFormatter';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { useNow } from '../../../hooks/useNow';
import { usePunchStatus, type OwnPunchStatus } from '../../../hooks/usePunchStatus';
import { getPunchAgeMs, type LastPunch } from '../../../offline/punchState';
import { createThemedStyles, spacing, ThemeProvider } from '../../../theme';
import { accessMethodLabels } from '../../../utils/attendanceLabels';
import { directionIcons } from '../../../utils/directionIcons';
import { formatDuration, joinDetails, type Formatter } from '../../../utils/format';

const CLOCK_INTERVAL_MS = 10_000;

/** The main card of an employee's Home. */
export function PunchStatusCard(): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const status = usePunchStatus();
  const { isPunchedIn, lastPunch, query } = status;
  if (query.isPending) return <CardSkeleton height={136} />;

  const openPunch = isPunchedIn ? lastPunch : undefined;
  const workedMinutes = getMinutesWorkedToday(status, formatter);

  return (
    <Card style={styles.heroCard}>
      <Row justify="space-between">
        {/* The card is the same blue in both schemes, and only the light tints contrast with it. */}
        <ThemeProvider scheme="light">
          <StatusPill
            showsDot
            label={getStatusLabel(status)}
            tone={isPunchedIn ? 'success' : 'info'}
          />
        </ThemeProvider>
        <Text variant="caption" color="onPrimary" numberOfLines={1} style={styles.siteName}>
          {openPunch?.siteName}
        </Text>
      </Row>
      <Column gap="xxs">
        <Text variant={openPunch ? 'display' : 'title'} color="onPrimary">
          {openPunch ? <ElapsedTime punch={openPunch} /> : getIdleHeadline(workedMinutes)}
        </Text>
        <Text color="onPrimarySecondary">
          {joinDetails(
            describeLastPunch(status, formatter),
            openPunch?.gateName,
            openPunch && accessMethodLabels[openPunch.method],
          )}
        </Text>
      </Column>
      <Button
        variant="inverse"
        icon={directionIcons[isPunchedIn ? 'out' : 'in']}
        label={getButtonLabel(status)}
        onPress={() => navigation.navigate('Punch')}
      />
    </Card>
  );
}

/** The same status in one row, for approvers and guards. */
export function CompactPunchStatusCard(): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const status = usePunchStatus();
  const { isPunchedIn, lastPunch, query } = status;
  const isNarrowWindow = useIsNarrowWindow();
  if (query.isPending) return <CardSkeleton height={8} />;

  return (
    <Card style={styles.compactCard}>
      {!isNarrowWindow && (
        <IconCircle icon="time-outline" tone={isPunchedIn ? 'success' : 'neutral'} />
      )}
      <Column fill gap="none">
        <Text variant="bodyStrong">
          {isPunchedIn && lastPunch ? (
            <>
              In for <ElapsedTime punch={lastPunch} />
            </>
          ) : (
            getStatusLabel(status)
          )}
        </Text>
        <Text variant="caption" color="textSecondary">
          {describeLastPunch(status, formatter)}
        </Text>
      </Column>
      <Button
        compact
        variant={isPunchedIn ? 'secondary' : 'primary'}
        label={getButtonLabel(status)}
        onPress={() => navigation.navigate('Punch')}
      />
    </Card>
  );
}

/** Holds the ticking state, so that a tick renders nothing else on Home. */
function ElapsedTime({ punch }: { punch: LastPunch }): string {
  const { serverClockOffsetMs } = useCurrentUser();
  const ageMs = getPunchAgeMs(punch, useNow(CLOCK_INTERVAL_MS), serverClockOffsetMs);
  return formatDuration(millisecondsToMinutes(ageMs));
}

function getStatusLabel({ isPunchedIn, isKnown }: OwnPunchStatus): string {
  if (!isKnown) return 'Status unknown';
  return isPunchedIn ? 'Punched in' : 'Not punched in';
}

function getButtonLabel({ nextDirection }: OwnPunchStatus): string {
  return nextDirection ? `Punch ${nextDirection}` : 'Punch';
}

function getIdleHeadline(workedMinutes: number): string {
  return workedMinutes > 0 ? `${formatDuration(workedMinutes)} worked today` : 'Ready when you are';
}

/** Zero when the cached total is an earlier day's, or lacks punches that are still waiting. */
function getMinutesWorkedToday(
  { lastPunch, query }: OwnPunchStatus,
  { getDate, getToday }: Formatter,
): number {
  const isCurrent = lastPunch?.origin === 'server' && getDate(query.dataUpdatedAt) === getToday();
  return isCurrent ? (query.data?.state.todayWorkedMinutes ?? 0) : 0;
}

function describeLastPunch(
  { lastPunch, isPunchedIn }: OwnPunchStatus,
  formatter: Formatter,
): string {
  if (!lastPunch) return 'Punch at any gate';

  const date = formatter.getDate(lastPunch.at);
  const isToday = date === formatter.getToday();
  const timeText = formatter.formatTime(lastPunch.at);
  const dateText = formatter.formatRelativeDate(date).replace('Yesterday', 'yesterday');
  if (isPunchedIn) return isToday ? `Since ${timeText}` : `Since ${timeText} ${dateText}`;

  const prefix = lastPunch.origin === 'auto' ? 'Punched out automatically,' : 'Out since';
  return `${prefix} ${isToday ? timeText : dateText}`;
}

const useStyles = createThemedStyles(({ colors }) => ({
  heroCard: { backgroundColor: colors.primaryStrong },
  siteName: { flexShrink: 1 },
  compactCard: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.md },
}));
