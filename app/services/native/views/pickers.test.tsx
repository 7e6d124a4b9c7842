import SystemDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { Picker as SystemPicker } from '@react-native-picker/picker';
import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimePicker } from './DateTimePicker';
import { Picker } from './Picker';

jest.mock('expo-localization', () => ({ getCalendars: () => [{ uses24hourClock: true }] }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('@react-native-picker/picker', () => ({
  Picker: Object.assign(
    jest.fn(({ children }) => children),
    { Item: jest.fn(() => null) },
  ),
}));

const isIos = Platform.OS === 'ios';
const onChange = jest.fn();

function renderPicker(picker) {
  render(picker, { wrapper: NavigationContainer });
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

beforeEach(() => jest.clearAllMocks());

describe('DateTimePicker', () => {
  /** Returns the props of the system control. */
  function openPicker(props) {
    renderPicker(<DateTimePicker label="Start" onChange={onChange} {...props} />);
    pressButton('Start');
    return jest.mocked(isIos ? SystemDateTimePicker : DateTimePickerAndroid.open).mock.lastCall[0];
  }

  it.each([
    ['date', '2027-03-08', '2027-03-09'],
    ['time', '09:00', '23:45'],
  ])('reports the chosen %s without a time zone', (mode, value, expected) => {
    const control = openPicker({ mode, value });

    act(() => control.onValueChange({}, new Date(2027, 2, 9, 23, 45)));
    if (isIos) pressButton('Done');

    expect(onChange.mock.calls).toEqual([[expected]]);
  });

  it('opens an empty field at its minimum date when that is in the future', () => {
    const control = openPicker({ mode: 'date', value: '', minimumDate: '2099-03-08' });

    expect(control.value).toEqual(new Date(2099, 2, 8, 12));
  });

  it('allows the whole of the maximum date', () => {
    const control = openPicker({ mode: 'date', value: '', maximumDate: '2027-03-08' });

    expect(control.maximumDate).toEqual(new Date(2027, 2, 8, 23, 59, 59, 999));
  });
});

describe('Picker', () => {
  const options = [
    { value: 'car', label: 'Car' },
    { value: 'bike', label: 'Bike' },
  ];

  beforeEach(() => {
    renderPicker(<Picker label="Type" options={options} value="" onChange={onChange} />);
    if (isIos) pressButton('Type');
  });

  it('reports the chosen option', () => {
    act(() => jest.mocked(SystemPicker).mock.lastCall[0].onValueChange('bike', 1));
    if (isIos) pressButton('Done');

    expect(onChange.mock.calls).toEqual([['bike']]);
  });

  if (isIos) {
    it('chooses the first option when the wheel is not moved', () => {
      pressButton('Done');

      expect(onChange).toHaveBeenCalledWith('car');
    });
  } else {
    it('starts an empty field on a disabled placeholder', () => {
      const [firstItem] = jest.mocked(SystemPicker.Item).mock.calls[0];

      expect(firstItem).toMatchObject({ value: '', enabled: false });
    });
  }
});
