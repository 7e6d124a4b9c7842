import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import { createThemedStyles, opacities, radii, shadows } from '../theme';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  description?: string;
  /** Left out in a narrow window, where the text needs the width. */
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, since the system's own control is under 44 high. */
export function SwitchRow({
  label,
  description,
  leading,
  value,
  onChange,
  disabled,
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const isNarrowWindow = useIsNarrowWindow();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={disabled && styles.disabled}
    >
      <ListRow
        title={label}
        subtitle={description}
        leading={!isNarrowWindow && leading}
        trailing={
          <View style={[styles.track, value && styles.trackOn]}>
            <View style={styles.thumb} />
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { width: 50, padding: 3, borderRadius: radii.full, backgroundColor: colors.controlBorder },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radii.full,
    backgroundColor: colors.onPrimary,
    boxShadow: shadows.raised,
  },
  disabled: { opacity: opacities.disabled },
}));
