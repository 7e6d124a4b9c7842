import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { previewLeaveRequestOptions } from '../../../api/generated/@tanstack/react-query.gen';
import type { LeavePreview, LeaveYearCost } from '../../../api/generated';
import { Banner, ErrorBanner } from '../../../components';
import { formatCount } from '../../../utils/format';
import type { LeaveSelection } from '../leaveForms';

function formatRemainder({ year, remainingDays }: LeaveYearCost): string {
  return `${formatCount(remainingDays, 'day')} left in ${year}`;
}

function formatShortfall({ year, days, remainingDays }: LeaveYearCost): string {
  const availableDays = Math.max(0, remainingDays + days);
  return `This needs ${formatCount(days, 'day')} in ${year}, and you have ${availableDays} left.`;
}

function PreviewBanner({ preview }: { preview: LeavePreview }): ReactElement {
  const { days, costs, holidays, problem } = preview;
  const shortfall = costs.find(({ remainingDays }) => remainingDays < 0);
  if (shortfall) {
    return (
      <Banner tone="warning" title={problem?.userMessage} message={formatShortfall(shortfall)} />
    );
  }
  if (problem) {
    return <Banner tone="warning" message={problem.userMessage} />;
  }
  const balanceText = `You’ll have ${costs.map(formatRemainder).join(' and ')}.`;
  const holidayNames = holidays.map(({ name }) => name).join(', ');
  return (
    <Banner
      icon="calendar-outline"
      title={`Uses ${days === 0.5 ? 'half a day' : formatCount(days, 'day')}`}
      message={holidayNames ? `${balanceText} Not counted: ${holidayNames}.` : balanceText}
    />
  );
}

/** Shows the server's count of the selected days, and the balance after them. */
export function CostPreview({ selection }: { selection: LeaveSelection }): ReactElement | null {
  const hasDates = selection.startDate !== '' && selection.endDate !== '';
  const query = useQuery({
    ...previewLeaveRequestOptions({ query: selection }),
    enabled: hasDates,
  });

  if (!hasDates) return null;
  if (query.data) return <PreviewBanner preview={query.data} />;
  if (query.error) return <ErrorBanner error={query.error} onRetry={() => void query.refetch()} />;
  return (
    <Banner
      tone="neutral"
      icon="calendar-outline"
      title="Counting days…"
      message="Only working days count."
    />
  );
}
