import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import { createThemedStyles, radii, shadows, sizes, spacing } from '../theme';
import { SegmentButton, type Segment } from './SegmentButton';

const TRACK_PADDING = 3;

export interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Segment<Value>[];
  value: NoInfer<Value>;
  onChange: (value: NoInfer<Value>) => void;
}

/** Segments have the `tab` role. The track scrolls when large text makes them overflow. */
export function SegmentedControl<const Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const textVariant = useIsNarrowWindow() ? 'label' : 'captionStrong';
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      <ScrollView
        horizontal
        bounces={false}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.segments}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <SegmentButton
              key={option.value}
              segment={option}
              role="tab"
              aria-selected={isSelected}
              color={isSelected ? 'info' : 'textSecondary'}
              textVariant={textVariant}
              onPress={() => onChange(option.value)}
              style={styles.target}
              shapeStyle={[styles.segment, isSelected && styles.selected]}
            />
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { overflow: 'hidden', borderRadius: radii.control, backgroundColor: colors.muted },
  segments: { flexGrow: 1, paddingHorizontal: TRACK_PADDING },
  target: { flexGrow: 1, minHeight: sizes.touchTarget, paddingVertical: TRACK_PADDING },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control - TRACK_PADDING,
  },
  selected: { backgroundColor: colors.surface, boxShadow: shadows.raised },
}));
