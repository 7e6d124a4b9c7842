import type { ReactElement } from 'react';

import { Column, Text } from '../../../components';
import { useFormatter } from '../../../hooks/useFormatter';
import { BarChart } from './BarChart';

const DAY_SHIFT_START_HOUR = 6;
const DAY_SHIFT_END_HOUR = 18;
const AXIS_LABEL_COUNT = 4;

/** Shows 06:00 to 18:00, or the whole day when someone arrived outside those hours. */
export function ArrivalsChart({ arrivalsByHour }: { arrivalsByHour: number[] }): ReactElement {
  const { formatWallTime } = useFormatter();
  const hours = arrivalsByHour.map((count, hour) => ({
    count,
    isDayShift: hour >= DAY_SHIFT_START_HOUR && hour < DAY_SHIFT_END_HOUR,
    label: formatWallTime(`${String(hour).padStart(2, '0')}:00`).replace(':00 ', ' '),
  }));
  const busyHours = hours.filter(({ count }) => count > 0);
  const hasNightArrivals = busyHours.some(({ isDayShift }) => !isDayShift);
  const shownHours = hours.filter(({ isDayShift }) => isDayShift || hasNightArrivals);
  const peakCount = Math.max(...arrivalsByHour);
  const peakHour = busyHours.find(({ count }) => count === peakCount);
  const labelInterval = shownHours.length / AXIS_LABEL_COUNT;

  return (
    <Column gap="sm">
      <Text variant="caption" color="textSecondary">
        {peakHour
          ? `Arrivals by hour · most at ${peakHour.label} (${peakCount})`
          : 'No arrivals yet today'}
      </Text>
      <BarChart
        description={
          busyHours.map(({ count, label }) => `${count} at ${label}`).join(', ') || 'Empty chart'
        }
        bars={shownHours.map(({ count }) => ({ value: count, isHighlighted: count === peakCount }))}
        axisLabels={shownHours
          .filter((_, index) => index % labelInterval === 0)
          .map(({ label }) => label)}
      />
    </Column>
  );
}
