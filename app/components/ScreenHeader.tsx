import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import { createThemedStyles, FIXED_BOX_FONT_SCALE, sizes, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface ScreenHeaderProps {
  /** Text, or an element that takes the place of the title, such as the greeting on Home. */
  title: ReactNode;
  /** The header of a tab: a large title and no back button. */
  large?: boolean;
  headerRight?: ReactNode;
  /** Stays under the title while the body scrolls, for search and filters. */
  headerBottom?: ReactNode;
}

function BackButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={useStyles().backButton}>
      <IconButton icon="arrow-back" label="Back" onPress={() => navigation.goBack()} />
    </View>
  );
}

export function ScreenHeader({
  title,
  large = false,
  headerRight,
  headerBottom,
}: ScreenHeaderProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const stackTitleVariant = useIsNarrowWindow() ? 'heading' : 'subtitle';
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <View style={styles.titleRow}>
        {!large && <BackButton />}
        <View style={styles.title}>
          {typeof title === 'string' ? (
            <Text
              role="heading"
              variant={large ? 'title' : stackTitleVariant}
              numberOfLines={2}
              maxFontSizeMultiplier={FIXED_BOX_FONT_SCALE}
            >
              {title}
            </Text>
          ) : (
            title
          )}
        </View>
        {headerRight}
      </View>
      {headerBottom}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  titleRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  backButton: { marginHorizontal: -spacing.xxs },
  title: { flex: 1 },
}));
