import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import type { SiteExitService } from '../location';
import { localNotifications } from './localNotifications';
import { getPermissionStatus } from './permissions';

const TASK_NAME = 'site-exit';
/** Holds the name of the monitored site while the phone is known to be inside it. */
const ENTERED_SITE_KEY = 'site-exit:entered-site';

interface GeofencingEvent {
  eventType: Location.GeofencingEventType;
  region: Location.LocationRegion;
}

/**
 * The system sends an exit as soon as monitoring starts outside the region, so only an exit that
 * follows an entry causes a reminder.
 */
async function handleGeofencingEvent({ eventType, region }: GeofencingEvent): Promise<void> {
  const siteName = region.identifier ?? '';
  if (eventType === Location.GeofencingEventType.Enter) {
    await AsyncStorage.setItem(ENTERED_SITE_KEY, siteName);
    return;
  }
  if ((await AsyncStorage.getItem(ENTERED_SITE_KEY)) !== siteName) {
    return;
  }
  await AsyncStorage.removeItem(ENTERED_SITE_KEY);
  await localNotifications.showNotification({
    title: 'You’re still punched in',
    body: `It looks like you left ${siteName}. Did you forget to punch out?`,
    data: { screen: 'Punch' },
  });
}

// The system may start the app only to run this task, so it is defined at module scope.
TaskManager.defineTask<GeofencingEvent>(TASK_NAME, async ({ data, error }) => {
  if (!error) {
    await handleGeofencingEvent(data);
  }
});

export const siteExit: SiteExitService = {
  async getPermission() {
    return getPermissionStatus(await Location.getBackgroundPermissionsAsync());
  },

  async requestPermission() {
    // Both systems grant background location only on top of foreground location.
    const isGranted =
      (await Location.requestForegroundPermissionsAsync()).granted &&
      (await Location.requestBackgroundPermissionsAsync()).granted;
    return isGranted ? 'granted' : 'denied';
  },

  async startMonitoring({ name, lat, lng, radiusM }) {
    await Location.startGeofencingAsync(TASK_NAME, [
      { identifier: name, latitude: lat, longitude: lng, radius: radiusM },
    ]);
  },

  async stopMonitoring() {
    // Unlike Location.stopGeofencingAsync, this also works after the permission was withdrawn.
    if (await TaskManager.isTaskRegisteredAsync(TASK_NAME)) {
      await TaskManager.unregisterTaskAsync(TASK_NAME);
    }
    await AsyncStorage.removeItem(ENTERED_SITE_KEY);
  },
};
