import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import type { AttendanceTimeline } from '../../api/generated';
import { getAttendanceTimelineOptions } from '../../api/generated/@tanstack/react-query.gen';
import {
  Avatar,
  Button,
  CardSkeleton,
  EmptyState,
  ListCard,
  ListRow,
  QueryView,
  Row,
  Screen,
  SectionHeader,
} from '../../components';
import { useAppNavigation, type ScreenProps } from '../../hooks/navigation';
import { useFormatter } from '../../hooks/useFormatter';
import { useMemberId } from '../../hooks/useMemberId';
import { formatDate } from '../../utils/format';
import { DaySummaryCard } from './components/DaySummaryCard';
import { MarkSheet } from './components/MarkSheet';
import { RequestCard } from './components/RequestCard';
import { Timeline } from './components/Timeline';
import { getRecordedWallTimes, isMarkable } from './daySummary';

export function AttendanceDayScreen({
  route,
  navigation,
}: ScreenProps<'AttendanceDay'>): ReactElement {
  const { date } = route.params;
  const userId = useMemberId(route.params.userId);
  const query = useQuery(getAttendanceTimelineOptions({ path: { date }, query: { userId } }));
  return (
    <Screen
      title={formatDate(date, 'full')}
      onRefresh={query.refetch}
      footer={query.data && <DayActions timeline={query.data} userId={userId} />}
    >
      <QueryView query={query} skeleton={<CardSkeleton cardCount={2} />}>
        {({ userName, day, events, sites, requests }) => (
          <>
            {userId && (
              <ListCard>
                <ListRow
                  leading={<Avatar name={userName} />}
                  title={userName}
                  value="History"
                  onPress={() => navigation.navigate('Attendance', { userId }, { pop: true })}
                />
              </ListCard>
            )}
            {day && <DaySummaryCard day={day} />}
            {events.length > 0 && <Timeline events={events} sites={sites} />}
            {!day && events.length === 0 && (
              <EmptyState
                icon="calendar-clear-outline"
                title="No punches"
                message="Nothing was recorded on this day."
              />
            )}
            {requests.length > 0 && <SectionHeader title="Requests and changes" />}
            {requests.map((request) => (
              <RequestCard key={request.id} request={request} />
            ))}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function DayActions({
  timeline,
  userId,
}: {
  timeline: AttendanceTimeline;
  userId?: string;
}): ReactElement {
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const [isMarking, setIsMarking] = useState(false);
  const { date, day } = timeline;
  const canMark = userId !== undefined && (!day || isMarkable(day));

  function openCorrectionForm(): void {
    navigation.navigate('CorrectionForm', {
      date,
      userId,
      ...getRecordedWallTimes(timeline, formatter),
    });
  }

  return (
    <Row>
      <Button
        fill
        label={userId ? 'Correct day' : 'Request correction'}
        variant={canMark ? 'secondary' : 'primary'}
        onPress={openCorrectionForm}
      />
      {canMark && <Button fill label="Mark present" onPress={() => setIsMarking(true)} />}
      {isMarking && (
        <MarkSheet
          members={[timeline]}
          date={date}
          onClose={() => setIsMarking(false)}
          onFinish={() => setIsMarking(false)}
        />
      )}
    </Row>
  );
}
