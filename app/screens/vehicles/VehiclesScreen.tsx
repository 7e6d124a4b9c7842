import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import type { VehicleView } from '../../api/generated';
import {
  getVehicleCountsOptions,
  listVehicleLogsInfiniteOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import {
  Button,
  EmptyState,
  NoMatchesState,
  NotLiveBanner,
  PagedList,
  Screen,
  SearchField,
  SegmentedControl,
  SiteFilterHeader,
  TextLink,
} from '../../components';
import type { ScreenProps } from '../../hooks/navigation';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormatter } from '../../hooks/useFormatter';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { ExitButton } from './components/ExitButton';
import { VehicleLogRow } from './components/VehicleRow';

const emptyMessages: Record<VehicleView, string> = {
  inside: 'Vehicles appear here from their entry until they leave.',
  pending: 'Unknown vehicles appear here until someone approves or rejects them.',
  history: 'Every entry and exit will appear here.',
};

export function VehiclesScreen({ route, navigation }: ScreenProps<'Vehicles'>): ReactElement {
  const { view = 'inside', siteId } = route.params ?? {};
  const { canGuard, isAdmin } = useCurrentUser();
  const { formatRelativeDate, getDate } = useFormatter();
  const [search, setSearch] = useState('');
  const counts = useQuery(getVehicleCountsOptions({ query: { siteId } }));
  const query = usePagedQuery(
    listVehicleLogsInfiniteOptions({ query: { view, siteId, search: search || undefined } }),
  );
  const isHistory = view === 'history';

  return (
    <Screen
      title="Vehicles"
      scrollable={false}
      headerRight={
        isAdmin && (
          <TextLink label="Known vehicles" onPress={() => navigation.navigate('VehicleRegister')} />
        )
      }
      headerBottom={
        <>
          <SearchField placeholder="Search by plate or driver" onSearch={setSearch} />
          <SegmentedControl
            label="Vehicles to show"
            options={[
              { value: 'inside', label: 'Inside', count: counts.data?.insideCount },
              { value: 'pending', label: 'Waiting', count: counts.data?.pendingCount },
              { value: 'history', label: 'History' },
            ]}
            value={view}
            onChange={(nextView) => navigation.setParams({ view: nextView })}
          />
        </>
      }
      footer={
        canGuard && (
          <Button
            icon="add"
            label="Log a vehicle"
            onPress={() => navigation.navigate('VehicleForm')}
          />
        )
      }
    >
      <PagedList
        key={view}
        query={query}
        getKey={({ id }) => id}
        getSectionTitle={isHistory ? ({ at }) => formatRelativeDate(getDate(at)) : undefined}
        onRefresh={counts.refetch}
        header={
          <>
            <NotLiveBanner />
            {(isAdmin || siteId !== undefined) && (
              <SiteFilterHeader
                siteId={siteId}
                onChange={(nextSiteId) => navigation.setParams({ siteId: nextSiteId })}
              />
            )}
          </>
        }
        renderItem={(log) => (
          <VehicleLogRow
            log={log}
            hidesDate={isHistory}
            action={
              view === 'inside' && canGuard && <ExitButton compact entry={log} label="Exit" />
            }
          />
        )}
        empty={
          search ? (
            <NoMatchesState search={search} />
          ) : (
            <EmptyState icon="car-outline" message={emptyMessages[view]} />
          )
        }
      />
    </Screen>
  );
}
