import type { ReactElement } from 'react';

import type { DailyPresence } from '../../../api/generated';
import { useAppNavigation } from '../../../hooks/navigation';
import { formatCount, formatDate } from '../../../utils/format';
import { BarChart } from './BarChart';
import { ChartCard } from './ChartCard';

interface TrendCardProps {
  /** Oldest first, ending today. */
  days: DailyPresence[];
  siteId: string | undefined;
}

export function TrendCard({ days, siteId }: TrendCardProps): ReactElement {
  const navigation = useAppNavigation();
  const workedDays = days.filter(({ presentCount }) => presentCount > 0);
  const totalCount = workedDays.reduce((sum, { presentCount }) => sum + presentCount, 0);
  const averageCount = Math.round(totalCount / Math.max(1, workedDays.length));

  return (
    <ChartCard
      title="Present, last 7 days"
      headline={
        totalCount > 0
          ? `${formatCount(averageCount, 'person', 'people')} on average`
          : 'Nothing yet'
      }
      onPress={() => navigation.navigate('Team', { siteId })}
    >
      <BarChart
        description={days
          .map(({ date, presentCount }) => `${formatDate(date)}: ${presentCount}`)
          .join('; ')}
        bars={days.map(({ presentCount }, index) => ({
          value: presentCount,
          valueLabel: String(presentCount),
          isHighlighted: index === days.length - 1,
        }))}
        axisLabels={days.map(({ date }) => formatDate(date, 'weekday'))}
      />
    </ChartCard>
  );
}
