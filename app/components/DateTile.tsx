import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { createThemedStyles, FIXED_BOX_FONT_SCALE, radii, sizes } from '../theme';
import { formatDate } from '../utils/format';

interface DateTileProps {
  date: string;
  /** Shows the month in place of the weekday, for a list that spans months. */
  showsMonth?: boolean;
}

export function DateTile({ date, showsMonth = false }: DateTileProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Text
        variant="label"
        color="textSecondary"
        maxFontSizeMultiplier={FIXED_BOX_FONT_SCALE}
        style={styles.caption}
      >
        {formatDate(date, showsMonth ? 'shortMonth' : 'weekday')}
      </Text>
      <Text variant="heading" maxFontSizeMultiplier={FIXED_BOX_FONT_SCALE}>
        {formatDate(date, 'day')}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    width: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.muted,
  },
  caption: { fontSize: 11, lineHeight: 13, textTransform: 'uppercase' },
}));
