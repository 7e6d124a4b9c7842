import { useState, type ReactElement } from 'react';

import type { AuditEntry, DirectoryEntry } from '../../api/generated';
import { listAuditEntriesInfiniteOptions } from '../../api/generated/@tanstack/react-query.gen';
import {
  Banner,
  DateButton,
  EmptyState,
  FilterChips,
  IconButton,
  IconCircle,
  ListRow,
  PagedList,
  PersonSheet,
  Row,
  Screen,
} from '../../components';
import { useFormatter } from '../../hooks/useFormatter';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { formatDate, joinDetails } from '../../utils/format';
import { auditCategories, categoryFilters, type CategoryFilter } from './auditCategories';

export function AuditLogScreen(): ReactElement {
  const { getDate, formatRelativeDate, formatTime } = useFormatter();
  const [category, setCategory] = useState<CategoryFilter>('all');
  const [date, setDate] = useState('');
  const [actor, setActor] = useState<DirectoryEntry | null>(null);
  const [isChoosingActor, setIsChoosingActor] = useState(false);
  const filter = {
    category: category === 'all' ? undefined : category,
    actorId: actor?.id,
    from: date || undefined,
    to: date || undefined,
  };
  const query = usePagedQuery({
    ...listAuditEntriesInfiniteOptions({ query: filter }),
    staleTime: 0,
  });
  const filterText = joinDetails(actor && `By ${actor.fullName}`, date && formatDate(date, 'full'));

  function clearFilters(): void {
    setActor(null);
    setDate('');
  }

  function renderEntry(entry: AuditEntry): ReactElement {
    const { icon, tone } = auditCategories[entry.category];
    return (
      <ListRow
        leading={<IconCircle icon={icon} tone={tone} />}
        title={entry.summary}
        titleVariant="body"
        subtitle={joinDetails(entry.actorName ?? 'Automatic', formatTime(entry.at))}
      />
    );
  }

  return (
    <Screen
      title="Audit log"
      scrollable={false}
      headerRight={
        <Row gap="xs">
          <IconButton
            icon="person-outline"
            label="Filter by person"
            onPress={() => setIsChoosingActor(true)}
          />
          <DateButton value={date} onChange={setDate} />
        </Row>
      }
      headerBottom={
        <FilterChips
          label="Category"
          options={categoryFilters}
          value={category}
          onChange={setCategory}
        />
      }
    >
      <PagedList
        query={query}
        getKey={(entry) => entry.id}
        getSectionTitle={(entry) => formatRelativeDate(getDate(entry.at))}
        renderItem={renderEntry}
        header={
          filterText !== '' && (
            <Banner
              icon="funnel-outline"
              message={filterText}
              action={{ label: 'Clear', onPress: clearFilters }}
            />
          )
        }
        empty={
          Object.values(filter).some(Boolean) ? (
            <EmptyState
              icon="funnel-outline"
              title="No entries"
              message="Nothing was recorded for these filters. Try another category, person or date."
            />
          ) : (
            <EmptyState
              icon="document-text-outline"
              message="Changes, decisions and denied scans will be recorded here."
            />
          )
        }
      />
      <PersonSheet
        visible={isChoosingActor}
        title="Done by"
        noneLabel="Anyone"
        selectedUserId={actor?.id}
        onChoose={setActor}
        onClose={() => setIsChoosingActor(false)}
      />
    </Screen>
  );
}
