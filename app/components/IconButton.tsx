import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  createThemedStyles,
  FIXED_BOX_FONT_SCALE,
  opacities,
  radii,
  shadows,
  sizes,
  spacing,
} from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_BADGE_COUNT = 99;

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. Include the meaning of `badgeCount` in it. */
  label: string;
  onPress: () => void;
  /** `floating` is for a button over a map. */
  variant?: 'muted' | 'plain' | 'floating';
  badgeCount?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'muted',
  badgeCount = 0,
  disabled = false,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.target, disabled && styles.disabled]}
    >
      <View style={[styles.circle, styles[variant]]}>
        <Icon name={icon} color={variant === 'muted' ? 'textSecondary' : 'text'} />
      </View>
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text variant="label" color="onPrimary" maxFontSizeMultiplier={FIXED_BOX_FONT_SCALE}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { width: sizes.touchTarget, height: sizes.touchTarget },
  circle: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  muted: { margin: spacing.xxs, backgroundColor: colors.muted },
  plain: { backgroundColor: colors.transparent },
  floating: { backgroundColor: colors.surface, boxShadow: shadows.raised },
  disabled: { opacity: opacities.disabled },
  badge: {
    position: 'absolute',
    top: -2,
    right: 0,
    minWidth: 18,
    minHeight: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.badge,
  },
}));
