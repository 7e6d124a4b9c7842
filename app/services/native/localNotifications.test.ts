import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { localNotifications } from './localNotifications';

let mockLastResponse = null;

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ granted: false, canAskAgain: true })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: () => mockLastResponse,
  clearLastNotificationResponse: () => (mockLastResponse = null),
}));

const library = jest.mocked(Notifications);
const [foregroundHandler] = library.setNotificationHandler.mock.lastCall;
const response = { notification: { request: { content: { data: { screen: 'Punch' } } } } };

beforeEach(() => jest.clearAllMocks());

it('shows notifications that arrive in the foreground', async () => {
  expect(await foregroundHandler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

it('creates the channel that the permission prompt needs on Android only', async () => {
  await localNotifications.requestPermission();

  const expected = Platform.OS === 'android' ? 1 : 0;
  expect(library.setNotificationChannelAsync).toHaveBeenCalledTimes(expected);
});

it('does not request a permission that is already granted', async () => {
  library.getPermissionsAsync.mockResolvedValueOnce({ granted: true });

  expect(await localNotifications.requestPermission()).toBe('granted');
  expect(library.requestPermissionsAsync).not.toHaveBeenCalled();
});

it('schedules a reminder under its ID, so that it can be replaced', async () => {
  const at = new Date('2027-03-08T20:30:00Z');

  await localNotifications.scheduleReminder({ id: 'auto-out', at, title: '', body: '', data: {} });

  expect(library.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    identifier: 'auto-out',
    trigger: { type: 'date', date: at },
  });
});

it('reports a tap while the app is running', () => {
  const handler = jest.fn();
  localNotifications.onTap(handler);

  library.addNotificationResponseReceivedListener.mock.lastCall[0](response);

  expect(handler).toHaveBeenCalledWith({ screen: 'Punch' });
});

it('reports the tap that launched the app to the first subscription only', () => {
  mockLastResponse = response;
  const handler = jest.fn();

  localNotifications.onTap(handler);
  localNotifications.onTap(handler);

  expect(handler.mock.calls).toEqual([[{ screen: 'Punch' }]]);
});
