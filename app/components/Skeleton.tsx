import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { radii, useTheme } from '../theme';
import { Card, ListCard } from './Card';
import { Column, Row } from './Layout';

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

export function SkeletonBlock({
  width = '100%',
  height = 12,
  radius = radii.small,
}: SkeletonBlockProps): ReactElement {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.border }} />;
}

/** Groups placeholders into one element that screen readers announce as "Loading". */
export function SkeletonGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Column accessible role="progressbar" aria-label="Loading">
      {children}
    </Column>
  );
}

export function ListSkeleton({ rowCount = 5 }: { rowCount?: number }): ReactElement {
  return (
    <SkeletonGroup>
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} style={styles.row}>
            <SkeletonBlock width={40} height={40} radius={radii.full} />
            <Column fill gap="sm">
              <SkeletonBlock width={index % 2 === 0 ? '55%' : '42%'} />
              <SkeletonBlock width="75%" height={10} />
            </Column>
          </Row>
        ))}
      </ListCard>
    </SkeletonGroup>
  );
}

export function CardSkeleton({
  height = 96,
  cardCount = 1,
}: {
  height?: number;
  cardCount?: number;
}): ReactElement {
  return (
    <SkeletonGroup>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <SkeletonBlock width="45%" height={16} />
          <SkeletonBlock height={height} radius={radii.control} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({ row: { height: 62 } });
