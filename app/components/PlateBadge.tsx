import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, fontFamilies, spacing } from '../theme';
import { Text } from './Text';

interface PlateBadgeProps {
  plate: string;
  large?: boolean;
}

/** A number plate as typed, framed like the plate itself. */
export function PlateBadge({ plate, large = false }: PlateBadgeProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.frame, large && styles.largeFrame]}>
      <Text variant={large ? 'title' : 'bodyStrong'} style={styles.text}>
        {plate}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 6,
    borderWidth: 1.5,
    borderColor: colors.text,
    borderRadius: 6,
  },
  largeFrame: {
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 2,
    borderRadius: 10,
  },
  text: { fontFamily: fontFamilies.bold },
}));
