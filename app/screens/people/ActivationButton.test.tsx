import { act, screen } from '@testing-library/react-native';
import { create } from 'zustand';

import { buildUser } from '../../../test/fixtures/account';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { ActivationButton } from './ActivationButton';

it('does not turn an open deactivation into a reactivation when another admin is first', async () => {
  const usePerson = create(() => buildUser({ fullName: 'Daniel Kim', active: true }));
  function LiveActivationButton() {
    return <ActivationButton person={usePerson()} />;
  }
  await renderScreen(LiveActivationButton);
  await pressButton('Deactivate');

  await act(async () => usePerson.setState({ active: false }));

  expect(screen.getByRole('button', { name: 'Reactivate' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Reactivate Daniel' })).toBeNull();
});
