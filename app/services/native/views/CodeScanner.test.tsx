import { render, screen } from '@testing-library/react-native';
import { Camera } from 'react-native-vision-camera';

import { emitAppState } from '../../../../test/emitAppState';
import { CodeScanner } from './CodeScanner';

jest.mock('react-native-vision-camera', () => ({ Camera: jest.fn(() => null) }));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: (options) => options,
}));

const onScan = jest.fn();
const createScanner = (isActive) => (
  <CodeScanner isActive={isActive} onScan={onScan} onError={jest.fn()} />
);
const getCameraProps = () => jest.mocked(Camera).mock.lastCall[0];

function emitFrame(...codes) {
  getCameraProps().outputs[0].onBarcodeScanned(codes.map((rawValue) => ({ rawValue })));
}

beforeEach(() => {
  onScan.mockClear();
  render(createScanner(true));
});

it('reports a code once although every frame holds it', () => {
  emitFrame();
  emitFrame('first');
  emitFrame('first');

  expect(onScan.mock.calls).toEqual([['first']]);
});

it('ignores frames that arrive while the camera stops', () => {
  screen.rerender(createScanner(false));

  emitFrame('late');

  expect(onScan).not.toHaveBeenCalled();
});

it('scans again after it is reactivated', () => {
  emitFrame('first');

  screen.rerender(createScanner(false));
  screen.rerender(createScanner(true));
  emitFrame('second');

  expect(onScan).toHaveBeenLastCalledWith('second');
});

it('stops the camera in the background', async () => {
  await emitAppState('background');

  expect(getCameraProps().isActive).toBe(false);
});
