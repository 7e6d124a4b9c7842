import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Image, StyleSheet } from 'react-native';

import { Button, FieldFrame, IconButton, IconCircle, Row, Sheet } from '../../../components';
import { useServices } from '../../../context/ServicesContext';
import type { Photo } from '../../../services';
import { radii } from '../../../theme';
import type { VisitorFormControl } from '../visitorForm';
import { CameraCapture } from './CameraCapture';

const PREVIEW_SIZE = 64;

export function PhotoField({ control }: { control: VisitorFormControl }): ReactElement {
  const { random } = useServices();
  const {
    field: { value: photo, onChange },
    fieldState,
  } = useController({ control, name: 'photo' });
  const [isCameraOpen, setIsCameraOpen] = useState(false);

  function savePhoto(file: Photo): void {
    onChange({ id: random.createUuid(), file });
    setIsCameraOpen(false);
  }

  return (
    <FieldFrame error={fieldState.error?.message}>
      <Row>
        {photo ? (
          <Image
            accessible
            aria-label="Visitor’s photo"
            source={{ uri: photo.file.uri }}
            style={styles.preview}
          />
        ) : (
          <IconCircle icon="camera-outline" tone="info" size={PREVIEW_SIZE} />
        )}
        <Button
          compact
          fill
          variant="secondary"
          label={photo ? 'Retake' : 'Add photo (optional)'}
          onPress={() => setIsCameraOpen(true)}
        />
        {photo && (
          <IconButton icon="trash-outline" label="Remove photo" onPress={() => onChange(null)} />
        )}
      </Row>
      <Sheet
        visible={isCameraOpen}
        title="Take a photo"
        scrollable={false}
        onClose={() => setIsCameraOpen(false)}
      >
        <CameraCapture onCapture={savePhoto} />
      </Sheet>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  preview: { width: PREVIEW_SIZE, height: PREVIEW_SIZE, borderRadius: radii.full },
});
