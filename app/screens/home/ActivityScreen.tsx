import { useState, type ReactElement } from 'react';

import type { ActivityKind } from '../../api/generated';
import { listActivityInfiniteOptions } from '../../api/generated/@tanstack/react-query.gen';
import {
  EmptyState,
  FilterChips,
  LiveIndicator,
  PagedList,
  Screen,
  SiteFilterHeader,
  type Segment,
} from '../../components';
import type { ScreenProps } from '../../hooks/navigation';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormatter } from '../../hooks/useFormatter';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { ActivityRow } from './components/ActivityRow';

type KindFilter = ActivityKind | 'all';

const filters: Segment<KindFilter>[] = [
  { value: 'all', label: 'All' },
  { value: 'punch', label: 'Punches' },
  { value: 'visitor', label: 'Visitors' },
  { value: 'vehicle', label: 'Vehicles' },
  { value: 'denial', label: 'Denied' },
];

const emptyMessages: Record<KindFilter, string> = {
  all: 'Comings and goings will appear here as they happen.',
  punch: 'Punches will appear here as they happen.',
  visitor: 'Visitors will appear here when they check in or out.',
  vehicle: 'Vehicles will appear here when a guard logs them.',
  denial: 'Cards and passes that a gate turns down will appear here.',
};

export function ActivityScreen({ route }: ScreenProps<'Activity'>): ReactElement {
  const { isAdmin, canReadVehicles } = useCurrentUser();
  const { formatRelativeDate, formatTime, getDate } = useFormatter();
  const [kind, setKind] = useState<KindFilter>('all');
  const [siteId, setSiteId] = useState(route.params?.siteId);
  const query = usePagedQuery(
    listActivityInfiniteOptions({ query: { kind: kind === 'all' ? undefined : kind, siteId } }),
  );

  return (
    <Screen
      title="Activity"
      scrollable={false}
      headerRight={<LiveIndicator />}
      headerBottom={
        <FilterChips
          label="Kind of activity"
          options={filters.filter(({ value }) => value !== 'vehicle' || canReadVehicles)}
          value={kind}
          onChange={setKind}
        />
      }
    >
      <PagedList
        query={query}
        getKey={(item) => item.id}
        getSectionTitle={(item) => formatRelativeDate(getDate(item.at))}
        renderItem={(item) => <ActivityRow item={item} timeText={formatTime(item.at)} />}
        header={
          (isAdmin || siteId !== undefined) && (
            <SiteFilterHeader siteId={siteId} onChange={setSiteId} />
          )
        }
        empty={<EmptyState icon="pulse-outline" message={emptyMessages[kind]} />}
      />
    </Screen>
  );
}
