import type { CSSProperties, ReactElement } from 'react';
import { View } from 'react-native';

import type { DateTimePickerProps, PickerProps } from '../../app/services';

// The browser's control lies invisibly over the app's closed field and receives its presses.
const overlayStyle: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  opacity: 0,
  cursor: 'pointer',
};

export function BrowserDateTimePicker(props: DateTimePickerProps): ReactElement {
  return (
    <View>
      {props.children}
      <input
        type={props.mode}
        aria-label={props.label}
        value={props.value}
        min={props.minimumDate}
        max={props.maximumDate}
        disabled={props.disabled}
        style={overlayStyle}
        onClick={(event) => event.currentTarget.showPicker()}
        onChange={({ target }) => {
          // A phone's picker cannot be cleared, so the app never receives an empty value.
          if (target.value !== '') props.onChange(target.value);
        }}
      />
    </View>
  );
}

export function BrowserPicker(props: PickerProps): ReactElement {
  return (
    <View>
      {props.children}
      <select
        aria-label={props.label}
        value={props.value}
        disabled={props.disabled}
        style={overlayStyle}
        onChange={({ target }) => props.onChange(target.value)}
      >
        {props.options.map(({ value, label }) => (
          <option key={value} value={value} label={label} />
        ))}
        <option value="" hidden />
      </select>
    </View>
  );
}
