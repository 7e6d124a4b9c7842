import SystemDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { endOfDay, format, parse, startOfDay } from 'date-fns';
import type { ReactElement } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';

import { Touchable } from '../../../components';
import { useTheme } from '../../../theme';
import { formatDate } from '../../../utils/format';
import { parsePlainDate, toPlainDate } from '../../../utils/plainDate';
import type { DateTimePickerProps } from '../../views';
import { system } from '../system';
import { PickerSheet } from './PickerSheet';

type Mode = DateTimePickerProps['mode'];

const TIME_PATTERN = 'HH:mm';
/** Times are shown on a fixed date, because today may lack an hour in the device's zone. */
const TIME_REFERENCE_DATE = parsePlainDate('2001-01-10');

function parseValue(value: string, mode: Mode): Date {
  return mode === 'date' ? parsePlainDate(value) : parse(value, TIME_PATTERN, TIME_REFERENCE_DATE);
}

function formatValue(date: Date, mode: Mode): string {
  return mode === 'date' ? toPlainDate(date) : format(date, TIME_PATTERN);
}

function getLimits(props: DateTimePickerProps): { minimumDate?: Date; maximumDate?: Date } {
  return {
    minimumDate: props.minimumDate ? startOfDay(parsePlainDate(props.minimumDate)) : undefined,
    maximumDate: props.maximumDate ? endOfDay(parsePlainDate(props.maximumDate)) : undefined,
  };
}

/** An empty field opens at the present, or at the nearest date inside its limits. */
function getInitialValue(props: DateTimePickerProps): string {
  const now = new Date();
  const { minimumDate, maximumDate } = getLimits(props);
  const earliest = minimumDate && minimumDate > now ? minimumDate : now;
  const initialDate = maximumDate && maximumDate < earliest ? maximumDate : earliest;
  return props.value || formatValue(initialDate, props.mode);
}

function getValueText({ value, mode }: DateTimePickerProps): string {
  return value && mode === 'date' ? formatDate(value, 'long') : value;
}

function IosDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { label, mode, onChange, disabled, children } = props;
  const { colors, scheme } = useTheme();
  return (
    <PickerSheet
      label={label}
      valueText={getValueText(props)}
      initialValue={getInitialValue(props)}
      onConfirm={onChange}
      disabled={disabled}
      renderControl={(draftValue, setDraftValue) => (
        <SystemDateTimePicker
          {...getLimits(props)}
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={parseValue(draftValue, mode)}
          onValueChange={(_event, date) => setDraftValue(formatValue(date, mode))}
          accentColor={colors.info}
          themeVariant={scheme}
          style={styles.control}
        />
      )}
    >
      {children}
    </PickerSheet>
  );
}

function AndroidDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { label, mode, onChange, disabled, children } = props;

  function openDialog(): void {
    Keyboard.dismiss();
    DateTimePickerAndroid.open({
      ...getLimits(props),
      mode,
      value: parseValue(getInitialValue(props), mode),
      is24Hour: system.uses24HourClock(),
      // Unlike onChange, this is not called when the dialog is dismissed.
      onValueChange: (_event, date) => onChange(formatValue(date, mode)),
    });
  }

  return (
    <Touchable
      aria-label={label}
      aria-valuetext={getValueText(props)}
      disabled={disabled}
      onPress={openDialog}
    >
      {children}
    </Touchable>
  );
}

export const DateTimePicker = Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker;

const styles = StyleSheet.create({ control: { alignSelf: 'center' } });
