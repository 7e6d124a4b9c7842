import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';

import type { VisitorStatus } from '../../../api/generated';
import {
  listDirectoryInfiniteOptions,
  listVisitorsOptions,
} from '../../../api/generated/@tanstack/react-query.gen';
import {
  Avatar,
  ErrorBanner,
  IconCircle,
  NoMatchesState,
  Sheet,
  ChoiceList,
  ChoiceListSkeleton,
  FieldButton,
  QueryFallback,
} from '../../../components';
import { getLoadedItems, loadNextPage, usePagedQuery } from '../../../hooks/usePagedQuery';
import type { LogValues, VehicleLink } from '../vehicleSchemas';

const CLOSED_VISIT_STATUSES: VisitorStatus[] = ['rejected', 'cancelled', 'expired'];
const NONE_OPTION = { value: '', label: 'No one in particular' };

interface LinkFieldProps {
  control: Control<LogValues>;
  /** The site whose visitors are offered. */
  siteId: string | undefined;
}

/** Chooses the employee or the visitor whom a vehicle came for. */
export function LinkField({ control, siteId }: LinkFieldProps): ReactElement {
  const { field } = useController({ control, name: 'link' });
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <FieldButton
        label="Here for (optional)"
        placeholder="An employee or a visitor"
        text={field.value?.name}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title="Here for" scrollable={false} onClose={() => setIsOpen(false)}>
        <LinkList
          siteId={siteId}
          selectedId={field.value?.id ?? NONE_OPTION.value}
          onChoose={(link) => {
            field.onChange(link);
            setIsOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}

interface LinkListProps {
  siteId: string | undefined;
  selectedId: string;
  onChoose: (link: VehicleLink | null) => void;
}

function LinkList({ siteId, selectedId, onChoose }: LinkListProps): ReactElement {
  const [search, setSearch] = useState('');
  const visitorQuery = useQuery({
    ...listVisitorsOptions({ query: { view: 'today', siteId, search: search || undefined } }),
    placeholderData: keepPreviousData,
  });
  const employeeQuery = usePagedQuery({
    ...listDirectoryInfiniteOptions({ query: { search: search || undefined } }),
    placeholderData: keepPreviousData,
  });

  const visitors = (visitorQuery.data?.items ?? []).filter(
    ({ status }) => !CLOSED_VISIT_STATUSES.includes(status),
  );
  const employees = getLoadedItems(employeeQuery.data);
  const options = [
    ...(search ? [] : [NONE_OPTION]),
    ...visitors.map(({ id, name, hostName }) => ({
      value: id,
      label: name,
      description: `Visiting ${hostName} today`,
    })),
    ...employees.map(({ id, fullName }) => ({
      value: id,
      label: fullName,
      description: 'Employee',
    })),
  ];

  function renderFooter(): ReactElement {
    if (!employeeQuery.data)
      return <QueryFallback query={employeeQuery} skeleton={<ChoiceListSkeleton />} />;
    if (options.length === 0) return <NoMatchesState search={search} />;
    return <ErrorBanner error={visitorQuery.error} onRetry={() => void visitorQuery.refetch()} />;
  }

  return (
    <ChoiceList
      options={options}
      value={selectedId}
      searchPlaceholder="Search employees and visitors"
      onSearch={setSearch}
      onChoose={({ value: id, label: name }) => {
        const kind = visitors.some((visitor) => visitor.id === id) ? 'visitor' : 'employee';
        onChoose(id ? { kind, id, name } : null);
      }}
      renderLeading={({ value, label }) =>
        value ? <Avatar name={label} /> : <IconCircle icon="remove" />
      }
      footer={renderFooter()}
      onEndReached={() => loadNextPage(employeeQuery)}
    />
  );
}
