import { VisionCamera } from 'react-native-vision-camera';

import { cameraPermission } from './cameraPermission';

jest.mock('react-native-vision-camera', () => ({
  VisionCamera: { requestCameraPermission: async () => false },
}));

it.each([
  ['not-determined', 'undetermined'],
  ['authorized', 'granted'],
  ['restricted', 'denied'],
])('maps %s to %s', async (cameraPermissionStatus, expected) => {
  Object.assign(VisionCamera, { cameraPermissionStatus });

  expect(await cameraPermission.getPermission()).toBe(expected);
});

it('reports a refused prompt as denied', async () => {
  expect(await cameraPermission.requestPermission()).toBe('denied');
});
