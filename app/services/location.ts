import type { PermissionService } from './common';

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Position extends Coordinates {
  accuracyM: number;
}

export interface LocationFix extends Position {
  /** When the fix was measured, in Unix milliseconds of the device clock. */
  timestampMs: number;
  /** Whether a mock location provider produced the fix. Only Android reports this. */
  isMocked: boolean;
}

export interface SiteArea extends Coordinates {
  name: string;
  radiusM: number;
}

/** `approximate` is a granted permission whose fixes are accurate only to kilometers. */
export type LocationPermission = 'undetermined' | 'precise' | 'approximate' | 'denied';

export interface LocationService {
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** Reads one fix. Resolves null when location is switched off or no fix arrives within 10 s. */
  getFix(): Promise<LocationFix | null>;
}

/**
 * The opt-in background check. The system monitors one region and the app shows a local reminder
 * when the phone leaves it; no position is stored or sent. Its permission is background location.
 */
export interface SiteExitService extends PermissionService {
  /** Replaces the monitored site. Call it while the user is punched in there. */
  startMonitoring(site: SiteArea): Promise<void>;
  /** Does nothing when no site is monitored. */
  stopMonitoring(): Promise<void>;
}
