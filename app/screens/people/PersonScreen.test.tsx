import { screen } from '@testing-library/react-native';

import { FakeApi } from '../../../test/FakeApi';
import { buildUser } from '../../../test/fixtures/account';
import { buildSite } from '../../../test/fixtures/sites';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { getUser, listSites, resendInvite, signOutUser, updateUser } from '../../api/generated';
import { PersonScreen } from './PersonScreen';

function renderPerson(overrides: Parameters<typeof buildUser>[0] = {}) {
  const person = buildUser({ id: 'user-daniel', fullName: 'Daniel Kim', ...overrides });
  const api = new FakeApi()
    .setResponse(getUser, person)
    .setResponse(updateUser, person)
    .setResponse(resendInvite, person)
    .setResponse(signOutUser, person)
    .setResponse(listSites, { items: [buildSite()] });
  return renderScreen(PersonScreen, {
    api,
    params: { userId: person.id },
    user: { roles: ['admin'] },
  });
}

it('names the sites of a guard', async () => {
  await renderPerson({ roles: ['guard'], siteIds: ['site-riverside'] });

  expect(await screen.findByText('Riverside Plant')).toBeOnTheScreen();
});

it('resends the invite', async () => {
  const { api } = await renderPerson({ status: 'invited' });

  await pressButton('Resend invite');

  await screen.findByText('Invite sent again');
  expect(api.getRequests(resendInvite)[0].path).toEqual({ id: 'user-daniel' });
});

it('signs a person out everywhere after confirmation', async () => {
  const { api } = await renderPerson();

  await pressButton('Sign out everywhere');
  await pressButton('Sign Daniel out');

  await screen.findByText('Daniel Kim is signed out everywhere');
  expect(api.getRequests(signOutUser)[0].path).toEqual({ id: 'user-daniel' });
});

it.each([
  ['Deactivate', true],
  ['Reactivate', false],
])('flips the active flag after %s is confirmed', async (verb, active) => {
  const { api } = await renderPerson({ active });

  await pressButton(verb);
  await pressButton(`${verb} Daniel`);

  await screen.findByText(/^Daniel Kim is/);
  expect(api.getRequests(updateUser)[0].body).toEqual({ active: !active });
});

it('shows why a deactivation was refused', async () => {
  const { api } = await renderPerson();
  api.setProblem(updateUser, { userMessage: 'Add another admin first' });

  await pressButton('Deactivate');
  await pressButton('Deactivate Daniel');

  expect(await screen.findByRole('alert')).toHaveTextContent('Add another admin first');
});
