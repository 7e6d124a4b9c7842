import { useState, type ReactElement } from 'react';

import type { VisitorView } from '../../../api/generated';
import { listVisitorsInfiniteOptions } from '../../../api/generated/@tanstack/react-query.gen';
import {
  Button,
  EmptyState,
  NoMatchesState,
  PagedList,
  Row,
  Screen,
  SearchField,
  SegmentedControl,
  SiteFilterHeader,
} from '../../../components';
import { useAppNavigation } from '../../../hooks/navigation';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useFormatter } from '../../../hooks/useFormatter';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { getSectionTitle } from '../visitorText';
import { VisitorRow } from './VisitorRow';

const viewOptions: { value: VisitorView; label: string }[] = [
  { value: 'today', label: 'Today' },
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
];

const emptyMessages: Record<VisitorView, string> = {
  today: 'No visitors are expected today. Invite one and share their pass.',
  upcoming: 'Visits booked for tomorrow or later will appear here.',
  past: 'Visits from earlier days will appear here.',
  inside: 'Visitors will appear here once they check in.',
};

interface VisitorListProps {
  isTab?: boolean;
  initialView?: VisitorView;
  initialSiteId?: string;
}

export function VisitorList({
  isTab,
  initialView = 'today',
  initialSiteId,
}: VisitorListProps): ReactElement {
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const { canGuard, isAdmin } = useCurrentUser();
  const [view, setView] = useState(initialView);
  const [siteId, setSiteId] = useState(initialSiteId);
  const [search, setSearch] = useState('');
  const query = usePagedQuery(
    listVisitorsInfiniteOptions({ query: { view, siteId, search: search || undefined } }),
  );
  const isBookable = view === 'today' || view === 'upcoming';
  const openForm = (): void => navigation.navigate('VisitorForm');

  return (
    <Screen
      title={view === 'inside' ? 'Visitors inside' : 'Visitors'}
      large={isTab}
      scrollable={false}
      headerRight={
        <Button compact icon="add" label="New" aria-label="New visitor" onPress={openForm} />
      }
      headerBottom={
        <>
          <SearchField placeholder="Name, company or host" onSearch={setSearch} />
          {view !== 'inside' && (
            <SegmentedControl
              label="Visits"
              options={viewOptions}
              value={view}
              onChange={setView}
            />
          )}
        </>
      }
      footer={canGuard && search === '' && <GuardActions />}
    >
      <PagedList
        query={query}
        getKey={(visitor) => visitor.id}
        getSectionTitle={(visitor) => getSectionTitle(visitor, view, formatter)}
        renderItem={(visitor) => <VisitorRow visitor={visitor} />}
        header={
          (isAdmin || siteId !== undefined) && (
            <SiteFilterHeader siteId={siteId} onChange={setSiteId} />
          )
        }
        empty={
          search ? (
            <NoMatchesState search={search} />
          ) : (
            <EmptyState
              icon="people-outline"
              message={emptyMessages[view]}
              action={isBookable ? { label: 'Invite a visitor', onPress: openForm } : undefined}
            />
          )
        }
      />
    </Screen>
  );
}

function GuardActions(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Row>
      <Button
        fill
        compact
        variant="secondary"
        icon="person-add-outline"
        label="Walk-in"
        onPress={() => navigation.navigate('VisitorForm', { walkIn: true })}
      />
      <Button
        fill
        compact
        icon="scan-outline"
        label="Scan pass"
        onPress={() => navigation.navigate('Scanner')}
      />
    </Row>
  );
}
