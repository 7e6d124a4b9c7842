import { execFileSync } from 'node:child_process';

import createConfig from './app.config';

describe('server address', () => {
  afterEach(() => jest.restoreAllMocks());

  it.each([
    { EAS_BUILD_PROFILE: 'production', EXPO_PUBLIC_API_URL: 'http://lintel.example.com' },
    { NODE_ENV: 'production', EXPO_PUBLIC_API_URL: 'lintel.example.com' },
    { NODE_ENV: 'production' },
  ])('is refused for %j', (env) => {
    jest.replaceProperty(process, 'env', env);

    expect(createConfig).toThrow('EXPO_PUBLIC_API_URL must be an https:// URL');
  });

  it.each([
    { EAS_BUILD_PROFILE: 'production', EXPO_PUBLIC_API_URL: 'https://lintel.example.com' },
    { EAS_BUILD_PROFILE: 'development', EXPO_PUBLIC_API_URL: 'http://192.168.1.20:8080' },
  ])('is accepted for %j', (env) => {
    jest.replaceProperty(process, 'env', env);

    expect(createConfig).not.toThrow();
  });
});

describe('introspected native configuration', () => {
  let ios;
  let manifest;

  const getAttributes = (elements) => elements.map(({ $ }) => $);

  beforeAll(() => {
    const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
    const { modResults } = JSON.parse(execFileSync(process.execPath, command).toString())._internal;
    ios = modResults.ios;
    manifest = modResults.android.manifest.manifest;
  });

  it('requests only the Android permissions in use', () => {
    const actual = getAttributes(manifest['uses-permission'])
      .filter((permission) => permission['tools:node'] !== 'remove')
      .map((permission) => permission['android:name'].replace('android.permission.', ''));

    expect(actual.sort()).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'CAMERA',
      'INTERNET',
      'NFC',
      'VIBRATE',
    ]);
  });

  it('removes the flag that hides beacons on Android 12', () => {
    expect(getAttributes(manifest['uses-permission'])).toContainEqual({
      'android:name': 'android.permission.BLUETOOTH_SCAN',
      'tools:remove': 'android:usesPermissionFlags',
    });
  });

  it('installs on Android phones without NFC', () => {
    expect(getAttributes(manifest['uses-feature'])).toEqual([
      { 'android:name': 'android.hardware.nfc', 'android:required': 'false' },
      { 'android:name': 'android.hardware.nfc.hce', 'android:required': 'false' },
    ]);
  });

  it('registers the card service disabled, for the system alone to bind', () => {
    expect(getAttributes(manifest.application[0].service)).toEqual([
      {
        'android:name': 'com.reactnativehce.services.CardService',
        'android:enabled': 'false',
        'android:exported': 'true',
        'android:permission': 'android.permission.BIND_NFC_SERVICE',
      },
    ]);
  });

  it('gives each iOS permission its own reason instead of a library default', () => {
    const reasons = Object.entries(ios.infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    const ownReason = expect.stringMatching(/^Lintel /);
    expect(Object.fromEntries(reasons)).toEqual({
      NFCReaderUsageDescription: ownReason,
      NSBluetoothAlwaysUsageDescription: ownReason,
      NSCameraUsageDescription: ownReason,
      NSLocalNetworkUsageDescription: ownReason,
      NSLocationAlwaysAndWhenInUseUsageDescription: ownReason,
      NSLocationWhenInUseUsageDescription: ownReason,
      NSMotionUsageDescription: ownReason,
    });
  });

  it('omits the NDEF entitlement that App Store Connect rejects', () => {
    expect(ios.entitlements['com.apple.developer.nfc.readersession.formats']).toEqual(['TAG']);
  });

  it('lets an iPhone select an emulated card', () => {
    const actual =
      ios.infoPlist['com.apple.developer.nfc.readersession.iso7816.select-identifiers'];

    expect(actual).toEqual(['D2760000850101']);
  });
});
