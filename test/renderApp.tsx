import { act, fireEventAsync, render, screen } from '@testing-library/react-native';

import { App } from '../app/App';
import { preparePhone, TEST_API_URL, type Phone, type PhoneOptions } from './preparePhone';
import { setActEnvironment } from './setActEnvironment';

/** Renders the whole app. To restart it, call `screen.unmount()` and pass the same `services`. */
export async function renderApp(options: PhoneOptions = {}): Promise<Phone> {
  // Navigation transitions and sync retries run on their own timers, outside any act() scope.
  setActEnvironment(false);

  const phone = await preparePhone(options);
  render(<App services={phone.services} apiUrl={TEST_API_URL} />);
  await act(async () => undefined);
  return phone;
}

export async function openTab(name: string): Promise<void> {
  await fireEventAsync.press(await screen.findByLabelText(name));
}
