import type { ReactElement, ReactNode } from 'react';
import { Switch } from 'react-native';

import { useTheme } from '../theme';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  label: string;
  description?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({
  label,
  description,
  leading,
  value,
  onChange,
  disabled,
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      title={label}
      subtitle={description}
      leading={leading}
      trailing={
        <Switch
          aria-label={label}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          trackColor={{ false: colors.controlBorder, true: colors.primary }}
          thumbColor={colors.onPrimary}
          style={{ alignSelf: 'center' }}
        />
      }
    />
  );
}
