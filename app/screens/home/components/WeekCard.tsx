import type { ReactElement } from 'react';

import { useAppNavigation } from '../../../hooks/navigation';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { formatDate, formatDuration } from '../../../utils/format';
import type { WorkedWeek } from '../getWorkedWeek';
import { BarChart } from './BarChart';
import { ChartCard } from './ChartCard';

interface WeekCardProps {
  week: WorkedWeek;
  today: string;
}

export function WeekCard({ week: { days, totalMinutes }, today }: WeekCardProps): ReactElement {
  const navigation = useAppNavigation();
  const { standardDayMinutes } = useCurrentUser().organization;

  return (
    <ChartCard
      title="Your hours this week"
      headline={totalMinutes > 0 ? formatDuration(totalMinutes) : 'Nothing yet'}
      onPress={() => navigation.navigate('Attendance')}
    >
      <BarChart
        description={days
          .map(({ date, workedMinutes }) => `${formatDate(date)}: ${formatDuration(workedMinutes)}`)
          .join('; ')}
        bars={days.map(({ date, workedMinutes }) => ({
          value: workedMinutes,
          valueLabel: workedMinutes > 0 ? `${Number((workedMinutes / 60).toFixed(1))}h` : undefined,
          isHighlighted: date === today,
        }))}
        axisLabels={days.map(({ date }) => formatDate(date, 'weekday'))}
        minScaleValue={standardDayMinutes}
      />
    </ChartCard>
  );
}
