import type { ExpoConfig } from 'expo/config';

const BRAND_COLOR = '#2563EB';
/** The application ID of the NFC Forum Type 4 tag, which a presented card emulates. */
const NDEF_APPLICATION_ID = 'D2760000850101';

const permissionReasons = {
  camera:
    'Lintel uses the camera to scan gate, card and visitor codes, and to photograph visitors.',
  nfc: 'Lintel reads the gate tag when you punch in or out, and access cards at the gate.',
  bluetooth: 'Lintel looks for the gate beacon when you punch in or out with Nearby.',
  location: 'Lintel reads your location once when you punch, to confirm that you are at the site.',
  backgroundLocation:
    'Lintel can remind you to punch out when you leave the site. It keeps no record of where you go.',
  localNetwork: 'Lintel connects to your organization’s server when it is on this network.',
  // Never prompted for. App Store Connect requires the text because expo-location links Core Motion.
  motion: 'Lintel does not read your motion or fitness activity.',
};

/** EAS sets EAS_BUILD_PROFILE, and Expo sets NODE_ENV while it bundles any release build. */
function validateApiUrl(env: NodeJS.ProcessEnv): void {
  const apiUrl = env.EXPO_PUBLIC_API_URL ?? '';
  const isProduction = env.EAS_BUILD_PROFILE === 'production' || env.NODE_ENV === 'production';
  const isHttps = URL.canParse(apiUrl) && new URL(apiUrl).protocol === 'https:';
  if (isProduction && !isHttps) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https:// URL in a production build, got "${apiUrl}"`,
    );
  }
}

export default function createConfig(): ExpoConfig {
  validateApiUrl(process.env);
  const applicationId = process.env.LINTEL_APPLICATION_ID ?? 'app.lintel';
  const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;

  return {
    name: 'Lintel',
    slug: 'lintel',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: BRAND_COLOR,
    icon: './assets/images/icon.png',
    ios: {
      bundleIdentifier: applicationId,
      infoPlist: {
        NSCameraUsageDescription: permissionReasons.camera,
        NSLocalNetworkUsageDescription: permissionReasons.localNetwork,
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
    },
    android: {
      package: applicationId,
      adaptiveIcon: {
        foregroundImage: './assets/images/adaptive-icon.png',
        monochromeImage: './assets/images/adaptive-icon.png',
        backgroundColor: BRAND_COLOR,
      },
      // A restored backup would hold the encrypted punch queue without its key.
      allowBackup: false,
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
      permissions: ['android.permission.CAMERA'],
      // Expo's project template and its file system module declare these.
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins: [
      [
        'expo-splash-screen',
        { image: './assets/images/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_COLOR },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-location',
        {
          locationWhenInUsePermission: permissionReasons.location,
          locationAlwaysAndWhenInUsePermission: permissionReasons.backgroundLocation,
          locationAlwaysPermission: false,
          motionUsagePermission: permissionReasons.motion,
          isIosBackgroundLocationEnabled: true,
          isAndroidBackgroundLocationEnabled: true,
          // Geofencing needs no foreground service; only continuous tracking does.
          isAndroidForegroundServiceEnabled: false,
        },
      ],
      [
        'expo-notifications',
        {
          icon: './assets/images/notification-icon.png',
          color: BRAND_COLOR,
          defaultChannel: 'default',
        },
      ],
      [
        'react-native-nfc-manager',
        {
          nfcPermission: permissionReasons.nfc,
          selectIdentifiers: [NDEF_APPLICATION_ID],
          // App Store Connect rejects an upload that has the NDEF entitlement.
          includeNdefEntitlement: false,
        },
      ],
      ['react-native-ble-plx', { bluetoothAlwaysPermission: permissionReasons.bluetooth }],
      ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
      './plugins/withBeaconScanning.ts',
      ['./plugins/withCardEmulation.ts', { applicationId: NDEF_APPLICATION_ID }],
    ],
    extra: {
      hasGoogleMapsKey: Boolean(googleMapsApiKey),
      eas: { projectId: process.env.EAS_PROJECT_ID },
    },
  };
}
