import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

interface CardEmulationOptions {
  /** The ISO 7816 application ID that readers select, in hexadecimal. */
  applicationId: string;
}

const OPTIONAL_FEATURES = ['android.hardware.nfc', 'android.hardware.nfc.hce'];

const cardService = {
  $: {
    'android:name': 'com.reactnativehce.services.CardService',
    // The app enables the service only while a card is presented.
    'android:enabled': 'false' as const,
    'android:exported': 'true' as const,
    'android:permission': 'android.permission.BIND_NFC_SERVICE',
  },
  'intent-filter': [
    {
      action: [{ $: { 'android:name': 'android.nfc.cardemulation.action.HOST_APDU_SERVICE' } }],
      category: [{ $: { 'android:name': 'android.intent.category.DEFAULT' } }],
    },
  ],
  'meta-data': [
    {
      $: {
        'android:name': 'android.nfc.cardemulation.host_apdu_service',
        'android:resource': '@xml/aid_list',
      },
    },
  ],
};

/** Replaces any element of the same name, since prebuild may run on an existing manifest. */
function upsertElement<Element extends { $: { 'android:name': string } }>(
  elements: Element[] | undefined,
  element: Element,
): Element[] {
  const name = element.$['android:name'];
  return [...(elements ?? []).filter(({ $ }) => $['android:name'] !== name), element];
}

const withCardService: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.service = upsertElement(application.service, cardService);
    for (const name of OPTIONAL_FEATURES) {
      manifest['uses-feature'] = upsertElement(manifest['uses-feature'], {
        $: { 'android:name': name, 'android:required': 'false' },
      });
    }
    return manifestConfig;
  });

function buildAidList(applicationId: string): string {
  return `<host-apdu-service xmlns:android="http://schemas.android.com/apk/res/android"
    android:description="@string/app_name"
    android:requireDeviceUnlock="true">
  <aid-group android:category="other" android:description="@string/app_name">
    <aid-filter android:name="${applicationId}" />
  </aid-group>
</host-apdu-service>
`;
}

const withAidList: ConfigPlugin<CardEmulationOptions> = (config, { applicationId }) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const xmlDirectory = join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(xmlDirectory, { recursive: true });
      await writeFile(join(xmlDirectory, 'aid_list.xml'), buildAidList(applicationId));
      return modConfig;
    },
  ]);

/** Registers the card emulation service of react-native-hce, which has no config plugin. */
const withCardEmulation: ConfigPlugin<CardEmulationOptions> = (config, options) =>
  withAidList(withCardService(config), options);

export default withCardEmulation;
