import type { ReactElement, ReactNode } from 'react';
import { useController, type ControllerRenderProps, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { spacing } from '../../theme';
import { toggleItem } from '../../utils/toggleItem';
import { DividedList } from '../Card';
import { OptionRow, RadioList, type Option } from '../OptionRow';
import type { Segment } from '../SegmentButton';
import { SegmentedControl } from '../SegmentedControl';
import { SwitchRow } from '../SwitchRow';
import { FieldFrame, type FieldProps } from './Field';

interface OptionGroupProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  /** For options that explain themselves. */
  hidesLabel?: boolean;
}

interface OptionFieldProps<Values extends FieldValues, Output, Item> extends OptionGroupProps<
  Values,
  Output
> {
  options: readonly Item[];
}

/** Frames a group of options and binds it to its form value. */
function OptionGroup<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  hidesLabel,
  children,
}: OptionGroupProps<Values, Output> & {
  children: (field: ControllerRenderProps<Values>) => ReactNode;
}): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame
      label={hidesLabel ? undefined : label}
      hint={hint}
      error={fieldState.error?.message}
    >
      {children(field)}
    </FieldFrame>
  );
}

/** Holds the value of one option. */
export function RadioField<Values extends FieldValues, Output>({
  options,
  ...groupProps
}: OptionFieldProps<Values, Output, Option>): ReactElement {
  return (
    <OptionGroup {...groupProps}>
      {({ value, onChange }) => (
        <RadioList options={options} value={value} onChoose={(option) => onChange(option.value)} />
      )}
    </OptionGroup>
  );
}

/** Holds an array of option values. */
export function CheckboxField<Values extends FieldValues, Output>({
  options,
  ...groupProps
}: OptionFieldProps<Values, Output, Option>): ReactElement {
  return (
    <OptionGroup {...groupProps}>
      {({ value: checkedValues, onChange }) => (
        <DividedList>
          {options.map(({ value, ...option }) => (
            <OptionRow
              key={value}
              {...option}
              role="checkbox"
              checked={checkedValues.includes(value)}
              onPress={() => onChange(toggleItem(checkedValues, value))}
            />
          ))}
        </DividedList>
      )}
    </OptionGroup>
  );
}

export function SegmentedField<Values extends FieldValues, Output>({
  options,
  ...groupProps
}: OptionFieldProps<Values, Output, Segment<string>>): ReactElement {
  return (
    <OptionGroup {...groupProps}>
      {({ value, onChange }) => (
        <SegmentedControl
          label={groupProps.label}
          options={options}
          value={value}
          onChange={onChange}
        />
      )}
    </OptionGroup>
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
