import type { Services } from '../app/services';
import { createFakeCameraViews } from './createFakeCameraViews';
import { FakeBeacons } from './FakeBeacons';
import { FakeCamera } from './FakeCamera';
import { FakeCardEmulation } from './FakeCardEmulation';
import { FakeHaptics } from './FakeHaptics';
import { FakeLocalNotifications } from './FakeLocalNotifications';
import { FakeLocation } from './FakeLocation';
import { FakeNetwork } from './FakeNetwork';
import { FakeNfc } from './FakeNfc';
import { FakeDateTimePicker, FakePicker } from './FakePickers';
import { FakePush } from './FakePush';
import { FakeRandom } from './FakeRandom';
import { FakeSiteExit } from './FakeSiteExit';
import { FakeSiteMap } from './FakeSiteMap';
import { FakeSecureStorage, FakeStorage } from './FakeStorage';
import { FakeSystem } from './FakeSystem';
import { FakeWebSockets } from './FakeWebSockets';

export interface FakeServices extends Services {
  secureStorage: FakeSecureStorage;
  keyValueStorage: FakeStorage;
  network: FakeNetwork;
  webSockets: FakeWebSockets;
  location: FakeLocation;
  siteExit: FakeSiteExit;
  nfc: FakeNfc;
  cardEmulation: FakeCardEmulation;
  beacons: FakeBeacons;
  camera: FakeCamera;
  haptics: FakeHaptics;
  /** The instance that `createPushService` returns. */
  push: FakePush;
  localNotifications: FakeLocalNotifications;
  system: FakeSystem;
}

/** Returns an online phone with every permission granted, every radio on and nothing in range. */
export function createFakeServices(): FakeServices {
  const camera = new FakeCamera();
  const push = new FakePush();
  return {
    secureStorage: new FakeSecureStorage(),
    keyValueStorage: new FakeStorage(),
    random: new FakeRandom(),
    network: new FakeNetwork(),
    webSockets: new FakeWebSockets(),
    location: new FakeLocation(),
    siteExit: new FakeSiteExit(),
    nfc: new FakeNfc(),
    cardEmulation: new FakeCardEmulation(),
    beacons: new FakeBeacons(),
    camera,
    haptics: new FakeHaptics(),
    push,
    createPushService: push.createService,
    localNotifications: new FakeLocalNotifications(),
    system: new FakeSystem(),
    views: {
      ...createFakeCameraViews(camera),
      SiteMap: FakeSiteMap,
      DateTimePicker: FakeDateTimePicker,
      Picker: FakePicker,
    },
  };
}
