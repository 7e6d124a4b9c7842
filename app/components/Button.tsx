import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { opacities, radii, sizes, spacing, useTheme, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant =
  'primary' | 'secondary' | 'outline' | 'danger' | 'dangerSecondary' | 'inverse' | 'text';

const variants: Record<
  ButtonVariant,
  { background: ColorName; label: ColorName; border?: ColorName }
> = {
  primary: { background: 'primary', label: 'onPrimary' },
  secondary: { background: 'muted', label: 'text' },
  outline: { background: 'surface', label: 'text', border: 'border' },
  danger: { background: 'dangerSolid', label: 'onPrimary' },
  dangerSecondary: { background: 'dangerTint', label: 'danger' },
  inverse: { background: 'onPrimary', label: 'primaryStrong' },
  text: { background: 'transparent', label: 'info' },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** `secondary` is for a surface, `outline` for the screen background, `inverse` for a blue card. */
  variant?: ButtonVariant;
  icon?: IconName;
  /** 44 high, for headers and cards. */
  compact?: boolean;
  /** Shares the width of a row equally with its siblings. */
  fill?: boolean;
  loading?: boolean;
  disabled?: boolean;
  /** Replaces `label` for screen readers when several buttons show the same text. */
  'aria-label'?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact = false,
  fill = false,
  loading = false,
  disabled = false,
  'aria-label': accessibleName = label,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, label: labelColor, border = 'transparent' } = variants[variant];
  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: colors[background], borderColor: colors[border] },
        compact && styles.compact,
        fill && styles.fill,
        disabled && styles.disabled,
      ]}
    >
      {loading && <ActivityIndicator aria-hidden size="small" color={colors[labelColor]} />}
      {!loading && icon && <Icon name={icon} size={compact ? 18 : 20} color={labelColor} />}
      <Text
        variant={compact ? 'bodyStrong' : 'button'}
        color={labelColor}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  compact: { minHeight: sizes.touchTarget, gap: spacing.xs, paddingHorizontal: spacing.md },
  fill: { flex: 1, paddingHorizontal: spacing.xs },
  disabled: { opacity: opacities.disabled },
  label: { flexShrink: 1 },
});
