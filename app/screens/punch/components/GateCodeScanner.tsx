import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState, PermissionDeniedState, Viewfinder } from '../../../components';
import { useServices } from '../../../context/ServicesContext';
import { usePermission } from '../../../hooks/usePermission';
import { spacing } from '../../../theme';

export function GateCodeScanner({ onScan }: { onScan: (code: string) => void }): ReactElement {
  const { camera, views } = useServices();
  const permission = usePermission(camera, { requestOnMount: true }).status;
  const [hasCameraFailed, setHasCameraFailed] = useState(false);

  return (
    <ScrollView contentContainerStyle={styles.content}>
      {permission === 'denied' && (
        <PermissionDeniedState
          icon="camera-outline"
          title="Camera access is off"
          message="Lintel needs it to read the gate’s QR code. It takes no pictures."
        />
      )}
      {hasCameraFailed && (
        <EmptyState
          icon="camera-outline"
          tone="warning"
          title="The camera isn’t available"
          message="Close other apps that use it, or punch another way."
          action={{ label: 'Try again', onPress: () => setHasCameraFailed(false) }}
        />
      )}
      {permission !== 'denied' && !hasCameraFailed && (
        <Viewfinder hint="Fit the code in the frame" style={styles.viewfinder}>
          {permission === 'granted' && (
            <views.CodeScanner
              isActive
              onScan={onScan}
              onError={() => setHasCameraFailed(true)}
              style={StyleSheet.absoluteFill}
            />
          )}
        </Viewfinder>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
  viewfinder: { flex: 1, minHeight: 200 },
});
