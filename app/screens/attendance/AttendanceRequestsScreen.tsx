import type { ReactElement } from 'react';

import { listAttendanceRequestsInfiniteOptions } from '../../api/generated/@tanstack/react-query.gen';
import { CardSkeleton, EmptyState, PagedList, Screen } from '../../components';
import type { ScreenProps } from '../../hooks/navigation';
import { useMemberId } from '../../hooks/useMemberId';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { RequestCard } from './components/RequestCard';

export function AttendanceRequestsScreen({
  route,
  navigation,
}: ScreenProps<'AttendanceRequests'>): ReactElement {
  const userId = useMemberId(route.params?.userId);
  const query = usePagedQuery(listAttendanceRequestsInfiniteOptions({ query: { userId } }));
  return (
    <Screen title="Attendance requests" scrollable={false}>
      <PagedList
        query={query}
        layout="cards"
        skeleton={<CardSkeleton height={56} cardCount={3} />}
        getKey={(request) => request.id}
        renderItem={(request) => (
          <RequestCard
            request={request}
            onPress={() => navigation.navigate('AttendanceDay', { date: request.date, userId })}
          />
        )}
        empty={
          <EmptyState
            icon="create-outline"
            message="Corrections and their outcomes will appear here. A missed punch takes one request to fix."
            action={{
              label: userId ? 'Correct a day' : 'Request correction',
              onPress: () => navigation.navigate('CorrectionForm', { userId }),
            }}
          />
        }
      />
    </Screen>
  );
}
