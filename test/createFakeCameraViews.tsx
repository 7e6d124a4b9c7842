import { useEffect, useEffectEvent, useImperativeHandle, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import type { CodeScannerProps, NativeViews, PhotoCameraProps } from '../app/services';
import type { FakeCamera } from './FakeCamera';

interface SessionOptions {
  isActive: boolean;
  onError: (error: Error) => void;
  onScan?: (code: string) => void;
}

function useCameraSession(camera: FakeCamera, { isActive, onError, onScan }: SessionOptions): void {
  const reportError = useEffectEvent(onError);
  const reportCode = useEffectEvent((code: string) => onScan?.(code));

  useEffect(() => {
    if (!isActive) return;
    if (camera.error) {
      reportError(camera.error);
      return;
    }
    let hasScanned = false;
    return camera.startSession((code) => {
      if (hasScanned) return;
      hasScanned = true;
      reportCode(code);
    });
  }, [camera, isActive]);
}

export function createFakeCameraViews(
  camera: FakeCamera,
): Pick<NativeViews, 'CodeScanner' | 'PhotoCamera'> {
  function CodeScanner({ style, ...options }: CodeScannerProps): ReactElement {
    useCameraSession(camera, options);
    return <View style={style} />;
  }

  function PhotoCamera({ ref, style, isActive, onError }: PhotoCameraProps): ReactElement {
    useCameraSession(camera, { isActive, onError });
    useImperativeHandle(ref, () => ({ takePhoto: async () => camera.photo }));
    return (
      <View style={style} aria-hidden>
        <Image source={{ uri: camera.photo.uri }} style={StyleSheet.absoluteFill} />
      </View>
    );
  }

  return { CodeScanner, PhotoCamera };
}
