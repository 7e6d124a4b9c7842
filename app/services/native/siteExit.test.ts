import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import { localNotifications } from './localNotifications';
import { siteExit } from './siteExit';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-location', () => ({
  GeofencingEventType: { Enter: 1, Exit: 2 },
  requestForegroundPermissionsAsync: async () => ({ granted: false }),
  requestBackgroundPermissionsAsync: jest.fn(),
  startGeofencingAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({
  defineTask: jest.fn(),
  isTaskRegisteredAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('./localNotifications', () => ({ localNotifications: { showNotification: jest.fn() } }));

const { Enter, Exit } = Location.GeofencingEventType;
const [taskName, runTask] = jest.mocked(TaskManager.defineTask).mock.lastCall;

async function emitEvents(...eventTypes) {
  for (const eventType of eventTypes) {
    await runTask({ data: { eventType, region: { identifier: 'Riverside Plant' } }, error: null });
  }
}

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
});

it('monitors one region with the task defined at import', async () => {
  await siteExit.startMonitoring({ name: 'Riverside Plant', lat: 1, lng: 2, radiusM: 150 });

  expect(Location.startGeofencingAsync).toHaveBeenCalledWith(taskName, [
    { identifier: 'Riverside Plant', latitude: 1, longitude: 2, radius: 150 },
  ]);
});

it('reminds once when the phone leaves the site', async () => {
  await emitEvents(Enter, Exit, Exit);

  expect(jest.mocked(localNotifications.showNotification).mock.calls).toEqual([
    [expect.objectContaining({ body: expect.stringContaining('Riverside Plant') })],
  ]);
});

it('ignores the initial exit of a phone that is already outside', async () => {
  await emitEvents(Exit);

  expect(localNotifications.showNotification).not.toHaveBeenCalled();
});

it('discards the entry when monitoring stops', async () => {
  await emitEvents(Enter);

  await siteExit.stopMonitoring();
  await emitEvents(Exit);

  expect(localNotifications.showNotification).not.toHaveBeenCalled();
});

it.each([
  [true, 1],
  [false, 0],
])('with a registered task = %s, unregisters it %d times', async (isRegistered, expected) => {
  jest.mocked(TaskManager.isTaskRegisteredAsync).mockResolvedValue(isRegistered);

  await siteExit.stopMonitoring();

  expect(TaskManager.unregisterTaskAsync).toHaveBeenCalledTimes(expected);
});

it('does not ask for background location without foreground location', async () => {
  expect(await siteExit.requestPermission()).toBe('denied');
  expect(Location.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
});
