import { act, screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns';

import { createFakeServices } from '../test/createFakeServices';
import { FakeApi } from '../test/FakeApi';
import { buildOrganization, buildToken, buildUser } from '../test/fixtures/account';
import { pressButton } from '../test/pressButton';
import { openTab, renderApp } from '../test/renderApp';
import { getMe, renewSession, signOut } from './api/generated';
import { SESSION_TOKEN_KEY } from './store/sessionStore';

async function signOutFromMore() {
  await openTab('More');
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
  await screen.findByLabelText('Work email');
}

it('signs out on a 401, and says so', async () => {
  const { services } = await renderApp({ api: new FakeApi().setProblem(getMe, { status: 401 }) });

  expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
  expect(services.secureStorage.items.has(SESSION_TOKEN_KEY)).toBe(false);
});

it('revokes the token on the server at sign-out', async () => {
  const { api, services } = await renderApp({ api: new FakeApi().setResponse(signOut) });
  const token = services.secureStorage.items.get(SESSION_TOKEN_KEY);

  await signOutFromMore();

  expect(api.getRequests(signOut)).toMatchObject([{ token }]);
});

it('erases the offline cache at sign-out, even without a connection', async () => {
  const { services } = await renderApp();
  const listCacheEntries = () =>
    [...services.keyValueStorage.items.keys()].filter((name) => name.includes('.cache.'));
  await waitFor(() => expect(listCacheEntries()).not.toEqual([]));
  act(() => services.network.setOnline(false));

  await signOutFromMore();

  await waitFor(() => expect(listCacheEntries()).toEqual([]));
});

it.each([
  [30, 1],
  [89, 0],
])('with %i days left, renews the session %i times', async (remainingDays, expected) => {
  const services = createFakeServices();
  const oldToken = buildToken('user-asha', addDays(Date.now(), remainingDays));
  const newToken = buildToken('user-asha');
  services.secureStorage.items.set(SESSION_TOKEN_KEY, oldToken);
  const api = new FakeApi().setResponse(renewSession, { token: newToken, expiresAt: '' });

  await renderApp({ api, services, user: null });
  await openTab('More');

  expect(api.getRequests(renewSession)).toHaveLength(expected);
  expect(services.secureStorage.items.get(SESSION_TOKEN_KEY)).toBe(expected ? newToken : oldToken);
});

it('offers Retry when the first load of the account fails', async () => {
  const { api } = await renderApp({ api: new FakeApi().setNetworkError(getMe) });
  await screen.findByText('Can’t reach your workplace');
  const serverTime = new Date().toISOString();
  api.setResponse(getMe, { user: buildUser(), organization: buildOrganization(), serverTime });

  await pressButton('Retry');

  expect(await screen.findByLabelText('More')).toBeOnTheScreen();
});
