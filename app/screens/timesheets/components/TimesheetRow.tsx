import type { ReactElement } from 'react';

import type { AttendanceTotals, Timesheet } from '../../../api/generated';
import { Avatar, ListRow, Text } from '../../../components';
import { formatCount, formatDuration, joinDetails } from '../../../utils/format';

function describeDays({ presentDays, leaveDays, absentDays }: AttendanceTotals): string {
  return joinDetails(
    `${presentDays}\u00a0present`,
    leaveDays > 0 && `${leaveDays}\u00a0leave`,
    absentDays > 0 && `${absentDays}\u00a0absent`,
  );
}

interface TimesheetRowProps {
  timesheet: Timesheet;
  onPress: () => void;
}

export function TimesheetRow({ timesheet, onPress }: TimesheetRowProps): ReactElement {
  const { userName, userActive, totals, pendingDays } = timesheet;
  const warning = joinDetails(
    pendingDays > 0 && `${formatCount(pendingDays, 'day')} to decide`,
    totals.autoOutDays > 0 && formatCount(totals.autoOutDays, 'auto out'),
  );
  return (
    <ListRow
      leading={<Avatar name={userName} tone={userActive ? undefined : 'neutral'} />}
      title={userName}
      subtitle={joinDetails(!userActive && 'Has left', describeDays(totals))}
      trailing={<Text variant="bodyStrong">{formatDuration(totals.workedMinutes)}</Text>}
      onPress={onPress}
    >
      {warning !== '' && (
        <Text variant="captionStrong" color="warning">
          {warning}
        </Text>
      )}
    </ListRow>
  );
}
