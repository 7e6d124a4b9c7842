import { useImperativeHandle, type ReactElement } from 'react';
import { Camera, CommonResolutions, usePhotoOutput } from 'react-native-vision-camera';

import { useIsForeground } from '../../../hooks/useIsForeground';
import type { Photo, PhotoCameraProps } from '../../views';

function createPhoto(filePath: string): Photo {
  const uri = `file://${filePath}`;
  // React Native's FormData uploads a file from this descriptor, which the DOM types lack.
  const fileDescriptor = { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob;
  return { uri, appendTo: (formData, fieldName) => formData.append(fieldName, fileDescriptor) };
}

export function PhotoCamera({
  ref,
  facing,
  isActive,
  onError,
  style,
}: PhotoCameraProps): ReactElement {
  const isForeground = useIsForeground();
  // The default on iOS is a 12-megapixel HEIC file, which the server does not accept.
  const output = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.HD_4_3,
    quality: 0.8,
  });

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const { filePath } = await output.capturePhotoToFile({}, {});
      return createPhoto(filePath);
    },
  }));

  return (
    <Camera
      device={facing}
      outputs={[output]}
      // Android's default SurfaceView supports neither layering nor transparency.
      implementationMode="compatible"
      isActive={isActive && isForeground}
      onError={onError}
      style={style}
    />
  );
}
