import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { spacing } from '../../theme';
import { toggleItem } from '../../utils/toggleItem';
import { DividedList } from '../Card';
import { OptionRow, RadioList, type Option } from '../OptionRow';
import { SegmentedControl, type Segment } from '../SegmentedControl';
import { SwitchRow } from '../SwitchRow';
import { FieldFrame, type FieldProps } from './Field';

interface OptionFieldProps<Values extends FieldValues, Output, Item> extends FieldProps<
  Values,
  Output
> {
  options: readonly Item[];
  /** For options that explain themselves. */
  hidesLabel?: boolean;
}

/** Holds the value of one option. */
export function RadioField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
  hidesLabel,
}: OptionFieldProps<Values, Output, Option>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame
      label={hidesLabel ? undefined : label}
      hint={hint}
      error={fieldState.error?.message}
    >
      <RadioList
        options={options}
        value={field.value}
        onChoose={({ value }) => field.onChange(value)}
      />
    </FieldFrame>
  );
}

/** Holds an array of option values. */
export function CheckboxField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
  hidesLabel,
}: OptionFieldProps<Values, Output, Option>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const checkedValues: string[] = field.value;
  return (
    <FieldFrame
      label={hidesLabel ? undefined : label}
      hint={hint}
      error={fieldState.error?.message}
    >
      <DividedList>
        {options.map(({ value, ...option }) => (
          <OptionRow
            key={value}
            {...option}
            role="checkbox"
            checked={checkedValues.includes(value)}
            onPress={() => field.onChange(toggleItem(checkedValues, value))}
          />
        ))}
      </DividedList>
    </FieldFrame>
  );
}

export function SegmentedField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
  hidesLabel,
}: OptionFieldProps<Values, Output, Segment<string>>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame
      label={hidesLabel ? undefined : label}
      hint={hint}
      error={fieldState.error?.message}
    >
      <SegmentedControl
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame error={fieldState.error?.message}>
      {/* The card around a field already pads it. */}
      <View style={{ marginVertical: -spacing.sm }}>
        <SwitchRow label={label} description={hint} value={field.value} onChange={field.onChange} />
      </View>
    </FieldFrame>
  );
}
