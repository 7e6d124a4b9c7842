import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/createFakeServices';
import { createPunchQueue } from '../../../test/createPunchQueue';
import { buildQueuedPunch } from '../../../test/fixtures/punch';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { MoreScreen } from './MoreScreen';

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
