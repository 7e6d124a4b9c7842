import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useServices } from '../context/ServicesContext';
import { useFormatter } from '../hooks/useFormatter';
import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import { createThemedStyles, FIXED_BOX_FONT_SCALE, radii, sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface DateButtonProps {
  /** `YYYY-MM-DD`, or the empty string for any date. */
  value: string;
  onChange: (date: string) => void;
}

/** A header control that chooses the date of a list, up to today. */
export function DateButton({ value, onChange }: DateButtonProps): ReactElement {
  const styles = useStyles();
  const { DateTimePicker } = useServices().views;
  const { getToday, formatRelativeDate } = useFormatter();
  const isNarrowWindow = useIsNarrowWindow();
  return (
    <DateTimePicker
      mode="date"
      label="Date"
      value={value}
      onChange={onChange}
      maximumDate={getToday()}
    >
      <View style={styles.button}>
        {!isNarrowWindow && <Icon name="calendar-outline" size={18} color="info" />}
        <Text variant="captionStrong" maxFontSizeMultiplier={FIXED_BOX_FONT_SCALE}>
          {value ? formatRelativeDate(value) : 'Date'}
        </Text>
      </View>
    </DateTimePicker>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.muted,
  },
}));
