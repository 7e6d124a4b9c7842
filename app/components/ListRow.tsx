import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import { spacing, type ColorName } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  /** `body` suits a title that is a whole sentence. */
  titleVariant?: 'body' | 'bodyStrong';
  subtitle?: string;
  /** Truncates the subtitle, which otherwise wraps. */
  subtitleLineCount?: number;
  /** Usually an `Avatar` or an `IconCircle`. */
  leading?: ReactNode;
  /** Secondary text at the end of the row, such as a count or an age. */
  value?: string;
  /** Usually a `StatusPill`. */
  trailing?: ReactNode;
  /** Extra content under the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a pressable row without `trailing`. */
  showsChevron?: boolean;
  'aria-label'?: string;
}

/** A row without horizontal padding, for a `ListCard`, a `PagedList` or a sheet. */
export function ListRow({
  title,
  titleColor,
  titleVariant = 'bodyStrong',
  subtitle,
  subtitleLineCount,
  leading,
  value,
  trailing,
  children,
  onPress,
  showsChevron = Boolean(onPress) && !trailing,
  'aria-label': accessibleName,
}: ListRowProps): ReactElement {
  const rowStyle = [styles.row, useIsNarrowWindow() && styles.narrowRow];
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <Text variant={titleVariant} color={titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary" numberOfLines={subtitleLineCount}>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {value ? (
        <Text variant="caption" color="textSecondary" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
      {showsChevron && <Icon name="chevron-forward" size={18} />}
    </>
  );
  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable aria-label={accessibleName} onPress={() => onPress()} style={rowStyle}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 11,
  },
  narrowRow: { gap: spacing.sm },
  text: { flex: 1 },
  value: { maxWidth: '40%' },
});
