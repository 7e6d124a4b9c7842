import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import {
  listLeaveBalancesOptions,
  listLeaveRequestsInfiniteOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import {
  Button,
  CardSkeleton,
  EmptyState,
  PagedList,
  QueryFallback,
  Screen,
} from '../../components';
import type { ScreenProps } from '../../hooks/navigation';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useMemberId } from '../../hooks/useMemberId';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { BalanceCard } from './components/BalanceCard';
import { NoLeaveTypesState } from './components/NoLeaveTypesState';
import { RequestRow } from './components/RequestRow';
import { useLeaveYears } from './hooks/useLeaveYears';

export function LeaveScreen({ route, navigation }: ScreenProps<'Leave'>): ReactElement {
  const { isAdmin } = useCurrentUser();
  const userId = useMemberId(route.params?.userId);
  const { currentYear } = useLeaveYears();
  const [year, setYear] = useState(currentYear);
  const requestsQuery = usePagedQuery(listLeaveRequestsInfiniteOptions({ query: { userId } }));
  const balancesQuery = useQuery({
    ...listLeaveBalancesOptions({ query: { userId, year } }),
    placeholderData: keepPreviousData,
  });
  const balances = balancesQuery.data;

  if (balances === undefined) {
    const refetch = (): Promise<unknown> =>
      Promise.all([balancesQuery.refetch(), requestsQuery.refetch()]);
    return (
      <Screen title="Leave">
        <QueryFallback
          query={{ ...balancesQuery, refetch }}
          skeleton={<CardSkeleton cardCount={2} />}
        />
      </Screen>
    );
  }

  const hasLeaveTypes = balances.items.length > 0;
  const person = userId && { id: userId, fullName: balances.userName };
  const mainAction = person ? (
    isAdmin && (
      <Button
        label="Adjust balance"
        onPress={() => navigation.navigate('LeaveAdjustmentForm', { person, year })}
      />
    )
  ) : (
    <Button label="Apply for leave" onPress={() => navigation.navigate('LeaveForm')} />
  );

  function getSectionTitle({ startDate }: { startDate: string }): string {
    const startYear = Number(startDate.slice(0, 4));
    return startYear === currentYear ? 'Requests' : `Requests for ${startYear}`;
  }

  return (
    <Screen
      title={userId ? balances.userName : 'Leave'}
      scrollable={false}
      footer={hasLeaveTypes && mainAction}
    >
      <PagedList
        query={requestsQuery}
        getKey={(request) => request.id}
        getSectionTitle={getSectionTitle}
        renderItem={(request) => <RequestRow request={request} />}
        onRefresh={balancesQuery.refetch}
        header={
          (hasLeaveTypes || year !== currentYear) && (
            <BalanceCard balances={balances} userId={userId} onChangeYear={setYear} />
          )
        }
        empty={
          hasLeaveTypes ? (
            <EmptyState icon="sunny-outline" message="Leave requests will appear here." />
          ) : (
            <NoLeaveTypesState />
          )
        }
      />
    </Screen>
  );
}
