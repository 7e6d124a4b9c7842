import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Ellipse, Path } from 'react-native-svg';

import { createThemedStyles, radii, spacing, useTheme } from '../theme';
import { Text } from './Text';

const CORNERS_PATH =
  'M2 22V10a8 8 0 0 1 8-8h12M78 2h12a8 8 0 0 1 8 8v12M98 78v12a8 8 0 0 1-8 8H78M22 98H10a8 8 0 0 1-8-8V78';

interface ViewfinderProps {
  /** What to aim the camera at. */
  hint: string;
  /** Selects the guide: corners for a code, an oval for a face. */
  target?: 'code' | 'face';
  /** Sets the size: the viewfinder has none of its own. */
  style?: StyleProp<ViewStyle>;
  /** A camera view with `style={StyleSheet.absoluteFill}`. */
  children: ReactNode;
}

/** Draws an aiming guide and a hint over a camera view. */
export function Viewfinder({
  hint,
  target = 'code',
  style,
  children,
}: ViewfinderProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.viewfinder, style]}>
      {children}
      <View style={styles.overlay}>
        <View style={styles.guide} aria-hidden>
          <Svg
            width="100%"
            height="100%"
            viewBox="0 0 100 100"
            fill="none"
            stroke={colors.onPrimary}
            strokeLinecap="round"
          >
            {target === 'code' ? (
              <Path d={CORNERS_PATH} strokeWidth={1.8} />
            ) : (
              <Ellipse cx={50} cy={50} rx={38} ry={48} strokeWidth={1.2} />
            )}
          </Svg>
        </View>
        <View style={styles.hint}>
          <Text variant="captionStrong" color="onPrimary" align="center">
            {hint}
          </Text>
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewfinder: {
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.cameraBackground,
  },
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
    pointerEvents: 'none',
  },
  guide: { flex: 1, alignSelf: 'stretch', maxHeight: 240 },
  hint: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.scrim,
  },
}));
