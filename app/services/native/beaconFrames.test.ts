import { createHash } from 'node:crypto';

import { getEddystoneInstance, getEddystoneNamespace } from '../../utils/eddystone';
import { parseBeacon } from './beaconFrames';

const UUID = '8b0ca750-e7a7-4e14-bd99-095477cb3e77';
const IBEACON_FRAME = Buffer.from('TAACFYsMp1Dnp04UvZkJVHfLPncAAQACxQ==', 'base64');
const EDDYSTONE_FRAME = Buffer.from('AO6LDKdQCVR3yz53AAAAAQACAAA=', 'base64');
const FUZZ_SEEDS = Array.from({ length: 2000 }, (_, seed) => seed);
const expected = { uuid: UUID, major: 1, minor: 2, rssi: -60 };

function parseIBeacon(frame, { rssi = -60, uuids = [UUID] } = {}) {
  return parseBeacon(
    { manufacturerData: frame.toString('base64'), serviceData: null, rssi },
    uuids,
  );
}

function parseEddystone(frame) {
  const serviceData = { '0000feaa-0000-1000-8000-00805f9b34fb': frame.toString('base64') };
  return parseBeacon({ manufacturerData: null, serviceData, rssi: -60 }, [UUID]);
}

function createSeededBytes(seed) {
  return createHash('sha512').update(String(seed)).digest();
}

it('parses an iBeacon frame', () => {
  expect(parseIBeacon(IBEACON_FRAME)).toEqual(expected);
});

it('recovers the whole UUID from an Eddystone-UID frame', () => {
  expect(parseEddystone(EDDYSTONE_FRAME)).toEqual(expected);
});

it('accepts an Eddystone-UID frame without its reserved bytes', () => {
  expect(parseEddystone(EDDYSTONE_FRAME.subarray(0, 18))).toEqual(expected);
});

it('ignores the beacon of another organization', () => {
  const uuids = ['00000000-e7a7-4e14-bd99-095477cb3e77'];

  expect(parseIBeacon(IBEACON_FRAME, { uuids })).toBeNull();
});

it.each([127, 0, null])('ignores a frame with RSSI %s', (rssi) => {
  expect(parseIBeacon(IBEACON_FRAME, { rssi })).toBeNull();
});

it('ignores every truncation of an iBeacon frame', () => {
  for (let length = 0; length < IBEACON_FRAME.length; length += 1) {
    expect(parseIBeacon(IBEACON_FRAME.subarray(0, length))).toBeNull();
  }
});

describe('seeded fuzzing', () => {
  it('finds no beacon in random bytes of any length', () => {
    for (const seed of FUZZ_SEEDS) {
      const frame = createSeededBytes(seed).subarray(0, seed % 64);

      expect([parseIBeacon(frame), parseEddystone(frame)]).toEqual([null, null]);
    }
  });

  it('rejects an iBeacon frame with a corrupt header or UUID byte', () => {
    for (const seed of FUZZ_SEEDS) {
      const [index, mask] = createSeededBytes(seed);
      const frame = Buffer.from(IBEACON_FRAME);
      frame[index % 20] ^= mask || 1;

      expect(parseIBeacon(frame)).toBeNull();
    }
  });

  it('reads back any major and minor from the Eddystone values that admins are shown', () => {
    for (const seed of FUZZ_SEEDS) {
      const bytes = createSeededBytes(seed);
      const [major, minor] = [bytes.readUInt16BE(0), bytes.readUInt16BE(2)];
      const frameHex = `00ee${getEddystoneNamespace(UUID)}${getEddystoneInstance(major, minor)}`;

      expect(parseEddystone(Buffer.from(frameHex, 'hex'))).toEqual({ ...expected, major, minor });
    }
  });
});
