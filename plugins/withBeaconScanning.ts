import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const SCAN_PERMISSION = 'android.permission.BLUETOOTH_SCAN';

/**
 * A dependency of react-native-ble-plx declares the scan permission with `neverForLocation`, which
 * makes Android 12 and later drop beacon frames. This removes the flag when manifests are merged.
 */
const withBeaconScanning: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const otherPermissions = (manifest['uses-permission'] ?? []).filter(
      (permission) => permission.$['android:name'] !== SCAN_PERMISSION,
    );
    const attributes = {
      'android:name': SCAN_PERMISSION,
      'tools:remove': 'android:usesPermissionFlags',
    };
    manifest['uses-permission'] = [...otherPermissions, { $: attributes }];
    return manifestConfig;
  });

export default withBeaconScanning;
