import type { ReactElement } from 'react';

import { CardSkeleton, EmptyState, QueryView, Screen } from '../../components';
import type { ScreenProps } from '../../hooks/navigation';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useGuardGate } from '../../hooks/useGuardGate';
import { VisitorForm } from './components/VisitorForm';

export function VisitorFormScreen({ route, navigation }: ScreenProps<'VisitorForm'>): ReactElement {
  const { user, isAdmin } = useCurrentUser();
  const { gate, sitesQuery } = useGuardGate();
  const isWalkIn = route.params?.walkIn ?? false;
  const title = isWalkIn ? 'Walk-in visitor' : 'Invite a visitor';
  const sites = (sitesQuery.data?.items ?? []).filter(
    (site) => !isWalkIn || isAdmin || user.siteIds.includes(site.id),
  );

  if (sites.length > 0) {
    const siteId = sites.length === 1 ? sites[0]?.id : gate?.siteId;
    return (
      <VisitorForm title={title} isWalkIn={isWalkIn} sites={sites} defaultSiteId={siteId ?? ''} />
    );
  }
  const advice = isWalkIn ? 'Ask your admin to assign you to one.' : 'Ask your admin to add one.';
  return (
    <Screen title={title} onRefresh={sitesQuery.refetch}>
      <QueryView query={sitesQuery} skeleton={<CardSkeleton height={220} cardCount={2} />}>
        {() => (
          <EmptyState
            icon="business-outline"
            title="No site yet"
            message={`A visit needs a site. ${isAdmin ? 'Add your first one.' : advice}`}
            action={
              isAdmin
                ? { label: 'Add a site', onPress: () => navigation.navigate('SiteForm') }
                : undefined
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
