import type { ReactElement } from 'react';

import { Card, Column, Row, SkeletonBlock, SkeletonGroup } from '../../../components';
import { radii } from '../../../theme';

export function ApprovalSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <CardPlaceholder />
      <CardPlaceholder />
    </SkeletonGroup>
  );
}

function CardPlaceholder(): ReactElement {
  return (
    <Card>
      <Row>
        <SkeletonBlock width={40} height={40} radius={radii.full} />
        <Column fill gap="sm">
          <SkeletonBlock width="45%" />
          <SkeletonBlock width="65%" height={10} />
        </Column>
      </Row>
      <SkeletonBlock height={60} radius={radii.control} />
      <SkeletonBlock width="70%" />
      <Row justify="space-between" gap="none">
        <SkeletonBlock width="48%" height={44} radius={radii.control} />
        <SkeletonBlock width="48%" height={44} radius={radii.control} />
      </Row>
    </Card>
  );
}
