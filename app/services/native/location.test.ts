import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { location } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));
jest.useFakeTimers();

const library = jest.mocked(Location);
const coords = { latitude: 0, longitude: 13.4, accuracy: 8 };

describe('permission', () => {
  it.each([
    [{ granted: true, ios: { accuracy: 'full' } }, 'precise'],
    [{ granted: true, ios: { accuracy: 'reduced' } }, 'approximate'],
    [{ granted: true, android: { accuracy: 'coarse' } }, 'approximate'],
    [{ granted: false, canAskAgain: true }, 'undetermined'],
    [{ granted: false, canAskAgain: false }, 'denied'],
  ])('maps %j to %s', async (response, expected) => {
    library.getForegroundPermissionsAsync.mockResolvedValue(response);

    expect(await location.getPermission()).toBe(expected);
  });

  it('reports a refused prompt as denied although Android would ask again', async () => {
    library.requestForegroundPermissionsAsync.mockResolvedValue({
      granted: false,
      canAskAgain: true,
    });

    expect(await location.requestPermission()).toBe('denied');
  });
});

describe('getFix', () => {
  it('returns the reading with its mock flag', async () => {
    const timestamp = Date.now();
    library.getCurrentPositionAsync.mockResolvedValue({ coords, timestamp, mocked: true });

    const expected = { lat: 0, lng: 13.4, accuracyM: 8, timestampMs: timestamp, isMocked: true };
    expect(await location.getFix()).toEqual(expected);
  });

  it.each([
    ['android', 0],
    ['ios', 300_000],
  ] as const)('on %s, ages a fix stamped 5 minutes ago by %i ms', async (platform, expected) => {
    jest.replaceProperty(Platform, 'OS', platform);
    library.getCurrentPositionAsync.mockResolvedValue({ coords, timestamp: Date.now() - 300_000 });

    const fix = await location.getFix();

    expect(Date.now() - fix!.timestampMs).toBe(expected);
  });

  it('discards a reading without an accuracy', async () => {
    library.getCurrentPositionAsync.mockResolvedValue({ coords: { ...coords, accuracy: null } });

    expect(await location.getFix()).toBeNull();
  });

  it('resolves null when location is switched off', async () => {
    library.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

    expect(await location.getFix()).toBeNull();
  });

  it('times out after 10 s', async () => {
    library.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

    const fix = location.getFix();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(await fix).toBeNull();
  });
});
