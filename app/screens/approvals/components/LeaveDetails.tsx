import type { ReactElement } from 'react';

import type { LeaveApproval, LeaveYearCost, TeammateLeave } from '../../../api/generated';
import { Banner, Text } from '../../../components';
import { useFormatter } from '../../../hooks/useFormatter';
import { formatCount, joinDetails } from '../../../utils/format';
import { formatLeaveDates } from '../../../utils/leaveLabels';
import { DetailPanel, DetailValue } from './DetailPanel';

export function LeaveDetails({ leave }: { leave: LeaveApproval }): ReactElement {
  const { request, costs, teammatesAway } = leave;
  const today = useFormatter().getToday();
  const year = request.startDate.slice(0, 4);
  // A range across New Year already names its years.
  const showsYear = !today.startsWith(year) && request.endDate.startsWith(year);
  return (
    <>
      <DetailPanel>
        <DetailValue
          label="Dates"
          value={joinDetails(formatLeaveDates(request), showsYear && year)}
        />
        {costs.length > 0 && <DetailValue label="Balance after" value={formatBalances(costs)} />}
      </DetailPanel>
      {request.reason ? <Text>{request.reason}</Text> : null}
      {request.status === 'pending' && <TeamAvailability teammatesAway={teammatesAway} />}
    </>
  );
}

function TeamAvailability({ teammatesAway }: { teammatesAway: TeammateLeave[] }): ReactElement {
  if (teammatesAway.length === 0) {
    return (
      <Text variant="caption" color="textSecondary">
        No one else on the team is away then.
      </Text>
    );
  }
  const lines = teammatesAway.map((leave) =>
    joinDetails(leave.userName, formatLeaveDates(leave), leave.status === 'pending' && 'pending'),
  );
  return (
    <Banner
      tone="warning"
      icon="people-outline"
      title="Also away then"
      message={lines.join('\n')}
    />
  );
}

/** Names the years only when the request spans more than one. */
function formatBalances(costs: LeaveYearCost[]): string {
  return costs
    .map(({ year, remainingDays }) =>
      joinDetails(formatCount(remainingDays, 'day'), costs.length > 1 && String(year)),
    )
    .join('\n');
}
