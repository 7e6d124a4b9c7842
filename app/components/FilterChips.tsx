import { useRef, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';

import { createThemedStyles, radii, sizes, spacing } from '../theme';
import { SegmentButton } from './SegmentButton';
import type { SegmentedControlProps } from './SegmentedControl';

/** A single choice for a surface. Chips have the `radio` role and scroll to the screen's edges. */
export function FilterChips<const Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const windowWidth = useWindowDimensions().width;

  // A screen can open with a chip selected that lies beyond the window's edge.
  function revealChip({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const overflow = layout.x + layout.width - windowWidth;
    if (overflow > 0) scrollViewRef.current?.scrollTo({ x: overflow + spacing.xxl });
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <SegmentButton
              key={option.value}
              segment={option}
              role="radio"
              aria-checked={isSelected}
              color={isSelected ? 'onPrimary' : 'textSecondary'}
              onPress={() => onChange(option.value)}
              onLayout={isSelected ? revealChip : undefined}
              style={styles.target}
              shapeStyle={[styles.chip, isSelected && styles.selected]}
            />
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.muted,
  },
  selected: { backgroundColor: colors.primary },
}));
