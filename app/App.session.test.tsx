import { act, screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns';

import { createFakeServices, type FakeServices } from '../test/createFakeServices';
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

describe('a sign-out that does not reach the server', () => {
  async function signOutOffline() {
    const { api, services } = await renderApp();
    api.setResponse(signOut);
    const token = services.secureStorage.items.get(SESSION_TOKEN_KEY)!;
    await screen.findByLabelText('More');
    act(() => services.network.setOnline(false));
    await signOutFromMore();
    return { api, services, token };
  }

  async function waitUntilErased({ secureStorage }: FakeServices, token: string) {
    await waitFor(() => expect([...secureStorage.items.values()].join()).not.toContain(token));
  }

  it('is the only request when the connection returns', async () => {
    const { api, services, token } = await signOutOffline();
    api.requestLog.length = 0;

    act(() => services.network.setOnline(true));

    await waitUntilErased(services, token);
    expect(api.requestLog).toEqual(['POST /auth/sign-out']);
    expect(api.getRequests(signOut)).toMatchObject([{ token }]);
  });

  it('is retried after a server error', async () => {
    const { api, services, token } = await signOutOffline();
    api.setProblem(signOut, { status: 503 });
    act(() => services.network.setOnline(true));
    await waitFor(() => expect(api.getRequests(signOut)).toHaveLength(1));

    api.setResponse(signOut);

    await waitUntilErased(services, token);
    expect(api.getRequests(signOut)).toMatchObject([{ token }, { token }]);
  });

  it('is sent after a restart', async () => {
    const { api, services, token } = await signOutOffline();
    screen.unmount();
    services.network.setOnline(true);

    await renderApp({ api, services, user: null });

    await waitUntilErased(services, token);
    expect(api.getRequests(signOut)).toMatchObject([{ token }]);
  });

  it('is sent with its own token while another user is signed in', async () => {
    const { services, token } = await signOutOffline();
    screen.unmount();
    services.network.setOnline(true);
    const api = new FakeApi().setResponse(signOut);

    await renderApp({ api, services, user: { id: 'user-omar' } });

    await waitUntilErased(services, token);
    await screen.findByLabelText('More');
    expect(api.getRequests(signOut)).toMatchObject([{ token }]);
    expect(api.getRequests(getMe).map((request) => request.token)).not.toContain(token);
  });

  it('leaves another user signed in when the session has already ended', async () => {
    const { services, token } = await signOutOffline();
    screen.unmount();
    services.network.setOnline(true);
    const api = new FakeApi().setProblem(signOut, { status: 401 });

    await renderApp({ api, services, user: { id: 'user-omar' } });

    await waitUntilErased(services, token);
    expect(await screen.findByLabelText('More')).toBeOnTheScreen();
  });

  it('is completed at the next start when the app was killed before erasing the token', async () => {
    const { api, services, token } = await signOutOffline();
    screen.unmount();
    services.secureStorage.items.set(SESSION_TOKEN_KEY, token);

    await renderApp({ api, services, user: null });

    expect(await screen.findByLabelText('Work email')).toBeOnTheScreen();
    expect(services.secureStorage.items.has(SESSION_TOKEN_KEY)).toBe(false);
  });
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
