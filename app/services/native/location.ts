import * as Location from 'expo-location';
import { Platform } from 'react-native';

import type { LocationFix, LocationPermission, LocationService } from '../location';
import { getPermissionStatus } from './permissions';
import { waitWithTimeout } from './waitWithTimeout';

const FIX_TIMEOUT_MS = 10_000;

function getLocationPermission(response: Location.LocationPermissionResponse): LocationPermission {
  const status = getPermissionStatus(response);
  if (status !== 'granted') {
    return status;
  }
  const isApproximate =
    response.ios?.accuracy === 'reduced' || response.android?.accuracy === 'coarse';
  return isApproximate ? 'approximate' : 'precise';
}

/**
 * Android reports the provider's time, which can be GPS time, so a wrong device clock would make
 * every fix look stale. At `Accuracy.High` expo-location accepts no cached fix older than 2 s there,
 * so the time of receipt replaces it. iOS sets no such limit, and keeps the reported time.
 */
function getDeviceTimestampMs(reportedTimestampMs: number): number {
  return Platform.OS === 'android' ? Date.now() : reportedTimestampMs;
}

/** Returns null for a reading without a valid accuracy, which the geofence formula needs. */
function createFix({ coords, timestamp, mocked }: Location.LocationObject): LocationFix | null {
  if (coords.accuracy === null || coords.accuracy < 0) {
    return null;
  }
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    timestampMs: getDeviceTimestampMs(timestamp),
    isMocked: mocked ?? false,
  };
}

export const location: LocationService = {
  async getPermission() {
    return getLocationPermission(await Location.getForegroundPermissionsAsync());
  },

  async requestPermission() {
    const response = await Location.requestForegroundPermissionsAsync();
    return response.granted ? getLocationPermission(response) : 'denied';
  },

  async getFix() {
    try {
      const reading = Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
      const result = await waitWithTimeout(reading, FIX_TIMEOUT_MS);
      return result.status === 'done' ? createFix(result.value) : null;
    } catch {
      // The call rejects when location is switched off or the permission is missing.
      return null;
    }
  },
};
