import type { ReactElement } from 'react';

import { Card, Column, SkeletonBlock, SkeletonGroup } from '../../../components';
import { radii } from '../../../theme';
import { CARD_FACE_HEIGHT } from './CardFace';
import { QR_CODE_SIZE } from './RotatingCode';

export function CodeSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Card>
        <Column align="center" gap="lg">
          <SkeletonBlock width={QR_CODE_SIZE} height={QR_CODE_SIZE} radius={radii.control} />
          <SkeletonBlock width={150} height={24} />
          <SkeletonBlock width={200} />
        </Column>
      </Card>
    </SkeletonGroup>
  );
}

export function MyCardSkeleton({ isFaceFirst }: { isFaceFirst: boolean }): ReactElement {
  const face = <SkeletonBlock height={CARD_FACE_HEIGHT} radius={radii.card} />;
  return (
    <>
      {isFaceFirst && face}
      <CodeSkeleton />
      {!isFaceFirst && face}
    </>
  );
}
