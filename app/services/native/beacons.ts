import { Linking, PermissionsAndroid, Platform } from 'react-native';
import { BleManager, ScanMode, State } from 'react-native-ble-plx';

import {
  MIN_BEACON_RSSI_DBM,
  type Beacon,
  type BeaconScanOptions,
  type BeaconScanResult,
  type BeaconService,
  type BluetoothStatus,
} from '../beacons';
import { parseBeacon } from './beaconFrames';
import { waitWithTimeout } from './waitWithTimeout';

const SCAN_TIMEOUT_MS = 10_000;
/** How long a scan continues after the first beacon in range, in case another gate is nearer. */
const COMPARISON_WINDOW_MS = 1000;
const ANDROID_12_API_LEVEL = 31;

/** Unknown and Resetting are absent: they are transient, and another state follows. */
const STATUS_BY_STATE: Partial<Record<State, BluetoothStatus>> = {
  [State.Unsupported]: 'unsupported',
  [State.Unauthorized]: 'denied',
  [State.PoweredOff]: 'off',
  [State.PoweredOn]: 'on',
};

let manager: BleManager | undefined;

/** Constructing the manager shows the iOS permission prompt, so it waits for the first use. */
function getManager(): BleManager {
  manager ??= new BleManager();
  return manager;
}

/** Android treats a beacon scan as a location reading, so it needs precise location too. */
async function requestAndroidPermissions(apiLevel: number): Promise<boolean> {
  const { PERMISSIONS, RESULTS } = PermissionsAndroid;
  const permissions = [PERMISSIONS.ACCESS_COARSE_LOCATION, PERMISSIONS.ACCESS_FINE_LOCATION];
  if (apiLevel >= ANDROID_12_API_LEVEL) {
    permissions.push(PERMISSIONS.BLUETOOTH_SCAN, PERMISSIONS.BLUETOOTH_CONNECT);
  }
  const results = await PermissionsAndroid.requestMultiple(permissions);
  return permissions.every((permission) => results[permission] === RESULTS.GRANTED);
}

/** Appends each gate beacon to `readings`, and resolves shortly after the first one in range. */
function collectReadings(uuids: readonly string[], readings: Beacon[]): Promise<void> {
  return new Promise((resolve, reject) => {
    // Without duplicates, iOS reports a beacon once, and misses its signal rising on approach.
    const options = { allowDuplicates: true, scanMode: ScanMode.LowLatency };
    getManager()
      .startDeviceScan(null, options, (error, device) => {
        if (error) return reject(error);
        const beacon = device && parseBeacon(device, uuids);
        if (!beacon) return;
        readings.push(beacon);
        if (beacon.rssi > MIN_BEACON_RSSI_DBM) setTimeout(resolve, COMPARISON_WINDOW_MS);
      })
      .catch(reject);
  });
}

function selectStrongestBeacon(readings: readonly Beacon[]): BeaconScanResult {
  const [beacon] = [...readings].sort((first, second) => second.rssi - first.rssi);
  if (beacon === undefined) {
    return { status: 'notFound' };
  }
  return beacon.rssi > MIN_BEACON_RSSI_DBM ? { status: 'found', beacon } : { status: 'tooFar' };
}

async function runScan({ uuids, signal }: BeaconScanOptions): Promise<BeaconScanResult> {
  const readings: Beacon[] = [];
  try {
    const scan = collectReadings(uuids, readings);
    const { status } = await waitWithTimeout(scan, SCAN_TIMEOUT_MS, signal);
    return status === 'cancelled' ? { status } : selectStrongestBeacon(readings);
  } finally {
    await getManager().stopDeviceScan();
  }
}

export const beacons: BeaconService = {
  async requestAccess() {
    if (Platform.OS === 'android' && !(await requestAndroidPermissions(Platform.Version))) {
      return 'denied';
    }
    // On iOS the state stays Unknown until the user answers the permission prompt.
    return new Promise((resolve) => {
      const emitCurrentState = true;
      const subscription = getManager().onStateChange((state) => {
        const status = STATUS_BY_STATE[state];
        if (!status) return;
        subscription.remove();
        resolve(status);
      }, emitCurrentState);
    });
  },

  onStatusChange(listener) {
    const subscription = getManager().onStateChange((state) => {
      const status = STATUS_BY_STATE[state];
      if (status) listener(status);
    });
    return () => subscription.remove();
  },

  openBluetoothSettings() {
    // iOS has no public link to its Bluetooth page.
    return Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.BLUETOOTH_SETTINGS')
      : Linking.openSettings();
  },

  findBeacon: (options) => runScan(options).catch(() => ({ status: 'failed' })),
};
