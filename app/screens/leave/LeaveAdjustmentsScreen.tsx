import type { ReactElement } from 'react';

import type { LeaveAdjustment } from '../../api/generated';
import { listLeaveAdjustmentsInfiniteOptions } from '../../api/generated/@tanstack/react-query.gen';
import {
  EmptyState,
  IconCircle,
  ListRow,
  PagedList,
  Screen,
  StatusPill,
  Text,
} from '../../components';
import type { ScreenProps } from '../../hooks/navigation';
import { useFormatter } from '../../hooks/useFormatter';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { formatCount, joinDetails } from '../../utils/format';
import { getLeaveTypeAppearance } from './leaveTypeAppearance';

export function LeaveAdjustmentsScreen({ route }: ScreenProps<'LeaveAdjustments'>): ReactElement {
  const query = usePagedQuery(
    listLeaveAdjustmentsInfiniteOptions({ query: { userId: route.params?.userId } }),
  );
  return (
    <Screen title="Adjustments" scrollable={false}>
      <PagedList
        query={query}
        getKey={(adjustment) => adjustment.id}
        renderItem={(adjustment) => <AdjustmentRow adjustment={adjustment} />}
        empty={
          <EmptyState
            icon="swap-vertical-outline"
            message="Days that an admin adds to a balance or removes from it appear here, with the reason."
          />
        }
      />
    </Screen>
  );
}

function AdjustmentRow({ adjustment }: { adjustment: LeaveAdjustment }): ReactElement {
  const { formatRelativeDate, getDate } = useFormatter();
  const { typeName, year, days, reason, createdByName, createdAt } = adjustment;
  const isAddition = days > 0;
  return (
    <ListRow
      leading={<IconCircle {...getLeaveTypeAppearance(typeName)} />}
      title={`${typeName} · ${year}`}
      subtitle={joinDetails(createdByName, formatRelativeDate(getDate(createdAt)))}
      trailing={
        <StatusPill
          tone={isAddition ? 'success' : 'danger'}
          label={`${isAddition ? '+' : '−'}${formatCount(Math.abs(days), 'day')}`}
        />
      }
    >
      <Text variant="caption">{reason}</Text>
    </ListRow>
  );
}
