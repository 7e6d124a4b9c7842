import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles, FIXED_BOX_FONT_SCALE, radii, sizes, spacing } from '../../theme';
import { toggleItem } from '../../utils/toggleItem';
import { weekdayNames } from '../../utils/workWeek';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldFrame, type FieldProps } from './Field';

/** Seven touch targets, and the padding of the screen and the card around them. */
const MIN_WINDOW_WIDTH_FOR_ONE_ROW = 7 * sizes.touchTarget + 4 * spacing.lg;

/** Holds ISO weekday numbers in ascending order. */
export function WorkWeekField<Values extends FieldValues, Output>({
  control,
  name,
  ...frameProps
}: FieldProps<Values, Output>): ReactElement {
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name });
  const workWeek: number[] = field.value;
  const fitsOneRow = useWindowDimensions().width >= MIN_WINDOW_WIDTH_FOR_ONE_ROW;
  return (
    <FieldFrame {...frameProps} error={fieldState.error?.message}>
      <View style={styles.week}>
        {weekdayNames.map((weekdayName, index) => {
          const isChecked = workWeek.includes(index + 1);
          return (
            <Touchable
              key={weekdayName}
              role="checkbox"
              aria-label={weekdayName}
              aria-checked={isChecked}
              onPress={() => field.onChange(toggleItem(workWeek, index + 1).sort())}
              style={[styles.target, fitsOneRow ? styles.sevenPerRow : styles.fivePerRow]}
            >
              <View style={[styles.day, isChecked && styles.checked]}>
                <Text
                  variant="captionStrong"
                  color={isChecked ? 'onPrimary' : 'textSecondary'}
                  maxFontSizeMultiplier={FIXED_BOX_FONT_SCALE}
                >
                  {weekdayName.slice(0, 2)}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  week: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.xs,
    marginHorizontal: -spacing.xxs,
  },
  target: { paddingHorizontal: spacing.xxs },
  sevenPerRow: { flex: 1 },
  // Just under a fifth, so that rounding cannot wrap Friday.
  fivePerRow: { width: '19.9%' },
  day: {
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.muted,
  },
  checked: { backgroundColor: colors.primary },
}));
