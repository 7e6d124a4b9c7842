import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { Timesheet } from '../../../api/generated';
import {
  getTimesheetSummaryOptions,
  listTimesheetsInfiniteOptions,
} from '../../../api/generated/@tanstack/react-query.gen';
import { EmptyState, ErrorBanner, NoMatchesState, PagedList } from '../../../components';
import { useAppNavigation } from '../../../hooks/navigation';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import type { Period } from '../period';
import { PeriodSummary } from './PeriodSummary';
import { TimesheetRow } from './TimesheetRow';

interface TimesheetListProps {
  period: Period;
  search: string;
  onChangePeriod: () => void;
}

export function TimesheetList({
  period,
  search,
  onChangePeriod,
}: TimesheetListProps): ReactElement {
  const navigation = useAppNavigation();
  // Timesheets are too costly to refetch on every punch, so they refetch when the screen is shown.
  const refetchOnFocus = { enabled: useIsFocused(), staleTime: 0 };
  const summaryQuery = useQuery({
    ...getTimesheetSummaryOptions({ query: period }),
    ...refetchOnFocus,
  });
  const listQuery = usePagedQuery({
    ...listTimesheetsInfiniteOptions({ query: { ...period, search } }),
    ...refetchOnFocus,
    placeholderData: keepPreviousData,
  });

  const refetchBoth: typeof listQuery.refetch = () => {
    void summaryQuery.refetch();
    return listQuery.refetch();
  };

  return (
    <PagedList
      query={{ ...listQuery, refetch: refetchBoth }}
      getKey={(timesheet: Timesheet) => timesheet.userId}
      header={
        <>
          <PeriodSummary
            period={period}
            summary={summaryQuery.data}
            showsTotals={summaryQuery.data ? summaryQuery.data.userCount > 0 : !listQuery.isError}
            onChangePeriod={onChangePeriod}
          />
          {listQuery.isSuccess && (
            <ErrorBanner error={summaryQuery.error} onRetry={() => void summaryQuery.refetch()} />
          )}
        </>
      }
      renderItem={(timesheet) => (
        <TimesheetRow
          timesheet={timesheet}
          onPress={() =>
            navigation.navigate('Attendance', { userId: timesheet.userId, date: period.from })
          }
        />
      )}
      empty={
        search ? (
          <NoMatchesState search={search} />
        ) : (
          <EmptyState
            icon="people-outline"
            message="People who report to you will appear here, with their hours."
          />
        )
      }
    />
  );
}
