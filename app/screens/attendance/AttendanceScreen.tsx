import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import type { AttendanceDay } from '../../api/generated';
import { listAttendanceDaysOptions } from '../../api/generated/@tanstack/react-query.gen';
import {
  Button,
  DateTile,
  EmptyState,
  IconCircle,
  ListCard,
  ListRow,
  ListSkeleton,
  QueryFallback,
  Screen,
  StaleDataBanner,
  StatusPill,
  TextLink,
} from '../../components';
import type { ScreenProps } from '../../hooks/navigation';
import { useFormatter } from '../../hooks/useFormatter';
import { useMemberId } from '../../hooks/useMemberId';
import { useNow } from '../../hooks/useNow';
import { attendanceStatusAppearances } from '../../utils/attendanceLabels';
import { MonthCard } from './components/MonthCard';
import { formatDaySubtitle, formatDayTitle, WORKED_TIME_UPDATE_INTERVAL_MS } from './daySummary';
import { getMonthEnd, getMonthStart } from './month';

export function AttendanceScreen({ route, navigation }: ScreenProps<'Attendance'>): ReactElement {
  const userId = useMemberId(route.params?.userId);
  const today = useFormatter().getToday();
  const [monthStart, setMonthStart] = useState(getMonthStart(route.params?.date ?? today));
  const query = useQuery({
    ...listAttendanceDaysOptions({
      query: { userId, from: monthStart, to: getMonthEnd(monthStart) },
    }),
    // Keeps the member's name in the header while another month loads.
    placeholderData: keepPreviousData,
  });
  const month = query.isPlaceholderData ? undefined : query.data;
  const openDay = (date: string): void => navigation.navigate('AttendanceDay', { date, userId });

  return (
    <Screen
      title={(userId && query.data?.userName) ?? 'Attendance'}
      onRefresh={query.refetch}
      headerRight={
        <TextLink
          label="Requests"
          onPress={() => navigation.navigate('AttendanceRequests', { userId })}
        />
      }
      footer={
        <Button
          label={userId ? 'Correct a day' : 'Request correction'}
          onPress={() => navigation.navigate('CorrectionForm', { userId })}
        />
      }
    >
      <StaleDataBanner query={query} />
      {/* Under the empty calendar, a failure would be out of view on a small phone. */}
      {!month && query.isError && <QueryFallback query={query} />}
      <MonthCard
        monthStart={monthStart}
        today={today}
        month={month}
        onChangeMonth={setMonthStart}
        onOpenDay={openDay}
      />
      {userId && (
        <ListCard>
          <ListRow
            leading={<IconCircle icon="sunny-outline" tone="accent" size={32} />}
            title="Leave and balances"
            onPress={() => navigation.navigate('Leave', { userId })}
          />
        </ListCard>
      )}
      {month && (
        <DayList days={month.items.filter(({ date }) => date <= today)} onOpenDay={openDay} />
      )}
      {!month && !query.isError && <ListSkeleton />}
    </Screen>
  );
}

interface DayListProps {
  days: AttendanceDay[];
  onOpenDay: (date: string) => void;
}

function DayList({ days, onOpenDay }: DayListProps): ReactElement {
  const formatter = useFormatter();
  const nowMs = useNow(WORKED_TIME_UPDATE_INTERVAL_MS);
  if (days.length === 0) {
    return (
      <EmptyState
        icon="calendar-outline"
        message="Days worked in this month will appear here, with their hours."
      />
    );
  }
  return (
    <ListCard>
      {days.map((day) => (
        <ListRow
          key={day.date}
          leading={<DateTile date={day.date} />}
          title={formatDayTitle(day, formatter)}
          subtitle={formatDaySubtitle(day, nowMs)}
          trailing={<StatusPill {...attendanceStatusAppearances[day.status]} />}
          onPress={() => onOpenDay(day.date)}
        />
      ))}
    </ListCard>
  );
}
