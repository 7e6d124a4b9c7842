import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { opacities } from '../theme';
import { DividedList } from './Card';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  description?: string;
}

const indicatorIcons = {
  radio: { checked: 'radio-button-on', unchecked: 'radio-button-off' },
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
} as const;

interface SelectionIndicatorProps {
  role: 'radio' | 'checkbox';
  checked: boolean;
}

export function SelectionIndicator({ role, checked }: SelectionIndicatorProps): ReactElement {
  const name = indicatorIcons[role][checked ? 'checked' : 'unchecked'];
  return <Icon name={name} size={24} color={checked ? 'info' : 'textSecondary'} />;
}

interface OptionRowProps extends SelectionIndicatorProps {
  label: string;
  description?: string;
  /** With a leading element, the indicator moves to the end of the row. */
  leading?: ReactNode;
  disabled?: boolean;
  onPress: () => void;
}

export function OptionRow({
  role,
  checked,
  label,
  description,
  leading,
  disabled,
  onPress,
}: OptionRowProps): ReactElement {
  const indicator = <SelectionIndicator role={role} checked={checked} />;
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={checked}
      accessibilityHint={description}
      disabled={disabled}
      onPress={() => onPress()}
      style={disabled && styles.disabled}
    >
      <ListRow
        title={label}
        subtitle={description}
        leading={leading ?? indicator}
        trailing={leading ? indicator : undefined}
      />
    </Touchable>
  );
}

interface RadioListProps<Value extends string> {
  options: readonly Option<Value>[];
  /** The value of the checked option. */
  value: Value | undefined;
  onChoose: (option: Option<Value>) => void;
  disabled?: boolean;
}

export function RadioList<Value extends string>({
  options,
  value,
  onChoose,
  disabled,
}: RadioListProps<Value>): ReactElement {
  return (
    <DividedList>
      {options.map((option) => (
        <OptionRow
          key={option.value}
          role="radio"
          label={option.label}
          description={option.description}
          checked={option.value === value}
          disabled={disabled}
          onPress={() => onChoose(option)}
        />
      ))}
    </DividedList>
  );
}

const styles = StyleSheet.create({ disabled: { opacity: opacities.disabled } });
