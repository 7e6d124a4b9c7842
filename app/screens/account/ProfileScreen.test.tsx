import { screen } from '@testing-library/react-native';

import { renderScreen } from '../../../test/renderScreen';
import { ProfileScreen } from './ProfileScreen';

it('shows who receives the requests of the user', async () => {
  await renderScreen(ProfileScreen, { user: { reportingHeadName: 'Ravi Menon' } });

  expect(screen.getByText('Ravi Menon')).toBeOnTheScreen();
});
