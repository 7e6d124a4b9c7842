import { PermissionsAndroid, Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';

import { beacons } from './beacons';

const mockManager = {
  startDeviceScan: jest.fn(async () => {}),
  stopDeviceScan: jest.fn(async () => {}),
  onStateChange: jest.fn(() => ({ remove() {} })),
};

jest.mock('react-native-ble-plx', () => ({
  ...jest.requireActual('react-native-ble-plx'),
  BleManager: jest.fn(() => mockManager),
}));
jest.useFakeTimers();

const UUID = '8b0ca750-e7a7-4e14-bd99-095477cb3e77';
const managerCountAtImport = jest.mocked(BleManager).mock.calls.length;
const requestMultiple = jest.spyOn(PermissionsAndroid, 'requestMultiple');

function answerPrompts(result) {
  requestMultiple.mockImplementation(async (permissions) =>
    Object.fromEntries(permissions.map((permission) => [permission, result])),
  );
}

function startScan(signal = new AbortController().signal) {
  return beacons.findBeacon({ uuids: [UUID], signal });
}

function emitBeacon({ minor = 1, rssi }) {
  const frame = Buffer.from(`4c000215${UUID.replaceAll('-', '')}0001000${minor}c5`, 'hex');
  const listener = mockManager.startDeviceScan.mock.lastCall[2];
  listener(null, { manufacturerData: frame.toString('base64'), serviceData: null, rssi });
}

async function emitStates(...states) {
  await jest.advanceTimersByTimeAsync(0);
  states.forEach((state) => mockManager.onStateChange.mock.lastCall[0](state));
}

beforeEach(() => {
  jest.clearAllMocks();
  answerPrompts('granted');
});

it('does not construct the manager, which prompts on iOS, at import', () => {
  expect(managerCountAtImport).toBe(0);
});

it.each([
  ['PoweredOn', 'on'],
  ['PoweredOff', 'off'],
  ['Unauthorized', 'denied'],
  ['Unsupported', 'unsupported'],
])('waits through Unknown and maps %s to %s', async (state, expected) => {
  const access = beacons.requestAccess();

  await emitStates('Unknown', state);

  expect(await access).toBe(expected);
});

it('reports Bluetooth being switched on, without the transient state', async () => {
  const listener = jest.fn();
  beacons.onStatusChange(listener);

  await emitStates('Resetting', 'PoweredOn');

  expect(listener.mock.calls).toEqual([['on']]);
});

if (Platform.OS === 'android') {
  it('is denied when the user refuses the runtime permissions', async () => {
    answerPrompts('never_ask_again');

    expect(await beacons.requestAccess()).toBe('denied');
  });

  it.each([
    [30, false],
    [31, true],
  ])('at API level %d requests the scan permission: %s', async (apiLevel, expected) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    answerPrompts('denied');

    await beacons.requestAccess();

    const [permissions] = requestMultiple.mock.lastCall;
    expect(permissions.includes('android.permission.BLUETOOTH_SCAN')).toBe(expected);
  });
}

describe('findBeacon', () => {
  it('selects the stronger of two gates in range', async () => {
    const scan = startScan();

    emitBeacon({ minor: 1, rssi: -70 });
    emitBeacon({ minor: 2, rssi: -55 });
    await jest.advanceTimersByTimeAsync(1000);

    const beacon = { uuid: UUID, major: 1, minor: 2, rssi: -55 };
    expect(await scan).toEqual({ status: 'found', beacon });
  });

  it('treats exactly -75 dBm as too far', async () => {
    const scan = startScan();

    emitBeacon({ rssi: -75 });
    await jest.advanceTimersByTimeAsync(10_000);

    expect(await scan).toEqual({ status: 'tooFar' });
  });

  it('stops the radio after 10 s without a beacon', async () => {
    const scan = startScan();

    await jest.advanceTimersByTimeAsync(10_000);

    expect(await scan).toEqual({ status: 'notFound' });
    expect(mockManager.stopDeviceScan).toHaveBeenCalledTimes(1);
  });

  it('stops the radio when aborted', async () => {
    const controller = new AbortController();
    const scan = startScan(controller.signal);

    controller.abort();

    expect(await scan).toEqual({ status: 'cancelled' });
    expect(mockManager.stopDeviceScan).toHaveBeenCalledTimes(1);
  });

  it('fails when the scan cannot start', async () => {
    mockManager.startDeviceScan.mockRejectedValueOnce(new Error('Cannot start scanning'));

    expect(await startScan()).toEqual({ status: 'failed' });
  });
});
