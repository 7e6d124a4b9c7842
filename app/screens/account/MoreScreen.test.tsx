import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/createFakeServices';
import { createPunchQueue } from '../../../test/createPunchQueue';
import { pressOption } from '../../../test/fillField';
import { buildQueuedPunch } from '../../../test/fixtures/punch';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { colorsByScheme } from '../../theme';
import { AppearanceScreen } from './AppearanceScreen';
import { MoreScreen } from './MoreScreen';
import { ProfileScreen } from './ProfileScreen';

it('opens the profile from the name', async () => {
  const { navigations } = await renderScreen(MoreScreen);

  await pressButton('Profile, Asha Rao');

  expect(navigations).toEqual([{ name: 'Profile' }]);
});

it('shows an employee neither workplace nor admin rows', async () => {
  await renderScreen(MoreScreen);

  const headings = screen.getAllByRole('heading').map(({ props }) => props.children);
  expect(headings).toEqual(['More', 'This phone']);
});

it('says at sign-out that waiting punches stay on this phone', async () => {
  const services = createFakeServices();
  await createPunchQueue(services).submitPunch(buildQueuedPunch(), { isOnline: false });
  await renderScreen(MoreScreen, { services });

  await pressButton('Sign out');

  expect(screen.getByText('1 punch not sent yet')).toBeOnTheScreen();
  expect(screen.getByText(/stay on this phone/)).toBeOnTheScreen();
});

it('shows in the profile who receives the requests of the user', async () => {
  await renderScreen(ProfileScreen, { user: { reportingHeadName: 'Ravi Menon' } });

  expect(screen.getByText('Ravi Menon')).toBeOnTheScreen();
});

it('keeps the chosen appearance after a restart', async () => {
  const { services } = await renderScreen(AppearanceScreen);
  await pressOption('radio', 'Dark');
  screen.unmount();

  await renderScreen(AppearanceScreen, { services });

  expect(screen.getByRole('heading')).toHaveStyle({ color: colorsByScheme.dark.text });
});
