import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState, PermissionDeniedState, Viewfinder } from '../../../components';
import { useServices } from '../../../context/ServicesContext';
import { usePermission } from '../../../hooks/usePermission';

interface CameraPanelProps {
  hint: string;
  isPaused: boolean;
  onScan: (payload: string) => void;
}

export function CameraPanel({ hint, isPaused, onScan }: CameraPanelProps): ReactElement {
  const { camera, views } = useServices();
  const { status } = usePermission(camera, { requestOnMount: true });
  const isFocused = useIsFocused();
  const [hasFailed, setHasFailed] = useState(false);

  if (status === 'denied') {
    return (
      <PermissionDeniedState
        icon="camera-outline"
        title="Camera access is off"
        message="Allow the camera to scan cards and passes. Until then, you can type their codes."
      />
    );
  }
  if (hasFailed) {
    return (
      <EmptyState
        icon="camera-outline"
        tone="warning"
        title="The camera isn’t available"
        message="You can still type the code on a card or pass."
        action={{ label: 'Try again', onPress: () => setHasFailed(false) }}
      />
    );
  }
  return (
    <Viewfinder hint={hint} style={styles.viewfinder}>
      {status === 'granted' && (
        <views.CodeScanner
          isActive={isFocused && !isPaused}
          onScan={onScan}
          onError={() => setHasFailed(true)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Viewfinder>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1, minHeight: 220 },
});
