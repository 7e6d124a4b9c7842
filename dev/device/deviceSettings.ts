import type {
  BluetoothStatus,
  LocationPermission,
  NfcStatus,
  PermissionStatus,
} from '../../app/services';
import { addOffset } from '../../app/utils/geo';
import type { FakeServices } from '../../test/createFakeServices';
import type { PhysicalGate } from '../DevApi';

/** What is in range of a reader: the gate's own tag or code, a foreign one, or nothing. */
export type ReaderTarget = 'gate' | 'unknown' | 'none';

/** The simulated phone's surroundings and system settings. */
export interface DeviceSettings {
  /** The gate at which the phone stands. */
  gate: PhysicalGate | null;
  /** The distance from the center of the gate's site. */
  distanceM: number;
  accuracyM: number;
  fix: 'real' | 'mocked' | 'none';
  locationPermission: LocationPermission;
  nfcStatus: NfcStatus;
  nfcTarget: ReaderTarget;
  cameraPermission: PermissionStatus;
  cameraTarget: ReaderTarget;
  bluetoothStatus: BluetoothStatus;
  beaconTarget: ReaderTarget;
  beaconRssi: number;
  isOnline: boolean;
  is24HourClock: boolean;
}

export const DEFAULT_SETTINGS: DeviceSettings = {
  gate: null,
  distanceM: 60,
  accuracyM: 8,
  fix: 'real',
  locationPermission: 'precise',
  nfcStatus: 'on',
  nfcTarget: 'gate',
  cameraPermission: 'granted',
  cameraTarget: 'gate',
  bluetoothStatus: 'on',
  beaconTarget: 'gate',
  beaconRssi: -58,
  isOnline: true,
  is24HourClock: false,
};

// Used until the organization has a gate, and for the `unknown` targets.
const DEFAULT_CENTER = { lat: 12.9716, lng: 77.5946 };
const UNKNOWN_TAG_ID = '04D2C1B0A99880';
const UNKNOWN_QR_CODE = 'https://example.com/menu';
const UNKNOWN_BEACON = { uuid: 'f7826da6-4fa2-4e98-8024-bc5b71e0893e', major: 9, minor: 9 };

function selectTarget<Value>(
  target: ReaderTarget,
  gateValue: Value | null | undefined,
  unknownValue: Value,
): Value | null {
  return { gate: gateValue ?? unknownValue, unknown: unknownValue, none: null }[target];
}

export function applySettings(settings: DeviceSettings, fakes: FakeServices): void {
  const { gate, distanceM, accuracyM } = settings;

  const offset = { eastM: 0.6 * distanceM, northM: -0.8 * distanceM };
  const position = { ...addOffset(gate ?? DEFAULT_CENTER, offset), accuracyM };
  fakes.location.position = settings.fix === 'none' ? null : position;
  fakes.location.isMocked = settings.fix === 'mocked';
  fakes.location.permission = settings.locationPermission;

  fakes.nfc.status = settings.nfcStatus;
  fakes.nfc.tagId = selectTarget(settings.nfcTarget, gate?.nfcTagId, UNKNOWN_TAG_ID);
  fakes.cardEmulation.available = settings.nfcStatus === 'on';

  fakes.camera.permission = settings.cameraPermission;
  fakes.camera.code = selectTarget(settings.cameraTarget, gate?.qrPayload, UNKNOWN_QR_CODE);

  const beacon = selectTarget(settings.beaconTarget, gate?.beacon, UNKNOWN_BEACON);
  fakes.beacons.beacon = beacon && { ...beacon, rssi: settings.beaconRssi };
  fakes.beacons.setStatus(settings.bluetoothStatus);

  fakes.system.is24HourClock = settings.is24HourClock;
}
