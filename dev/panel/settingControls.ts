import type { DeviceSettings, ReaderTarget } from '../device/deviceSettings';

type SettingKey = Exclude<keyof DeviceSettings, 'gate'>;

/** A setting, with its values by label. */
type SettingControl = {
  [Key in SettingKey]: { key: Key; label: string; options: Record<string, DeviceSettings[Key]> };
}[SettingKey];

const TARGETS: Record<string, ReaderTarget> = {
  "The gate's": 'gate',
  'An unknown one': 'unknown',
  None: 'none',
};

export const SETTING_CONTROLS: SettingControl[] = [
  { key: 'isOnline', label: 'Network', options: { Online: true, Offline: false } },
  {
    key: 'distanceM',
    label: 'From site center',
    options: { '0 m': 0, '60 m': 60, '140 m': 140, '250 m': 250, '2 km': 2000, '40 km': 40_000 },
  },
  {
    key: 'accuracyM',
    label: 'Accuracy',
    options: { '±8 m': 8, '±40 m': 40, '±150 m': 150, '±3 km': 3000 },
  },
  { key: 'fix', label: 'Location fix', options: { Real: 'real', Mocked: 'mocked', None: 'none' } },
  {
    key: 'locationPermission',
    label: 'Location access',
    options: {
      Precise: 'precise',
      Approximate: 'approximate',
      Denied: 'denied',
      'Not asked yet': 'undetermined',
    },
  },
  { key: 'nfcStatus', label: 'NFC', options: { On: 'on', Off: 'off', Absent: 'unsupported' } },
  { key: 'nfcTarget', label: 'Tag in range', options: TARGETS },
  {
    key: 'cameraPermission',
    label: 'Camera access',
    options: { Granted: 'granted', Denied: 'denied', 'Not asked yet': 'undetermined' },
  },
  { key: 'cameraTarget', label: 'QR code in view', options: TARGETS },
  {
    key: 'bluetoothStatus',
    label: 'Bluetooth',
    options: { On: 'on', Off: 'off', Denied: 'denied', Absent: 'unsupported' },
  },
  { key: 'beaconTarget', label: 'Beacon in range', options: TARGETS },
  {
    key: 'beaconRssi',
    label: 'Beacon signal',
    options: { 'Strong, -58 dBm': -58, 'Weak, -85 dBm': -85 },
  },
  { key: 'is24HourClock', label: 'Clock', options: { '12-hour': false, '24-hour': true } },
];
