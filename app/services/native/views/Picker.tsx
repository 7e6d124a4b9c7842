import { Picker as SystemPicker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useTheme } from '../../../theme';
import type { PickerOption, PickerProps } from '../../views';
import { PickerSheet } from './PickerSheet';

function renderItem({ value, label }: PickerOption): ReactElement {
  return <SystemPicker.Item key={value} value={value} label={label} />;
}

function IosPicker({ options, value, onChange, ...sheetProps }: PickerProps): ReactElement {
  const { colors } = useTheme();
  const selectedOption = options.find((option) => option.value === value);
  return (
    <PickerSheet
      {...sheetProps}
      valueText={selectedOption?.label ?? ''}
      initialValue={(selectedOption ?? options[0])?.value ?? ''}
      onConfirm={onChange}
      renderControl={(draftValue, setDraftValue) => (
        <SystemPicker
          selectedValue={draftValue}
          onValueChange={(nextValue) => setDraftValue(nextValue)}
          itemStyle={{ color: colors.text }}
        >
          {options.map(renderItem)}
        </SystemPicker>
      )}
    />
  );
}

/** The system spinner lies over the field with transparent text, and opens its own dialog. */
function AndroidPicker(props: PickerProps): ReactElement {
  const { label, options, value, onChange, disabled, children } = props;
  const { colors } = useTheme();
  const hasSelection = options.some((option) => option.value === value);
  return (
    <View>
      <View aria-hidden>{children}</View>
      <SystemPicker
        accessibilityLabel={label}
        prompt={label}
        enabled={!disabled}
        selectedValue={value}
        onValueChange={(nextValue) => onChange(nextValue)}
        dropdownIconColor={colors.transparent}
        style={[StyleSheet.absoluteFill, { color: colors.transparent }]}
      >
        {/* Without this item the spinner preselects the first option and never reports it. */}
        {!hasSelection && <SystemPicker.Item value="" label="Choose one" enabled={false} />}
        {options.map(renderItem)}
      </SystemPicker>
    </View>
  );
}

export const Picker = Platform.OS === 'ios' ? IosPicker : AndroidPicker;
