import { act, fireEventAsync, render, screen, within } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { DeviceEventEmitter, Keyboard, KeyboardAvoidingView, Platform } from 'react-native';

import { FakeApi } from '../test/FakeApi';
import { fillField } from '../test/fillField';
import { pressButton } from '../test/pressButton';
import { renderScreen } from '../test/renderScreen';
import { requestSignInCode } from './api/generated';
import { FieldButton, TextField, ToastHost } from './components';
import { SignInScreen } from './screens/signIn/SignInScreen';
import { showToast } from './store/toastStore';

const WINDOW_HEIGHT = 800;
const KEYBOARD_HEIGHT = 300;

async function openKeyboard() {
  const layout = { x: 0, y: 0, width: 390, height: WINDOW_HEIGHT };
  for (const view of screen.UNSAFE_getAllByType(KeyboardAvoidingView)) {
    await fireEventAsync(view.children[0], 'layout', {
      persist: jest.fn(),
      nativeEvent: { layout },
    });
  }
  const eventName = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
  const endCoordinates = { screenY: WINDOW_HEIGHT - KEYBOARD_HEIGHT, height: KEYBOARD_HEIGHT };
  await act(async () => DeviceEventEmitter.emit(eventName, { endCoordinates }));
}

/** Returns the bottom padding of the keyboard-avoiding view that contains `text`. */
function getKeyboardPadding(text: string) {
  const views = screen.UNSAFE_getAllByType(KeyboardAvoidingView);
  return views.find((view) => within(view).queryByText(text))?.instance.state.bottom;
}

function ReasonField() {
  const { control } = useForm({ defaultValues: { reason: '' } });
  return <TextField multiline control={control} name="reason" label="Reason" />;
}

it('shows a toast above a keyboard that is already open', async () => {
  render(<ToastHost />);
  await openKeyboard();

  await act(async () => showToast('No connection', 'error'));

  expect(getKeyboardPadding('No connection')).toBe(KEYBOARD_HEIGHT);
});

it('keeps the code step above the keyboard that the email step opened', async () => {
  await renderScreen(SignInScreen, { api: new FakeApi().setResponse(requestSignInCode, {}) });
  await openKeyboard();

  await fillField('Work email', 'asha@example.com');
  await pressButton('Send code');
  await screen.findByText('Check your email');

  expect(getKeyboardPadding('Check your email')).toBe(KEYBOARD_HEIGHT);
});

it('lets the form scroll in place of a multiline field', () => {
  render(<ReasonField />);

  expect(screen.getByLabelText('Reason')).toHaveProp('scrollEnabled', false);
});

it('closes the keyboard when a field opens a sheet', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  render(<FieldButton label="Host" text={undefined} onPress={jest.fn()} />);

  await pressButton('Host');

  expect(dismissKeyboard).toHaveBeenCalled();
});
