import type { Unsubscribe } from './common';

/** The server accepts a beacon only when its RSSI is above this value. */
export const MIN_BEACON_RSSI_DBM = -75;

export interface Beacon {
  /** Lower case, with dashes. */
  uuid: string;
  major: number;
  minor: number;
  rssi: number;
}

export type BluetoothStatus = 'unsupported' | 'denied' | 'off' | 'on';

export interface BeaconScanOptions {
  /**
   * The beacon UUIDs of the organization's gates; other beacons are ignored. An Eddystone frame
   * holds only 10 of a UUID's 16 bytes, so its UUID is recovered from this list.
   */
  uuids: readonly string[];
  /** Aborting stops the radio and resolves the scan as `cancelled`. */
  signal: AbortSignal;
}

/** `tooFar` means that a gate beacon was received, but never above MIN_BEACON_RSSI_DBM. */
export type BeaconScanResult =
  { status: 'found'; beacon: Beacon } | { status: 'tooFar' | 'notFound' | 'cancelled' | 'failed' };

export interface BeaconService {
  /** Prompts for the Bluetooth permission if needed, so call it only after a user action. */
  requestAccess(): Promise<BluetoothStatus>;
  /** Reports Bluetooth being switched on or off. Subscribe only after `requestAccess`. */
  onStatusChange(listener: (status: BluetoothStatus) => void): Unsubscribe;
  /** Opens the system screen on which the user switches Bluetooth on. */
  openBluetoothSettings(): Promise<void>;
  /**
   * Scans for at most 10 s for the strongest gate beacon in range. Never rejects. Android allows
   * 5 scans in 30 s, so start one per user action.
   */
  findBeacon(options: BeaconScanOptions): Promise<BeaconScanResult>;
}
