import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { useServices } from '../../context/ServicesContext';
import { useFormatter } from '../../hooks/useFormatter';
import { formatDate } from '../../utils/format';
import { ChoiceSheet } from '../ChoiceSheet';
import type { Option } from '../OptionRow';
import { FieldButton, FieldFrame, FieldValue, type FieldProps } from './Field';

// Every field of this file holds a string, which is empty while nothing is chosen.
interface PickerFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  placeholder?: string;
}

interface SelectFieldProps<Values extends FieldValues, Output> extends PickerFieldProps<
  Values,
  Output
> {
  options: readonly Option[];
}

/** A short list in the system picker. */
export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  placeholder,
  ...frameProps
}: SelectFieldProps<Values, Output>): ReactElement {
  const { Picker } = useServices().views;
  const { field, fieldState } = useController({ control, name });
  const text = options.find((option) => option.value === field.value)?.label;
  return (
    <FieldFrame {...frameProps} error={fieldState.error?.message}>
      <Picker
        label={frameProps.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      >
        <FieldValue
          text={text}
          placeholder={placeholder}
          icon="chevron-down"
          hasError={fieldState.invalid}
        />
      </Picker>
    </FieldFrame>
  );
}

/** A long list in a searchable sheet. */
export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  searchPlaceholder,
  ...buttonProps
}: SelectFieldProps<Values, Output> & { searchPlaceholder?: string }): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const text = options.find((option) => option.value === field.value)?.label;
  return (
    <>
      <FieldButton
        {...buttonProps}
        text={text}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      <ChoiceSheet
        visible={isOpen}
        title={buttonProps.label}
        options={options}
        value={field.value}
        searchPlaceholder={searchPlaceholder}
        onChoose={(option) => field.onChange(option.value)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

interface DateFieldProps<Values extends FieldValues, Output> extends PickerFieldProps<
  Values,
  Output
> {
  minimumDate?: string;
  maximumDate?: string;
}

/** Holds `YYYY-MM-DD`. */
export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  placeholder,
  minimumDate,
  maximumDate,
  ...frameProps
}: DateFieldProps<Values, Output>): ReactElement {
  const { DateTimePicker } = useServices().views;
  const { field, fieldState } = useController({ control, name });
  const text = field.value && formatDate(field.value, frameProps.fill ? 'short' : 'full');
  return (
    <FieldFrame {...frameProps} error={fieldState.error?.message}>
      <DateTimePicker
        mode="date"
        label={frameProps.label}
        value={field.value}
        onChange={field.onChange}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
      >
        <FieldValue
          text={text}
          placeholder={placeholder}
          icon="calendar-outline"
          hasError={fieldState.invalid}
        />
      </DateTimePicker>
    </FieldFrame>
  );
}

/** Holds `HH:MM`. */
export function TimeField<Values extends FieldValues, Output>({
  control,
  name,
  placeholder,
  ...frameProps
}: PickerFieldProps<Values, Output>): ReactElement {
  const { DateTimePicker } = useServices().views;
  const { formatWallTime } = useFormatter();
  const { field, fieldState } = useController({ control, name });
  const text = field.value && formatWallTime(field.value);
  return (
    <FieldFrame {...frameProps} error={fieldState.error?.message}>
      <DateTimePicker
        mode="time"
        label={frameProps.label}
        value={field.value}
        onChange={field.onChange}
      >
        <FieldValue
          text={text}
          placeholder={placeholder}
          icon="time-outline"
          hasError={fieldState.invalid}
        />
      </DateTimePicker>
    </FieldFrame>
  );
}
