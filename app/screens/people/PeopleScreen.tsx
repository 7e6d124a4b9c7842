import { keepPreviousData } from '@tanstack/react-query';
import { useCallback, useState, type ReactElement } from 'react';

import type { ListUsersData, User } from '../../api/generated';
import { listUsersInfiniteOptions } from '../../api/generated/@tanstack/react-query.gen';
import {
  Avatar,
  Button,
  EmptyState,
  FilterChips,
  ListRow,
  NoMatchesState,
  PagedList,
  Screen,
  SearchField,
  StatusPill,
} from '../../components';
import type { ScreenProps } from '../../hooks/navigation';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { joinDetails } from '../../utils/format';
import { formatRoles } from '../../utils/roles';
import { userStatusAppearances } from './userStatus';

const filters: { value: string; label: string; query: ListUsersData['query'] }[] = [
  { value: 'all', label: 'Everyone', query: {} },
  { value: 'invited', label: 'Invited', query: { status: 'invited' } },
  { value: 'supervisor', label: 'Supervisors', query: { roles: ['supervisor'] } },
  { value: 'guard', label: 'Guards', query: { roles: ['guard'] } },
  { value: 'admin', label: 'Admins', query: { roles: ['admin'] } },
  { value: 'deactivated', label: 'Deactivated', query: { status: 'deactivated' } },
];

export function PeopleScreen({ navigation }: ScreenProps<'People'>): ReactElement {
  const [search, setSearch] = useState('');
  const [filterValue, setFilterValue] = useState('all');
  const filter = filters.find(({ value }) => value === filterValue);
  const query = usePagedQuery({
    ...listUsersInfiniteOptions({ query: { ...filter?.query, search: search || undefined } }),
    placeholderData: keepPreviousData,
  });

  const renderPerson = useCallback(
    (person: User): ReactElement => (
      <ListRow
        leading={<Avatar name={person.fullName} tone={person.active ? undefined : 'neutral'} />}
        title={person.fullName}
        subtitle={joinDetails(formatRoles(person.roles), person.email)}
        subtitleLineCount={1}
        trailing={
          person.status !== 'active' && <StatusPill {...userStatusAppearances[person.status]} />
        }
        onPress={() => navigation.navigate('Person', { userId: person.id })}
      />
    ),
    [navigation],
  );

  return (
    <Screen
      title="People"
      scrollable={false}
      headerRight={
        <Button
          compact
          icon="add"
          label="Invite"
          onPress={() => navigation.navigate('PersonForm')}
        />
      }
      headerBottom={
        <>
          <SearchField placeholder="Search by name or email" onSearch={setSearch} />
          <FilterChips
            label="Show"
            options={filters}
            value={filterValue}
            onChange={setFilterValue}
          />
        </>
      }
    >
      <PagedList
        query={query}
        getKey={(person) => person.id}
        renderItem={renderPerson}
        empty={
          search ? (
            <NoMatchesState search={search} />
          ) : (
            <EmptyState
              icon="people-outline"
              message="Nobody is in this group. Invite someone, or open a person to change their roles."
            />
          )
        }
      />
    </Screen>
  );
}
