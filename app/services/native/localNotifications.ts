import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { LocalNotificationService } from '../notifications';
import { getNotificationMessage } from './notificationMessage';
import { getPermissionStatus } from './permissions';

/** Matches `defaultChannel` in app.config.ts, which remote messages use. */
const CHANNEL_ID = 'default';

// Without a handler, a notification that arrives in the foreground is discarded.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android shows neither the permission prompt nor a banner without a channel. Idempotent. */
async function createChannel(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Requests and reminders',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

export const localNotifications: LocalNotificationService = {
  async getPermission() {
    return getPermissionStatus(await Notifications.getPermissionsAsync());
  },

  async requestPermission() {
    // On Android even a request that shows no prompt briefly sends the app to the background.
    const status = await localNotifications.getPermission();
    if (status !== 'undetermined') return status;
    await createChannel();
    return (await Notifications.requestPermissionsAsync()).granted ? 'granted' : 'denied';
  },

  async showNotification(message) {
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      content: { ...message, sound: true },
      trigger: { channelId: CHANNEL_ID },
    });
  },

  async scheduleReminder({ id, at, ...message }) {
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { ...message, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: at,
        channelId: CHANNEL_ID,
      },
    });
  },

  cancelReminder: (id) => Notifications.cancelScheduledNotificationAsync(id),

  onTap(handler) {
    function handleResponse({ notification }: Notifications.NotificationResponse): void {
      // Otherwise the next subscriber, after a sign-in, would receive the same tap again.
      Notifications.clearLastNotificationResponse();
      handler(getNotificationMessage(notification).data);
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
