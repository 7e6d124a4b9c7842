import { useState, type ReactElement } from 'react';

import type { ActivityKind } from '../../api/generated';
import { listActivityInfiniteOptions } from '../../api/generated/@tanstack/react-query.gen';
import {
  Banner,
  Column,
  EmptyState,
  FilterChips,
  IconButton,
  PagedList,
  Screen,
  SiteSheet,
  Text,
  type Segment,
} from '../../components';
import { LiveIndicator } from '../../components/LiveIndicator';
import type { ScreenProps } from '../../hooks/navigation';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormatter } from '../../hooks/useFormatter';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { usePunchStatus } from '../../hooks/usePunchStatus';
import { FIXED_BOX_FONT_SCALE } from '../../theme';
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
  const { isAdmin, isGuard, canApprove } = useCurrentUser();
  const { formatRelativeDate, formatTime, getDate } = useFormatter();
  const { sites } = usePunchStatus();
  const [kind, setKind] = useState<KindFilter>('all');
  const [siteId, setSiteId] = useState(route.params?.siteId);
  const [isSiteSheetVisible, setIsSiteSheetVisible] = useState(false);
  const query = usePagedQuery(
    listActivityInfiniteOptions({ query: { kind: kind === 'all' ? undefined : kind, siteId } }),
  );
  const canReadVehicles = canApprove || isGuard;

  return (
    <Screen
      title={
        <Column gap="none">
          <Text role="heading" variant="subtitle" maxFontSizeMultiplier={FIXED_BOX_FONT_SCALE}>
            Activity
          </Text>
          <LiveIndicator inline />
        </Column>
      }
      scrollable={false}
      headerRight={
        isAdmin &&
        sites.length > 1 && (
          <IconButton
            icon="business-outline"
            label="Choose a site"
            onPress={() => setIsSiteSheetVisible(true)}
          />
        )
      }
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
          siteId !== undefined && (
            <Banner
              icon="business-outline"
              message={`Only ${sites.find(({ id }) => id === siteId)?.name ?? 'one site'}`}
              action={{ label: 'Show all sites', onPress: () => setSiteId(undefined) }}
            />
          )
        }
        empty={<EmptyState icon="pulse-outline" message={emptyMessages[kind]} />}
      />
      <SiteSheet
        visible={isSiteSheetVisible}
        selectedSiteId={siteId}
        onChoose={(site) => setSiteId(site?.id)}
        onClose={() => setIsSiteSheetVisible(false)}
      />
    </Screen>
  );
}
