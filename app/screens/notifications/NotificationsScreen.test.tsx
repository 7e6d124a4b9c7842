import { screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/createFakeServices';
import { FakeApi } from '../../../test/FakeApi';
import { buildNotification } from '../../../test/fixtures/approvals';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import {
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
  type Notification,
  type NotificationSubject,
} from '../../api/generated';
import { NotificationsScreen } from './NotificationsScreen';

function renderInbox(items: Notification[], services = createFakeServices()) {
  const unreadCount = items.filter(({ readAt }) => !readAt).length;
  const api = new FakeApi()
    .setResponse(listNotifications, { items, unreadCount })
    .setResponse(markNotificationRead)
    .setResponse(markAllNotificationsRead);
  return renderScreen(NotificationsScreen, { api, services });
}

it('says which notifications are unread', async () => {
  await renderInbox([
    buildNotification(),
    buildNotification({ id: 'read', title: 'Card issued', readAt: '2027-01-13T10:00:00Z' }),
  ]);

  expect(await screen.findByRole('button', { name: /^Unread\. Leave request/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Card issued/ })).toBeOnTheScreen();
});

it.each<[NotificationSubject, string, object | undefined]>([
  [
    { type: 'correction', date: '2027-01-12', inTime: '08:55' },
    'CorrectionForm',
    { date: '2027-01-12', inTime: '08:55' },
  ],
  [
    { type: 'approval', approvalKind: 'vehicle' },
    'Tabs',
    { screen: 'Approvals', params: { kind: 'vehicle' } },
  ],
  [{ type: 'attendanceDay', date: '2027-01-12' }, 'AttendanceDay', { date: '2027-01-12' }],
  [{ type: 'attendanceRequest', id: 'request' }, 'AttendanceRequests', undefined],
  [{ type: 'card' }, 'MyCard', undefined],
  [{ type: 'leave', id: 'request' }, 'LeaveRequest', { requestId: 'request' }],
  [{ type: 'leave' }, 'Leave', undefined],
  [{ type: 'visitor', id: 'visit' }, 'Visitor', { visitorId: 'visit' }],
  [{ type: 'vehicle', id: 'log' }, 'VehicleLog', { logId: 'log' }],
])('opens the subject %j in %s', async (subject, name, params) => {
  const { navigations } = await renderInbox([buildNotification({ subject })]);

  await pressButton(/Leave request approved/);

  expect(navigations).toEqual([{ name, params }]);
});

it('marks a notification as read when it is opened', async () => {
  const { api } = await renderInbox([buildNotification({ id: 'opened' })]);

  await pressButton(/Leave request approved/);

  await waitFor(() => expect(api.getRequests(markNotificationRead)[0]?.path.id).toBe('opened'));
});

it('marks all as read', async () => {
  const { api } = await renderInbox([buildNotification()]);

  await pressButton('Mark all as read');

  expect(await screen.findByText('All marked as read')).toBeOnTheScreen();
  expect(api.getRequests(markAllNotificationsRead)).toHaveLength(1);
});

it('shows an empty inbox', async () => {
  await renderInbox([]);

  expect(await screen.findByText('Nothing yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Mark all as read' })).toBeNull();
});

it('offers the system settings when alerts are denied', async () => {
  const services = createFakeServices();
  services.localNotifications.permission = 'denied';

  await renderInbox([], services);

  expect(await screen.findByText('Open Settings')).toBeOnTheScreen();
});
