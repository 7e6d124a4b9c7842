import { FakeApi } from '../../test/FakeApi';
import { FakeSecureStorage } from '../../test/FakeStorage';
import { FakeSystem } from '../../test/FakeSystem';
import { buildToken } from '../../test/fixtures/account';
import { createSessionStore } from '../store/sessionStore';
import { configureApiClient } from './client';
import { getMe } from './generated';
import { client } from './generated/client.gen';

async function setUpClient(status: number, system = new FakeSystem()) {
  const sessionStore = createSessionStore(new FakeSecureStorage());
  await sessionStore.getState().startSession(buildToken('user-omar'));
  configureApiClient({
    apiUrl: 'https://lintel.test/',
    getToken: () => sessionStore.getState().session?.token,
    onUnauthorized: sessionStore.getState().handleUnauthorized,
    uses24HourClock: () => system.uses24HourClock(),
  });
  client.setConfig({ adapter: new FakeApi().setProblem(getMe, { status }).adapter });
  return sessionStore;
}

it('ends the session whose request got a 401', async () => {
  const sessionStore = await setUpClient(401);

  await expect(getMe()).rejects.toThrow();

  expect(sessionStore.getState().session).toBeNull();
});

it('keeps the session when a request of an earlier session gets a 401', async () => {
  const sessionStore = await setUpClient(401);

  await expect(getMe({ auth: buildToken('user-asha') })).rejects.toThrow();

  expect(sessionStore.getState().session?.userId).toBe('user-omar');
});

it('keeps the session on a 403', async () => {
  const sessionStore = await setUpClient(403);

  await expect(getMe()).rejects.toThrow();

  expect(sessionStore.getState().session).not.toBeNull();
});

it('gives every request a timeout of 15 s', async () => {
  await setUpClient(500);

  await expect(getMe()).rejects.toMatchObject({ config: { timeout: 15_000 } });
});

it.each([
  [false, '12h'],
  [true, '24h'],
])('reads the 24-hour setting %s at each request and sends %s', async (is24HourClock, expected) => {
  const system = new FakeSystem();
  await setUpClient(500, system);

  system.is24HourClock = is24HourClock;

  await expect(getMe()).rejects.toMatchObject({
    config: { headers: { 'Clock-Format': expected } },
  });
});
