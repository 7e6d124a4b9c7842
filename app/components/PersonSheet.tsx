import { keepPreviousData } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import type { DirectoryEntry, Role } from '../api/generated';
import {
  listDirectoryInfiniteOptions,
  listUsersInfiniteOptions,
} from '../api/generated/@tanstack/react-query.gen';
import { getLoadedItems, loadNextPage, usePagedQuery } from '../hooks/usePagedQuery';
import { Avatar } from './Avatar';
import { ChoiceList, ChoiceListSkeleton } from './ChoiceSheet';
import { IconCircle } from './IconCircle';
import { QueryFallback, StaleDataBanner } from './QueryView';
import { Sheet } from './Sheet';
import { NoMatchesState } from './States';

export interface PersonFilter {
  /** Offers only people with one of these roles. Requires the admin role. */
  roles?: Role[];
  excludedUserId?: string;
  /** Adds a first option with this label, which chooses null. */
  noneLabel?: string;
}

interface PersonListProps extends PersonFilter {
  selectedUserId?: string;
  onChoose: (person: DirectoryEntry | null) => void;
}

function PersonList({
  roles,
  excludedUserId,
  noneLabel,
  selectedUserId = '',
  onChoose,
}: PersonListProps): ReactElement {
  const [search, setSearch] = useState('');
  const filter = { search: search || undefined };
  const directoryQuery = usePagedQuery({
    ...listDirectoryInfiniteOptions({ query: filter }),
    placeholderData: keepPreviousData,
    enabled: !roles,
  });
  const roleQuery = usePagedQuery({
    ...listUsersInfiniteOptions({ query: { ...filter, roles } }),
    placeholderData: keepPreviousData,
    enabled: Boolean(roles),
  });
  const query = roles ? roleQuery : directoryQuery;
  const people = getLoadedItems(query.data).filter((person) => person.id !== excludedUserId);
  const noneOptions = noneLabel && search === '' ? [{ value: '', label: noneLabel }] : [];

  function renderFooter(): ReactElement {
    if (!query.data) return <QueryFallback query={query} skeleton={<ChoiceListSkeleton />} />;
    if (search !== '' && people.length === 0) return <NoMatchesState search={search} />;
    return <StaleDataBanner query={query} />;
  }

  return (
    <ChoiceList
      options={[
        ...noneOptions,
        ...people.map(({ id, fullName }) => ({ value: id, label: fullName })),
      ]}
      value={selectedUserId}
      searchPlaceholder="Search by name"
      onSearch={setSearch}
      onChoose={({ value, label }) => onChoose(value ? { id: value, fullName: label } : null)}
      renderLeading={({ value, label }) =>
        value ? <Avatar name={label} /> : <IconCircle icon="remove" />
      }
      footer={renderFooter()}
      onEndReached={() => loadNextPage(query)}
    />
  );
}

interface PersonSheetProps extends PersonListProps {
  visible: boolean;
  title: string;
  onClose: () => void;
}

/** Searches the organization's active people. Choosing also closes the sheet. */
export function PersonSheet({
  visible,
  title,
  onClose,
  onChoose,
  ...listProps
}: PersonSheetProps): ReactElement {
  return (
    <Sheet visible={visible} title={title} onClose={onClose} scrollable={false}>
      <PersonList
        {...listProps}
        onChoose={(person) => {
          onChoose(person);
          onClose();
        }}
      />
    </Sheet>
  );
}
