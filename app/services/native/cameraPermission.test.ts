import { VisionCamera } from 'react-native-vision-camera';

import { cameraPermission } from './cameraPermission';

jest.mock('react-native-vision-camera', () => ({
  VisionCamera: { requestCameraPermission: jest.fn(async () => false) },
}));

beforeEach(() => jest.clearAllMocks());

it.each([
  ['not-determined', 'undetermined'],
  ['authorized', 'granted'],
  ['restricted', 'denied'],
])('maps %s to %s', async (cameraPermissionStatus, expected) => {
  Object.assign(VisionCamera, { cameraPermissionStatus });

  expect(await cameraPermission.getPermission()).toBe(expected);
});

it('reports a refused prompt as denied', async () => {
  Object.assign(VisionCamera, { cameraPermissionStatus: 'not-determined' });

  expect(await cameraPermission.requestPermission()).toBe('denied');
});

it('does not request a permission that is already granted', async () => {
  Object.assign(VisionCamera, { cameraPermissionStatus: 'authorized' });

  expect(await cameraPermission.requestPermission()).toBe('granted');
  expect(VisionCamera.requestCameraPermission).not.toHaveBeenCalled();
});
