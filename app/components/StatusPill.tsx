import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FIXED_BOX_FONT_SCALE, radii, spacing, tones, useTheme, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** The label and tone of a status, for tables such as `Record<VisitorStatus, StatusAppearance>`. */
export interface StatusAppearance {
  label: string;
  tone: Tone;
}

interface StatusPillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  showsDot?: boolean;
}

export function StatusDot({ tone }: { tone: Tone }): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.dot, { backgroundColor: colors[tones[tone].foreground] }]} />;
}

export function StatusPill({
  label,
  tone = 'neutral',
  icon,
  showsDot,
}: StatusPillProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: colors[background] }]}>
      {showsDot && <StatusDot tone={tone} />}
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text
        variant="label"
        color={foreground}
        numberOfLines={1}
        maxFontSizeMultiplier={FIXED_BOX_FONT_SCALE}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
  dot: { width: 8, height: 8, borderRadius: radii.full },
});
