import type { ReactElement } from 'react';

import { Card, SkeletonBlock, SkeletonGroup } from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { radii } from '../../../theme';
import { TilePair } from './Tiles';

export function DashboardSkeleton(): ReactElement {
  const { canApprove } = useCurrentUser();

  return (
    <SkeletonGroup>
      {canApprove && (
        <Card>
          <SkeletonBlock width="30%" />
          <SkeletonBlock width="45%" height={36} />
          <SkeletonBlock height={88} radius={radii.control} />
        </Card>
      )}
      <TilePair>
        <TileSkeleton />
        <TileSkeleton />
      </TilePair>
      <TilePair>
        <TileSkeleton />
        <TileSkeleton />
      </TilePair>
    </SkeletonGroup>
  );
}

function TileSkeleton(): ReactElement {
  return (
    <Card style={{ flex: 1 }}>
      <SkeletonBlock width={40} height={40} radius={radii.full} />
      <SkeletonBlock width="55%" />
      <SkeletonBlock width="80%" height={10} />
    </Card>
  );
}
