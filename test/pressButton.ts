import { fireEventAsync, screen } from '@testing-library/react-native';

/** Waits for the enabled button called `name`, presses it and flushes the resulting updates. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await fireEventAsync.press(await screen.findByRole('button', { name, disabled: false }));
}
