import { VisionCamera, type PermissionStatus as CameraStatus } from 'react-native-vision-camera';

import type { PermissionService, PermissionStatus } from '../common';

const PERMISSION_BY_CAMERA_STATUS: Record<CameraStatus, PermissionStatus> = {
  'not-determined': 'undetermined',
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
};

export const cameraPermission: PermissionService = {
  async getPermission() {
    return PERMISSION_BY_CAMERA_STATUS[VisionCamera.cameraPermissionStatus];
  },

  async requestPermission() {
    // On Android even a request that shows no prompt briefly sends the app to the background.
    if (VisionCamera.cameraPermissionStatus === 'authorized') return 'granted';
    return (await VisionCamera.requestCameraPermission()) ? 'granted' : 'denied';
  },
};
