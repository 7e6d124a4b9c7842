import type { Services } from '..';
import { standardWebSockets } from '../standardWebSockets';
import { beacons } from './beacons';
import { cameraPermission } from './cameraPermission';
import { cardEmulation } from './cardEmulation';
import { haptics } from './haptics';
import { localNotifications } from './localNotifications';
import { location } from './location';
import { network } from './network';
import { nfc } from './nfc';
import { createPushService } from './push';
import { random } from './random';
import { siteExit } from './siteExit';
import { keyValueStorage, secureStorage } from './storage';
import { system } from './system';
import { CodeScanner } from './views/CodeScanner';
import { DateTimePicker } from './views/DateTimePicker';
import { PhotoCamera } from './views/PhotoCamera';
import { Picker } from './views/Picker';
import { SiteMap } from './views/SiteMap';

export const nativeServices: Services = {
  secureStorage,
  keyValueStorage,
  random,
  network,
  webSockets: standardWebSockets,
  location,
  siteExit,
  nfc,
  cardEmulation,
  beacons,
  camera: cameraPermission,
  haptics,
  createPushService,
  localNotifications,
  system,
  views: { SiteMap, CodeScanner, PhotoCamera, DateTimePicker, Picker },
};
