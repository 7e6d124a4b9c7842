import { act, screen, waitFor } from '@testing-library/react-native';

import { createPunchQueue } from '../test/createPunchQueue';
import { emitAppState } from '../test/emitAppState';
import { FakePunchServer } from '../test/FakePunchServer';
import { pressOption } from '../test/fillField';
import { createServicesAtGate, GATE_TAG_ID } from '../test/fixtures/punch';
import { pressButton } from '../test/pressButton';
import { openTab, renderApp } from '../test/renderApp';
import { createPunch, signOut, syncPunches } from './api/generated';

async function openPunchTab() {
  const server = new FakePunchServer();
  const phone = await renderApp({ api: server.api, services: createServicesAtGate() });
  await openTab('Punch');
  await screen.findByText(/^Inside Riverside Plant/);
  return { server, ...phone };
}

async function queuePunchOffline() {
  const phone = await openPunchTab();
  act(() => phone.services.network.setOnline(false));
  await pressButton('Punch in');
  await screen.findByText('Saved on this phone');
  return phone;
}

it('sends a queued punch once when the connection returns', async () => {
  const { server, api, services } = await queuePunchOffline();

  act(() => services.network.setOnline(true));

  expect(await screen.findByText('Your punch was sent')).toBeOnTheScreen();
  expect(api.getRequests(syncPunches)).toHaveLength(1);
  expect(server.events).toMatchObject([{ direction: 'in', offlineQueued: true }]);
});

it('starts offline with the cached site and the state after the waiting punch', async () => {
  const { api, services } = await queuePunchOffline();
  screen.unmount();

  await renderApp({ api, services });
  await openTab('Punch');

  expect(await screen.findByText(/^Inside Riverside Plant/)).toBeOnTheScreen();
  expect(screen.getByText('1 punch waiting to sync')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Punch out' })).toBeOnTheScreen();
});

it('keeps no readable punch, site or name in storage', async () => {
  const { services } = await queuePunchOffline();

  const storedText = JSON.stringify([...services.keyValueStorage.items]);

  expect(storedText).toContain('.punch.v1.');
  for (const secret of [GATE_TAG_ID, 'direction', '12.97', 'Riverside', 'Asha Rao']) {
    expect(storedText).not.toContain(secret);
  }
});

it('records one punch when the app is killed between send and reply', async () => {
  const { server, api, services } = await openPunchTab();
  api.setResponse(createPunch, ({ body }) => {
    server.storePunch(body);
    return new Promise<never>(() => undefined);
  });
  await pressButton('Punch in');
  await waitFor(() => expect(server.events).toHaveLength(1));
  screen.unmount();

  await renderApp({ api, services });

  await waitFor(() => expect(api.getRequests(syncPunches)).toHaveLength(1));
  expect(server.events).toHaveLength(1);
});

it('keeps the punch through a 401 during sync, and sends it after the next sign-in', async () => {
  const { server, api, services } = await queuePunchOffline();
  api.setProblem(syncPunches, { status: 401 });
  act(() => services.network.setOnline(true));
  await screen.findByLabelText('Work email');
  screen.unmount();
  server.restoreResponses();

  await renderApp({ api, services });

  await waitFor(() => expect(server.events).toHaveLength(1));
});

it('neither shows nor sends the queue when a second user signs in', async () => {
  const { services } = await queuePunchOffline();
  screen.unmount();
  services.network.setOnline(true);

  const { api } = await renderApp({
    api: new FakePunchServer().api,
    services,
    user: { id: 'user-omar' },
  });
  await openTab('Punch');

  expect(await screen.findByText('Not punched in')).toBeOnTheScreen();
  expect(screen.queryByText(/waiting to sync/)).not.toBeOnTheScreen();
  expect(api.getRequests(syncPunches)).toEqual([]);
});

it('keeps the queue unsent when an offline sign-out later reaches the server', async () => {
  const { api, services } = await queuePunchOffline();
  api.setResponse(signOut);
  await pressButton('Done');
  await openTab('More');
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
  await screen.findByLabelText('Work email');

  act(() => services.network.setOnline(true));

  await waitFor(() => expect(api.getRequests(signOut)).toHaveLength(1));
  const queue = createPunchQueue(services);
  await queue.loadPunches();
  expect(queue.store.getState().punches).toHaveLength(1);
  expect(api.getRequests(syncPunches)).toEqual([]);
});

it('retries by itself after a server error', async () => {
  const { server, api, services } = await queuePunchOffline();
  api.setProblem(syncPunches, { status: 503 });
  act(() => services.network.setOnline(true));
  await waitFor(() => expect(api.getRequests(syncPunches)).not.toEqual([]));

  server.restoreResponses();

  expect(await screen.findByText('Your punch was sent')).toBeOnTheScreen();
});

it('syncs on the return to the foreground, and not in the background', async () => {
  const { server, services } = await queuePunchOffline();
  await emitAppState('background');
  await act(async () => services.network.setOnline(true));
  expect(server.events).toEqual([]);

  await emitAppState('active');

  await waitFor(() => expect(server.events).toHaveLength(1));
});

it('opens the saved punches from a tap on their reminder', async () => {
  const { localNotifications } = (await queuePunchOffline()).services;
  const reminder = localNotifications.reminders.get('waitingPunches.user-asha');

  act(() => localNotifications.emitTap(reminder!.data));

  expect(await screen.findByText('Saved punches')).toBeOnTheScreen();
});

it.each([
  ['Tap tag', 'nfc', 'isReading'],
  ['Scan QR', 'camera', 'isRunning'],
  ['Nearby', 'beacons', 'isScanning'],
] as const)('stops the reader of "%s" when the Punch tab is left', async (label, service, flag) => {
  const { services } = await openPunchTab();
  services.nfc.tagId = null;
  services.camera.code = null;
  services.beacons.beacon = null;
  await pressOption('tab', label);
  await pressButton('Punch in');
  await waitFor(() => expect(services[service]).toHaveProperty(flag, true));

  await openTab('More');

  expect(services[service]).toHaveProperty(flag, false);
});
