import { useMutation } from '@tanstack/react-query';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  Banner,
  Button,
  Column,
  EmptyState,
  IconButton,
  PermissionDeniedState,
  Row,
  Viewfinder,
} from '../../../components';
import { useServices } from '../../../context/ServicesContext';
import { usePermission } from '../../../hooks/usePermission';
import type { Photo, PhotoCameraHandle } from '../../../services';
import { spacing } from '../../../theme';

/** Asks for the camera permission on mount, and takes one photo. */
export function CameraCapture({ onCapture }: { onCapture: (photo: Photo) => void }): ReactElement {
  const { camera, views } = useServices();
  const { status } = usePermission(camera, { requestOnMount: true });
  const cameraRef = useRef<PhotoCameraHandle>(null);
  const [facing, setFacing] = useState<'back' | 'front'>('back');
  const [isUnavailable, setIsUnavailable] = useState(false);
  const capture = useMutation({
    mutationFn: (handle: PhotoCameraHandle) => handle.takePhoto(),
    onSuccess: (photo) => onCapture(photo),
  });

  if (status === 'denied') {
    return (
      <Column fill justify="center" style={styles.content}>
        <PermissionDeniedState
          icon="camera-outline"
          title="Camera access is off"
          message="Allow the camera in Settings to add a photo, or continue without one."
        />
      </Column>
    );
  }
  if (isUnavailable) {
    return (
      <Column fill justify="center" style={styles.content}>
        <EmptyState
          icon="camera-outline"
          tone="warning"
          title="The camera isn’t available"
          message="You can register the visitor without a photo."
          action={{ label: 'Try again', onPress: () => setIsUnavailable(false) }}
        />
      </Column>
    );
  }
  return (
    <Column fill style={styles.content}>
      <Viewfinder target="face" hint="Fit the visitor’s face in the oval" style={styles.viewfinder}>
        {status === 'granted' && (
          <views.PhotoCamera
            isActive
            ref={cameraRef}
            facing={facing}
            onError={() => setIsUnavailable(true)}
            style={StyleSheet.absoluteFill}
          />
        )}
      </Viewfinder>
      {capture.isError && <Banner tone="danger" message="Couldn’t take the photo. Try again." />}
      <Row>
        <Button
          fill
          icon="camera"
          label="Capture"
          disabled={status !== 'granted'}
          loading={capture.isPending}
          onPress={() => cameraRef.current && capture.mutate(cameraRef.current)}
        />
        <IconButton
          icon="camera-reverse-outline"
          label="Switch camera"
          onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  viewfinder: { flex: 1 },
});
