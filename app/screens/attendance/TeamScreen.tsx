import { keepPreviousData } from '@tanstack/react-query';
import { useCallback, useState, type ReactElement } from 'react';

import type { TeamFilter, TeamMember } from '../../api/generated';
import { listTeamAttendanceInfiniteOptions } from '../../api/generated/@tanstack/react-query.gen';
import {
  Avatar,
  Button,
  DateButton,
  EmptyState,
  FilterChips,
  ListRow,
  NoMatchesState,
  PagedList,
  Screen,
  SearchField,
  SiteFilterHeader,
  StatusPill,
} from '../../components';
import type { ScreenProps } from '../../hooks/navigation';
import { useFormatter } from '../../hooks/useFormatter';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { formatDuration, joinDetails } from '../../utils/format';
import { formatDayTimes } from './daySummary';
import { getMemberAppearance, listTeamFilters } from './teamStatus';

export function TeamScreen({ route: { params }, navigation }: ScreenProps<'Team'>): ReactElement {
  const formatter = useFormatter();
  const today = formatter.getToday();
  const [date, setDate] = useState(params?.date ?? today);
  const [siteId, setSiteId] = useState(params?.siteId);
  const [search, setSearch] = useState('');
  const [chosenFilter, setChosenFilter] = useState<TeamFilter | 'all'>(params?.status ?? 'all');
  const filters = listTeamFilters(date === today);
  const filter = filters.some(({ value }) => value === chosenFilter) ? chosenFilter : 'all';
  const status = filter === 'all' ? undefined : filter;
  const query = usePagedQuery({
    ...listTeamAttendanceInfiniteOptions({
      query: { date, siteId, status, search: search || undefined },
    }),
    placeholderData: keepPreviousData,
  });
  const counts = query.data?.pages[0]?.counts;

  const renderMember = useCallback(
    (member: TeamMember): ReactElement => {
      const subtitle = member.openSince
        ? joinDetails(`Since ${formatter.formatTime(member.openSince)}`, member.siteName)
        : joinDetails(
            formatDayTimes(member, formatter) ??
              (member.source === 'supervisor' && 'Marked present'),
            member.workedMinutes > 0 && formatDuration(member.workedMinutes),
          );
      return (
        <ListRow
          leading={<Avatar name={member.userName} />}
          title={member.userName}
          subtitle={subtitle}
          subtitleLineCount={1}
          trailing={<StatusPill {...getMemberAppearance(member)} />}
          onPress={() =>
            navigation.navigate('AttendanceDay', { date: member.workDate, userId: member.userId })
          }
        />
      );
    },
    [formatter, navigation],
  );

  function renderEmptyState(): ReactElement {
    if (search) return <NoMatchesState search={search} />;
    if (status || siteId)
      return (
        <EmptyState
          icon="funnel-outline"
          title="Nobody here"
          message="Nobody matches this filter on this date."
        />
      );
    return (
      <EmptyState
        icon="people-outline"
        message="People who report to you will appear here. An admin sets that under People."
      />
    );
  }

  return (
    <Screen
      title="Team"
      scrollable={false}
      headerRight={<DateButton value={date} onChange={setDate} />}
      headerBottom={
        <>
          <SearchField placeholder="Search by name" onSearch={setSearch} />
          <FilterChips
            label="Status"
            options={filters.map((option) => ({ ...option, count: counts?.[option.value] }))}
            value={filter}
            onChange={setChosenFilter}
          />
        </>
      }
      footer={
        <Button
          label="Mark attendance"
          onPress={() => navigation.navigate('MarkAttendance', { date })}
        />
      }
    >
      <PagedList
        query={query}
        getKey={(member) => member.userId}
        renderItem={renderMember}
        header={<SiteFilterHeader siteId={siteId} onChange={setSiteId} />}
        empty={renderEmptyState()}
      />
    </Screen>
  );
}
