import { base64, hex } from '@scure/base';

import { getEddystoneNamespace } from '../../utils/eddystone';
import type { Beacon } from '../beacons';

/** The fields of a scan result that can hold a beacon frame. Binary values are Base64. */
export interface Advertisement {
  manufacturerData: string | null;
  serviceData: Record<string, string> | null;
  rssi: number | null;
}

const EDDYSTONE_SERVICE_UUID = '0000feaa-0000-1000-8000-00805f9b34fb';

// Both patterns match hexadecimal text and capture the identifier, major and minor.
// Apple's company ID, type 0x02, length 0x15, UUID, major, minor, transmit power.
const IBEACON_PATTERN = /^4c000215(.{32})(.{4})(.{4}).{2}/;
// Frame type 0x00, transmit power, namespace, then the instance: 0x0000, major, minor.
const EDDYSTONE_UID_PATTERN = /^00.{2}(.{20})0000(.{4})(.{4})/;

interface Frame {
  identifier: string;
  major: number;
  minor: number;
}

function parseFrame(frameBase64: string | null | undefined, pattern: RegExp): Frame | null {
  const frameHex = hex.encode(base64.decode(frameBase64 ?? ''));
  const [, identifier, major, minor] = pattern.exec(frameHex) ?? [];
  if (!identifier || !major || !minor) {
    return null;
  }
  return { identifier, major: parseInt(major, 16), minor: parseInt(minor, 16) };
}

/**
 * Returns the beacon in `advertisement` if its UUID is one of `uuids`. iOS hides iBeacon frames
 * from Bluetooth scans, so an Eddystone-UID frame that encodes the same values is accepted too.
 */
export function parseBeacon(advertisement: Advertisement, uuids: readonly string[]): Beacon | null {
  const { manufacturerData, serviceData, rssi } = advertisement;
  // A real RSSI is negative; 127 means that it is unavailable.
  if (rssi === null || rssi >= 0) {
    return null;
  }
  const frame =
    parseFrame(manufacturerData, IBEACON_PATTERN) ??
    parseFrame(serviceData?.[EDDYSTONE_SERVICE_UUID], EDDYSTONE_UID_PATTERN);
  if (frame === null) {
    return null;
  }
  const uuid = uuids.find(
    (candidate) =>
      frame.identifier === candidate.replaceAll('-', '') ||
      frame.identifier === getEddystoneNamespace(candidate),
  );
  return uuid === undefined ? null : { uuid, major: frame.major, minor: frame.minor, rssi };
}
