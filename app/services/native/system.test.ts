import { getCalendars } from 'expo-localization';
import { Appearance, Share } from 'react-native';

import { system } from './system';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

it.each([
  [true, true],
  [null, false],
])('maps the 24-hour preference %s to %s', (uses24hourClock, expected) => {
  jest.mocked(getCalendars).mockReturnValue([{ uses24hourClock }]);

  expect(system.uses24HourClock()).toBe(expected);
});

it.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('applies the appearance %s as the color scheme %s', (appearance, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  system.setAppearance(appearance);

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});

it('shares a link inside the message, since Android ignores the url field', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const content = { title: 'Visitor pass', message: 'Your pass: https://example.com/pass' };

  await system.openShareSheet(content);

  expect(share.mock.lastCall[0]).toEqual(content);
});
