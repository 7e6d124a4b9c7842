import type { BeaconService } from './beacons';
import type { PermissionService } from './common';
import type { LocationService, SiteExitService } from './location';
import type { NetworkService, WebSocketFactory } from './network';
import type { CardEmulationService, NfcService } from './nfc';
import type { LocalNotificationService, PushServiceFactory } from './notifications';
import type { RandomService } from './random';
import type { KeyValueStorage, SecureStorage } from './storage';
import type { HapticsService, SystemService } from './system';
import type { NativeViews } from './views';

export * from './beacons';
export type * from './common';
export type * from './location';
export type * from './network';
export type * from './nfc';
export type * from './notifications';
export type * from './random';
export type * from './storage';
export type * from './system';
export type * from './views';

/** Every device capability that the app uses. An entry point builds it and passes it to App. */
export interface Services {
  secureStorage: SecureStorage;
  keyValueStorage: KeyValueStorage;
  random: RandomService;
  network: NetworkService;
  webSockets: WebSocketFactory;
  location: LocationService;
  siteExit: SiteExitService;
  nfc: NfcService;
  cardEmulation: CardEmulationService;
  beacons: BeaconService;
  camera: PermissionService;
  haptics: HapticsService;
  createPushService: PushServiceFactory;
  localNotifications: LocalNotificationService;
  system: SystemService;
  views: NativeViews;
}
