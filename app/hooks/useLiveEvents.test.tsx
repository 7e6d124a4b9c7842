import { act, screen, waitFor } from '@testing-library/react-native';

import { emitAppState } from '../../test/emitAppState';
import { emitLiveMessage } from '../../test/emitLiveMessage';
import { FakeApi } from '../../test/FakeApi';
import { renderScreen } from '../../test/renderScreen';
import { getMe, listNotifications, type NotificationPage } from '../api/generated';
import { LiveIndicator, NotificationBell } from '../components';
import { SESSION_TOKEN_KEY } from '../store/sessionStore';
import { useLiveEvents } from './useLiveEvents';

function LiveScreen() {
  useLiveEvents();
  return (
    <>
      <LiveIndicator />
      <NotificationBell />
    </>
  );
}

/** Loads a count of 1, after which the server has 2. */
async function renderStaleScreen() {
  const api = new FakeApi().setResponse(listNotifications, { items: [], unreadCount: 1 });
  const phone = await renderScreen(LiveScreen, { api });
  await screen.findByLabelText('Notifications, 1 unread');
  api.setResponse(listNotifications, { items: [], unreadCount: 2 });
  return phone;
}

it('refetches only the queries that an event names', async () => {
  const { api, services } = await renderStaleScreen();

  await emitLiveMessage(services, { type: 'refetch', topics: ['notifications'] });

  expect(await screen.findByLabelText('Notifications, 2 unread')).toBeOnTheScreen();
  expect(api.getRequests(getMe)).toHaveLength(1);
});

it('refetches what it may have missed when a connection becomes ready', async () => {
  const { services } = await renderStaleScreen();

  await emitLiveMessage(services, { type: 'ready' });

  expect(await screen.findByLabelText('Notifications, 2 unread')).toBeOnTheScreen();
  expect(screen.getByText('Live')).toBeOnTheScreen();
});

it('refetches a query whose first response predates the event', async () => {
  let sendFirstResponse = () => {};
  const firstResponse = new Promise<NotificationPage>((resolve) => {
    sendFirstResponse = () => resolve({ items: [], unreadCount: 1 });
  });
  const api = new FakeApi().setResponse(listNotifications, () => firstResponse);
  const { services } = await renderScreen(LiveScreen, { api });
  await waitFor(() => expect(api.getRequests(listNotifications)).toHaveLength(1));
  api.setResponse(listNotifications, { items: [], unreadCount: 2 });

  await emitLiveMessage(services, { type: 'refetch', topics: ['notifications'] });
  await act(async () => sendFirstResponse());

  expect(await screen.findByLabelText('Notifications, 2 unread')).toBeOnTheScreen();
});

it('shows that it is not live when the connection drops', async () => {
  const { services } = await renderStaleScreen();

  await act(async () => services.webSockets.connections[0]?.emitClose());

  expect(screen.getByText('Not live')).toBeOnTheScreen();
});

it('holds no connection in the background, and reconnects in the foreground', async () => {
  const { connections } = (await renderStaleScreen()).services.webSockets;

  await emitAppState('background');
  expect(connections.map(({ isClosed }) => isClosed)).toEqual([true]);

  await emitAppState('active');
  expect(connections.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

it('signs out when the server refuses the session', async () => {
  const { api, services } = await renderStaleScreen();
  api.setProblem(getMe, { status: 401 });

  await act(async () => services.webSockets.connections[0]?.emitClose(4401));

  await waitFor(() => expect(services.secureStorage.items.has(SESSION_TOKEN_KEY)).toBe(false));
});
