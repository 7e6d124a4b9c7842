import { addNotificationReceivedListener, getDevicePushTokenAsync } from 'expo-notifications';

import { createPushService } from './push';

jest.mock('expo-notifications', () => ({
  getDevicePushTokenAsync: jest.fn(),
  addNotificationReceivedListener: jest.fn(),
}));

const push = createPushService(jest.fn());
const content = { title: 'Vehicle waiting', body: null, data: { id: '7', aps: { badge: 1 } } };

function receiveNotification(trigger) {
  const handler = jest.fn();
  push.onMessage(handler);
  jest.mocked(addNotificationReceivedListener).mock.lastCall[0]({ request: { content, trigger } });
  return handler;
}

it('returns the device token with its platform', async () => {
  jest.mocked(getDevicePushTokenAsync).mockResolvedValue({ type: 'ios', data: 'a1b2' });

  expect(await push.getToken()).toEqual({ token: 'a1b2', platform: 'ios' });
});

it('has no token in a build without Firebase', async () => {
  jest.mocked(getDevicePushTokenAsync).mockRejectedValue(new Error('FirebaseApp is missing'));

  expect(await push.getToken()).toBeNull();
});

it('delivers a remote message with only its string data', () => {
  const handler = receiveNotification({ type: 'push' });

  expect(handler).toHaveBeenCalledWith({ title: 'Vehicle waiting', body: '', data: { id: '7' } });
});

it.each([null, { type: 'date' }])('ignores a local notification with trigger %j', (trigger) => {
  expect(receiveNotification(trigger)).not.toHaveBeenCalled();
});
