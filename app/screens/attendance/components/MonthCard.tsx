import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { AttendanceDayList, AttendanceStatus } from '../../../api/generated';
import { Card, Column, IconButton, Row, StatusDot, Text, Touchable } from '../../../components';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import {
  createThemedStyles,
  FIXED_BOX_FONT_SCALE,
  radii,
  sizes,
  spacing,
  tones,
  useTheme,
} from '../../../theme';
import { attendanceStatusAppearances } from '../../../utils/attendanceLabels';
import { formatCount, formatDate, formatDuration, joinDetails } from '../../../utils/format';
import { weekdayNames } from '../../../utils/workWeek';
import { addMonthsToDate, getMonthStart, listWeeks } from '../month';

interface MonthCardProps {
  monthStart: string;
  today: string;
  /** Undefined while the month loads. */
  month: AttendanceDayList | undefined;
  onChangeMonth: (monthStart: string) => void;
  onOpenDay: (date: string) => void;
}

export function MonthCard({
  monthStart,
  today,
  month,
  onChangeMonth,
  onOpenDay,
}: MonthCardProps): ReactElement {
  const styles = useStyles();
  const isNarrowWindow = useIsNarrowWindow();
  const statusByDate = new Map(month?.items.map((day) => [day.date, day.status]));
  return (
    <Card style={[styles.card, isNarrowWindow && styles.edgeToEdge]}>
      <Row gap="none">
        <IconButton
          variant="plain"
          icon="chevron-back"
          label="Previous month"
          onPress={() => onChangeMonth(addMonthsToDate(monthStart, -1))}
        />
        <Column fill gap="none">
          <Text role="heading" variant="heading" align="center">
            {formatDate(monthStart, 'month')}
          </Text>
          <Text variant="caption" color="textSecondary" align="center" style={styles.totals}>
            {month && formatTotals(month.totals)}
          </Text>
        </Column>
        <IconButton
          variant="plain"
          icon="chevron-forward"
          label="Next month"
          disabled={monthStart >= getMonthStart(today)}
          onPress={() => onChangeMonth(addMonthsToDate(monthStart, 1))}
        />
      </Row>
      <Row aria-hidden gap="none">
        {weekdayNames.map((name) => (
          <Text
            key={name}
            variant="captionStrong"
            color="textSecondary"
            align="center"
            style={styles.weekday}
          >
            {name[0]}
          </Text>
        ))}
      </Row>
      <View>
        {listWeeks(monthStart).map((week, weekIndex) => (
          <Row key={weekIndex} gap="none">
            {week.map((date, weekdayIndex) =>
              date ? (
                <DayCell
                  key={date}
                  date={date}
                  today={today}
                  status={statusByDate.get(date)}
                  onPress={() => onOpenDay(date)}
                />
              ) : (
                <View key={weekdayIndex} style={styles.cell} />
              ),
            )}
          </Row>
        ))}
      </View>
      <Row aria-hidden wrap gap="sm" justify="center">
        {Object.values(attendanceStatusAppearances).map(({ label, tone }) => (
          <Row key={label} gap="xs">
            <StatusDot tone={tone} />
            <Text variant="caption" color="textSecondary" style={styles.legend}>
              {label}
            </Text>
          </Row>
        ))}
      </Row>
    </Card>
  );
}

function formatTotals({ presentDays, workedMinutes }: AttendanceDayList['totals']): string {
  if (presentDays === 0 && workedMinutes === 0) return 'No days worked';
  return joinDetails(`${formatCount(presentDays, 'day')} present`, formatDuration(workedMinutes));
}

interface DayCellProps {
  date: string;
  today: string;
  status: AttendanceStatus | undefined;
  onPress: () => void;
}

function DayCell({ date, today, status, onPress }: DayCellProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const appearance = status && attendanceStatusAppearances[status];
  const tone = appearance && tones[appearance.tone];
  const dateText = formatDate(date, 'long');
  return (
    <Touchable
      aria-label={appearance ? `${dateText}, ${appearance.label}` : dateText}
      disabled={date > today}
      onPress={onPress}
      style={styles.cell}
    >
      <View
        style={[
          styles.day,
          tone && { backgroundColor: colors[tone.background] },
          date === today && styles.today,
        ]}
      >
        <Text
          variant={tone ? 'bodyStrong' : 'body'}
          color={tone?.foreground ?? 'textSecondary'}
          maxFontSizeMultiplier={FIXED_BOX_FONT_SCALE}
        >
          {formatDate(date, 'day')}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.sm, paddingTop: spacing.md, paddingHorizontal: spacing.sm },
  // Seven touch targets take 308 of a 320 wide window.
  edgeToEdge: { marginHorizontal: -spacing.lg, paddingHorizontal: 6, borderRadius: 0 },
  totals: { minHeight: 18 },
  weekday: { flex: 1 },
  cell: { flex: 1, height: sizes.touchTarget, padding: spacing.xxs },
  day: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.control },
  today: { borderWidth: 2, borderColor: colors.info },
  legend: { fontSize: 12 },
}));
