import { useState, type ReactElement } from 'react';

import type { TeamMember } from '../../api/generated';
import { listTeamAttendanceInfiniteOptions } from '../../api/generated/@tanstack/react-query.gen';
import {
  Avatar,
  Banner,
  Button,
  DateButton,
  EmptyState,
  NoMatchesState,
  OptionRow,
  PagedList,
  Screen,
  SearchField,
  SectionHeader,
  SegmentedControl,
} from '../../components';
import type { ScreenProps } from '../../hooks/navigation';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormatter } from '../../hooks/useFormatter';
import { getLoadedItems, usePagedQuery } from '../../hooks/usePagedQuery';
import { MarkSheet } from './components/MarkSheet';
import { isMarkable } from './daySummary';
import { getMemberAppearance } from './teamStatus';

/** The limit of one `createMarks` request. */
const MAX_MARK_COUNT = 200;

const scopes = [
  { value: 'missing', label: 'Missing' },
  { value: 'everyone', label: 'Everyone' },
] as const;

export function MarkAttendanceScreen({
  route,
  navigation,
}: ScreenProps<'MarkAttendance'>): ReactElement {
  const { user } = useCurrentUser();
  const today = useFormatter().getToday();
  const [date, setDate] = useState(route.params?.date ?? today);
  const [search, setSearch] = useState('');
  const [scope, setScope] = useState<'missing' | 'everyone'>('missing');
  const [selection, setSelection] = useState<TeamMember[]>([]);
  const [membersToMark, setMembersToMark] = useState<TeamMember[] | null>(null);
  const missingStatus = date === today ? 'notIn' : 'absent';
  const status = scope === 'missing' && search === '' ? missingStatus : undefined;
  const query = usePagedQuery(
    listTeamAttendanceInfiniteOptions({ query: { date, status, search: search || undefined } }),
  );

  const canMark = (member: TeamMember): boolean => member.userId !== user.id && isMarkable(member);
  const isSelected = (member: TeamMember): boolean =>
    selection.some(({ userId }) => userId === member.userId);
  const markableMembers = getLoadedItems(query.data).filter(canMark);
  const selectionAction =
    selection.length > 0
      ? { label: 'Clear', onPress: () => setSelection([]) }
      : {
          label: query.hasNextPage ? `Select first ${markableMembers.length}` : 'Select all',
          onPress: () => setSelection(markableMembers),
        };

  function deselectUsers(userIds: string[]): void {
    setSelection(selection.filter(({ userId }) => !userIds.includes(userId)));
  }

  function renderMember(member: TeamMember): ReactElement {
    return (
      <OptionRow
        role="checkbox"
        leading={<Avatar name={member.userName} />}
        label={member.userName}
        description={
          member.userId === user.id ? 'You can’t mark yourself' : getMemberAppearance(member).label
        }
        checked={isSelected(member)}
        disabled={!canMark(member) && !isSelected(member)}
        onPress={() =>
          isSelected(member) ? deselectUsers([member.userId]) : setSelection([...selection, member])
        }
      />
    );
  }

  return (
    <Screen
      title="Mark attendance"
      scrollable={false}
      headerRight={<DateButton value={date} onChange={setDate} />}
      headerBottom={
        <>
          <SearchField placeholder="Search by name" onSearch={setSearch} />
          {search === '' && (
            <SegmentedControl label="Show" options={scopes} value={scope} onChange={setScope} />
          )}
        </>
      }
      footer={
        <>
          {selection.length > MAX_MARK_COUNT && (
            <Banner tone="warning" message={`Mark at most ${MAX_MARK_COUNT} people at a time.`} />
          )}
          <Button
            label={
              selection.length > 0 ? `Mark ${selection.length} present` : 'Choose people to mark'
            }
            disabled={selection.length === 0 || selection.length > MAX_MARK_COUNT}
            onPress={() => setMembersToMark(selection)}
          />
        </>
      }
    >
      <PagedList
        query={query}
        getKey={(member) => member.userId}
        renderItem={renderMember}
        header={
          markableMembers.length > 0 && (
            <SectionHeader title="Who was here?" action={selectionAction} />
          )
        }
        empty={
          search ? (
            <NoMatchesState search={search} />
          ) : (
            <EmptyState
              icon="checkmark-done-outline"
              tone="success"
              title="Nobody to mark"
              message="Everyone expected on this date has a record. For someone else, search or choose Everyone."
            />
          )
        }
      />
      {membersToMark && (
        <MarkSheet
          members={membersToMark}
          date={date}
          onMarked={deselectUsers}
          onClose={() => setMembersToMark(null)}
          onFinish={() => {
            setMembersToMark(null);
            navigation.goBack();
          }}
        />
      )}
    </Screen>
  );
}
