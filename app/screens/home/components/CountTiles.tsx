import type { ReactElement } from 'react';

import { useAppNavigation } from '../../../hooks/navigation';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import type { SectionProps } from './SectionProps';
import { CountTile, TilePair } from './Tiles';

export function CountTiles({ dashboard, siteId }: SectionProps): ReactElement {
  const navigation = useAppNavigation();
  const { canApprove } = useCurrentUser();

  return (
    <>
      {canApprove && (
        <TilePair>
          <CountTile
            icon="hourglass-outline"
            tone="warning"
            label="To approve"
            count={dashboard.pendingApprovalCount}
            onPress={() => navigation.navigate('Approvals')}
          />
          <CountTile
            icon="sunny-outline"
            tone="accent"
            label="On leave"
            count={dashboard.onLeaveCount}
            onPress={() => navigation.navigate('Team', { status: 'leave', siteId })}
          />
        </TilePair>
      )}
      <TilePair>
        <CountTile
          icon="people-outline"
          tone="info"
          label="Visitors inside"
          count={dashboard.visitorsInsideCount}
          onPress={() => navigation.navigate('VisitorList', { view: 'inside', siteId })}
        />
        <CountTile
          icon="car-outline"
          tone="success"
          label="Vehicles inside"
          count={dashboard.vehiclesInsideCount}
          onPress={() => navigation.navigate('Vehicles', { view: 'inside', siteId })}
        />
      </TilePair>
    </>
  );
}
