import type { ReactElement } from 'react';

import { EmptyState, ListCard, SectionHeader } from '../../../components';
import { useAppNavigation } from '../../../hooks/navigation';
import { useServerNow } from '../../../hooks/useServerNow';
import { formatAge } from '../../../utils/format';
import { ActivityRow } from './ActivityRow';
import type { SectionProps } from './SectionProps';

const AGE_UPDATE_INTERVAL_MS = 60_000;

export function ActivitySection({ dashboard, siteId }: SectionProps): ReactElement {
  const navigation = useAppNavigation();
  const serverTimeMs = useServerNow(AGE_UPDATE_INTERVAL_MS);
  const items = dashboard.recentActivity ?? [];

  if (items.length === 0) {
    return (
      <>
        <SectionHeader title="Live activity" />
        <EmptyState
          icon="pulse-outline"
          message="Punches, visitors and vehicles will appear here as they happen."
        />
      </>
    );
  }

  return (
    <>
      <SectionHeader
        title="Live activity"
        action={{ label: 'See all', onPress: () => navigation.navigate('Activity', { siteId }) }}
      />
      <ListCard>
        {items.map((item) => (
          <ActivityRow key={item.id} item={item} timeText={formatAge(item.at, serverTimeMs)} />
        ))}
      </ListCard>
    </>
  );
}
