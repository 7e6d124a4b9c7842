import { fireEventAsync, screen } from '@testing-library/react-native';

/** Waits for the text input or picker labelled `label` and sets its value. */
export async function fillField(label: string, value: string): Promise<void> {
  await fireEventAsync.changeText(await screen.findByLabelText(label), value);
}

/** Waits for the radio button, checkbox or tab called `name` and presses it. */
export async function pressOption(
  role: 'radio' | 'checkbox' | 'tab',
  name: string | RegExp,
): Promise<void> {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

export async function setSwitch(label: string, isOn: boolean): Promise<void> {
  await fireEventAsync.press(await screen.findByRole('switch', { name: label, checked: !isOn }));
}
