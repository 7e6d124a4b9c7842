import { addNotificationReceivedListener, getDevicePushTokenAsync } from 'expo-notifications';

import type { PushServiceFactory } from '../notifications';
import { getNotificationMessage } from './notificationMessage';

export const createPushService: PushServiceFactory = (saveToken) => ({
  async getToken() {
    try {
      const { type, data } = await getDevicePushTokenAsync();
      return { token: String(data), platform: type === 'ios' ? 'ios' : 'android' };
    } catch {
      // The call rejects in an Android build without Firebase credentials.
      return null;
    }
  },

  register: saveToken,

  onMessage(handler) {
    const subscription = addNotificationReceivedListener((notification) => {
      // The listener also receives the app's own local notifications.
      const { trigger } = notification.request;
      if (trigger && 'type' in trigger && trigger.type === 'push') {
        handler(getNotificationMessage(notification));
      }
    });
    return () => subscription.remove();
  },
});
