import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Card, Column, IconCircle, Row, Text, type IconName } from '../../../components';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { spacing, type Tone } from '../../../theme';

/** Above this system font scale, two tiles no longer fit side by side. */
const MAX_TWO_COLUMN_FONT_SCALE = 1.4;

interface TileProps {
  icon: IconName;
  tone: Tone;
  label: string;
  onPress: () => void;
}

export function TilePair({ children }: { children: ReactNode }): ReactElement {
  const isStacked = useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE;
  return isStacked ? <Column>{children}</Column> : <Row align="stretch">{children}</Row>;
}

export function CountTile({
  icon,
  tone,
  label,
  count = 0,
  onPress,
}: TileProps & { count: number | undefined }): ReactElement {
  const iconSize = useIsNarrowWindow() ? 32 : 40;

  return (
    <Card aria-label={`${label}: ${count}`} onPress={onPress} style={styles.countTile}>
      <IconCircle icon={icon} tone={tone} size={iconSize} />
      <Column fill gap="none">
        <Text variant="title" numberOfLines={1} adjustsFontSizeToFit>
          {count.toLocaleString('en-US')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
      </Column>
    </Card>
  );
}

export function ActionTile({
  icon,
  tone,
  label,
  detail,
  onPress,
}: TileProps & { detail: string }): ReactElement {
  return (
    <Card aria-label={`${label}, ${detail}`} onPress={onPress} style={styles.actionTile}>
      <IconCircle icon={icon} tone={tone} />
      <Column gap="xxs">
        <Text variant="bodyStrong">{label}</Text>
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  countTile: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  actionTile: { flex: 1, gap: spacing.sm },
});
