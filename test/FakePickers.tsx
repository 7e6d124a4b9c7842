import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import type { DateTimePickerProps, PickerProps } from '../app/services';

function PickerInput(props: Omit<PickerProps, 'options'>): ReactElement {
  const { label, value, onChange, disabled, children } = props;
  return (
    <View>
      {children}
      <TextInput aria-label={label} value={value} onChangeText={onChange} editable={!disabled} />
    </View>
  );
}

/** Choose with `fireEvent.changeText(screen.getByLabelText(label), '2027-03-08')`. */
export function FakeDateTimePicker(props: DateTimePickerProps): ReactElement {
  return <PickerInput {...props} />;
}

/** Choose with `fireEvent.changeText(screen.getByLabelText(label), optionLabel)`. */
export function FakePicker({ options, onChange, ...props }: PickerProps): ReactElement {
  function selectOption(optionLabel: string): void {
    const option = options.find(({ label }) => label === optionLabel);
    if (option === undefined) {
      throw new Error(`Picker "${props.label}" has no option with label "${optionLabel}"`);
    }
    onChange(option.value);
  }

  return <PickerInput {...props} onChange={selectOption} />;
}
