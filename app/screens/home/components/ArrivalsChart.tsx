import type { ReactElement } from 'react';

import { Column, Text } from '../../../components';
import { useFormatter } from '../../../hooks/useFormatter';
import { BarChart } from './BarChart';

const DEFAULT_START_HOUR = 6;
const WINDOW_HOUR_COUNT = 12;
const AXIS_LABEL_COUNT = 4;

/** Shows 12 hours from 06:00 or an earlier first arrival, or the whole day if that misses one. */
export function ArrivalsChart({ arrivalsByHour }: { arrivalsByHour: number[] }): ReactElement {
  const { formatWallTime } = useFormatter();
  const hours = arrivalsByHour.map((count, hour) => ({
    count,
    hour,
    label: formatWallTime(`${String(hour).padStart(2, '0')}:00`).replace(/:00(?=\s)/, ''),
  }));
  const busyHours = hours.filter(({ count }) => count > 0);
  const startHour = Math.min(DEFAULT_START_HOUR, ...busyHours.map(({ hour }) => hour));
  const endHour = startHour + WINDOW_HOUR_COUNT;
  const hasLateArrivals = busyHours.some(({ hour }) => hour >= endHour);
  const shownHours = hasLateArrivals ? hours : hours.slice(startHour, endHour);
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
