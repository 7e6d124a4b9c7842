import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import type { Site } from '../../api/generated';
import { getDashboardOptions } from '../../api/generated/@tanstack/react-query.gen';
import { invalidateTags, persistedQueryOptions } from '../../api/queries';
import { NotificationBell, PunchQueueBanner, QueryView, Screen, SiteSheet } from '../../components';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { ActivitySection } from './components/ActivitySection';
import { DashboardSections } from './components/DashboardSections';
import { DashboardSkeleton } from './components/DashboardSkeleton';
import { HomeTitle } from './components/HomeTitle';
import { CompactPunchStatusCard, PunchStatusCard } from './components/PunchStatusCard';
import { ScanCard } from './components/ScanCard';
import { SetupGuide } from './SetupGuide';
import { useSetupSteps } from './useSetupSteps';

export function HomeScreen(): ReactElement {
  const queryClient = useQueryClient();
  const { isAdmin, isGuard, canApprove } = useCurrentUser();
  const [site, setSite] = useState<Site | null>(null);
  const [isSiteSheetVisible, setIsSiteSheetVisible] = useState(false);

  const query = useQuery(
    site
      ? getDashboardOptions({ query: { siteId: site.id } })
      : { ...getDashboardOptions(), ...persistedQueryOptions },
  );
  const setupSteps = useSetupSteps(query.data?.setup);
  // Until there is a gate, nobody can punch and every count is zero.
  const hasNoGate = query.data?.setup?.gateCount === 0;
  const siteFilter = {
    label: site?.name ?? 'All sites',
    onPress: () => setIsSiteSheetVisible(true),
  };

  return (
    <Screen
      large
      title={<HomeTitle siteFilter={isAdmin && !hasNoGate ? siteFilter : undefined} />}
      headerRight={<NotificationBell />}
      onRefresh={() => invalidateTags(queryClient, ['dashboard', 'attendance', 'notifications'])}
    >
      <PunchQueueBanner />
      {/* These do not depend on the dashboard, so punching and scanning work when it fails. */}
      {isGuard && <ScanCard />}
      {!hasNoGate && (canApprove || isGuard ? <CompactPunchStatusCard /> : <PunchStatusCard />)}
      {setupSteps && <SetupGuide steps={setupSteps} />}

      <QueryView query={query} skeleton={<DashboardSkeleton />}>
        {(dashboard) =>
          hasNoGate ? (
            <ActivitySection dashboard={dashboard} siteId={site?.id} />
          ) : (
            <DashboardSections
              dashboard={dashboard}
              siteId={site?.id}
              receivedAtMs={query.dataUpdatedAt}
            />
          )
        }
      </QueryView>

      <SiteSheet
        visible={isSiteSheetVisible}
        selectedSiteId={site?.id}
        onChoose={setSite}
        onClose={() => setIsSiteSheetVisible(false)}
      />
    </Screen>
  );
}
