import NfcManager, { Ndef, NfcError } from 'react-native-nfc-manager';

import { nfc } from './nfc';

// Only the native module is replaced, so the library's errors and NDEF decoder are the real ones.
jest.mock('react-native-nfc-manager', () => {
  const { NativeModules } = jest.requireActual('react-native');
  NativeModules.NfcManager = { addListener() {}, removeListeners() {} };
  return jest.requireActual('react-native-nfc-manager');
});
jest.useFakeTimers();

const requestTechnology = jest.spyOn(NfcManager, 'requestTechnology');
const cancelRequest = jest.spyOn(NfcManager, 'cancelTechnologyRequest');
const getTag = jest.spyOn(NfcManager, 'getTag');
const options = { prompt: 'Hold your phone to the tag', signal: new AbortController().signal };

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(NfcManager, 'start').mockResolvedValue();
  requestTechnology.mockResolvedValue('NfcA');
  cancelRequest.mockResolvedValue();
  getTag.mockResolvedValue({ id: '04A2B3C4D5E680' });
});

it.each([
  [false, true, 'unsupported'],
  [true, false, 'off'],
  [true, true, 'on'],
])('maps supported = %s and enabled = %s to %s', async (isSupported, isEnabled, expected) => {
  jest.spyOn(NfcManager, 'isSupported').mockResolvedValue(isSupported);
  jest.spyOn(NfcManager, 'isEnabled').mockResolvedValue(isEnabled);

  expect(await nfc.getStatus()).toBe(expected);
});

it('reads a tag ID and stops the radio', async () => {
  expect(await nfc.readTagId(options)).toEqual({ status: 'read', value: '04A2B3C4D5E680' });
  expect(cancelRequest).toHaveBeenCalledTimes(1);
});

it('reads the text record among the records of a card', async () => {
  const ndefMessage = [Ndef.uriRecord('https://example.com'), Ndef.textRecord('1234:5678')];
  getTag.mockResolvedValue({ ndefMessage });

  expect(await nfc.readText(options)).toEqual({ status: 'read', value: '1234:5678' });
});

it('fails to read text from a tag without records', async () => {
  expect(await nfc.readText(options)).toEqual({ status: 'failed' });
});

it('fails when Android cannot connect to the tag', async () => {
  requestTechnology.mockResolvedValue(null);

  expect(await nfc.readTagId(options)).toEqual({ status: 'failed' });
});

it('is cancelled from the system sheet', async () => {
  requestTechnology.mockRejectedValue(new NfcError.UserCancel());

  expect(await nfc.readTagId(options)).toEqual({ status: 'cancelled' });
});

it('stops the radio when aborted', async () => {
  requestTechnology.mockReturnValue(new Promise(() => {}));
  const controller = new AbortController();
  const read = nfc.readTagId({ ...options, signal: controller.signal });
  await jest.advanceTimersByTimeAsync(1000);

  controller.abort();

  expect(await read).toEqual({ status: 'cancelled' });
  expect(cancelRequest).toHaveBeenCalledTimes(1);
});

it('stops the radio after 30 s without a tag', async () => {
  requestTechnology.mockReturnValue(new Promise(() => {}));

  const read = nfc.readTagId(options);
  await jest.advanceTimersByTimeAsync(30_000);

  expect(await read).toEqual({ status: 'timeout' });
  expect(cancelRequest).toHaveBeenCalledTimes(1);
});

it('starts the next read only after the radio is released', async () => {
  cancelRequest.mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 1000)));
  await nfc.readTagId(options);

  void nfc.readTagId(options);

  await jest.advanceTimersByTimeAsync(999);
  expect(requestTechnology).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1);
  expect(requestTechnology).toHaveBeenCalledTimes(2);
});
