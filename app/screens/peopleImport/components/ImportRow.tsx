import type { ReactElement } from 'react';

import type { UserImportRow } from '../../../api/generated';
import { Avatar, IconCircle, ListRow, Text } from '../../../components';
import { formatCount, joinDetails } from '../../../utils/format';
import { formatRoles } from '../../../utils/roles';

export function ImportRow({ row }: { row: UserImportRow }): ReactElement {
  const isFaulty = row.status === 'faulty';
  return (
    <ListRow
      title={row.fullName || 'No name'}
      subtitle={row.email}
      value={`Line ${row.line}`}
      leading={
        isFaulty ? <IconCircle icon="alert" tone="danger" /> : <Avatar name={row.fullName} />
      }
    >
      <Text variant="caption" color={isFaulty ? 'danger' : 'textSecondary'}>
        {describeRow(row)}
      </Text>
    </ListRow>
  );
}

function describeRow(row: UserImportRow): string | undefined {
  if (row.status === 'faulty') return row.userMessage;
  if (row.status === 'unchanged') return 'Already added, so nothing changes';
  const { roles = [], siteNames = [], balances = [], reportingHeadName } = row;
  return joinDetails(
    formatRoles(roles),
    siteNames.join(', '),
    reportingHeadName && `Reports to ${reportingHeadName}`,
    ...balances.map(({ leaveTypeName, days }) => `${leaveTypeName} ${formatCount(days, 'day')}`),
  );
}
