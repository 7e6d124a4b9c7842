import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/createFakeServices';
import { emitLiveMessage } from '../../../test/emitLiveMessage';
import { FakeApi } from '../../../test/FakeApi';
import { buildNotification } from '../../../test/fixtures/approvals';
import { renderScreen } from '../../../test/renderScreen';
import { listNotifications, markNotificationRead, registerPushToken } from '../../api/generated';
import { NotificationBell } from '../../components';
import { useLiveEvents } from '../../hooks/useLiveEvents';
import { useNotificationAlerts } from './useNotificationAlerts';

const earlier = buildNotification();
const arrival = buildNotification({
  id: 'arrival',
  title: 'Your visitor has arrived',
  subject: { type: 'visitor', id: 'visit' },
});

function AlertingScreen() {
  useLiveEvents();
  useNotificationAlerts();
  return <NotificationBell />;
}

/** Loads an inbox with `earlier`, after which the server also has `arrival`. */
async function renderBeforeArrival(services = createFakeServices()) {
  const api = new FakeApi()
    .setResponse(listNotifications, { items: [earlier], unreadCount: 1 })
    .setResponse(markNotificationRead)
    .setResponse(registerPushToken);
  const rendered = await renderScreen(AlertingScreen, { api, services });
  await screen.findByLabelText('Notifications, 1 unread');
  api.setResponse(listNotifications, { items: [arrival, earlier], unreadCount: 2 });
  return rendered;
}

async function renderAfterLiveEvent(services = createFakeServices()) {
  const rendered = await renderBeforeArrival(services);
  await emitLiveMessage(services, { type: 'refetch', topics: ['notifications'] });
  await screen.findByLabelText('Notifications, 2 unread');
  return rendered;
}

it('raises a local notification only for the entry that a live event brings', async () => {
  const { services } = await renderAfterLiveEvent();

  await waitFor(() =>
    expect(services.localNotifications.shownMessages).toMatchObject([{ title: arrival.title }]),
  );
});

it('raises none when the permission is denied', async () => {
  const services = createFakeServices();
  services.localNotifications.permission = 'denied';

  await renderAfterLiveEvent(services);

  expect(services.localNotifications.shownMessages).toEqual([]);
});

it('opens the subject of a tapped notification', async () => {
  const { services, navigations } = await renderAfterLiveEvent();
  const { localNotifications } = services;
  await waitFor(() => expect(localNotifications.shownMessages).toHaveLength(1));

  await act(async () => localNotifications.emitTap(localNotifications.shownMessages[0]!.data));

  expect(navigations).toEqual([{ name: 'Visitor', params: { visitorId: 'visit' } }]);
});

it('refetches the inbox on a push without showing it a second time', async () => {
  const { services } = await renderBeforeArrival();

  await act(async () =>
    services.push.sendMessage({
      title: arrival.title,
      body: '',
      data: { notificationId: arrival.id },
    }),
  );

  expect(await screen.findByLabelText('Notifications, 2 unread')).toBeOnTheScreen();
  expect(services.localNotifications.shownMessages).toEqual([]);
});

it('registers the push token of the phone', async () => {
  const services = createFakeServices();
  services.push.token = { token: 'device-token', platform: 'ios' };

  const { api } = await renderBeforeArrival(services);

  expect(api.getRequests(registerPushToken)).toMatchObject([{ body: services.push.token }]);
});

it('registers nothing in a build without push credentials', async () => {
  const { api } = await renderBeforeArrival();

  expect(api.getRequests(registerPushToken)).toEqual([]);
});
