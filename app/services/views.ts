import type { ComponentType, ReactNode, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Coordinates, Position, SiteArea } from './location';

export interface SiteMapProps {
  /** The map frames all of `sites` and `position`, so pass only the sites that matter. */
  sites: readonly SiteArea[];
  position?: Position | null;
  /** Describes the map to screen readers. */
  label: string;
  /** Receives the pressed point, for positioning a site. */
  onPress?: (coordinates: Coordinates) => void;
  /** The height of whatever covers the bottom edge; the scale bar and legal notice move up. */
  bottomInset?: number;
  /** Sets the size: the map has none of its own. */
  style?: StyleProp<ViewStyle>;
}

interface CameraViewProps {
  /** The camera runs only while this is true and the app is in the foreground. */
  isActive: boolean;
  /** Called when the phone has no usable camera. */
  onError: (error: Error) => void;
  style?: StyleProp<ViewStyle>;
}

export interface CodeScannerProps extends CameraViewProps {
  /** Called for the first QR code only. Set `isActive` to false and back to scan the next. */
  onScan: (code: string) => void;
}

export interface Photo {
  /** A source for `<Image>`. */
  uri: string;
  /** Appends the image to `formData` as the file field `fieldName`. */
  appendTo(formData: FormData, fieldName: string): void;
}

export interface PhotoCameraHandle {
  takePhoto(): Promise<Photo>;
}

export interface PhotoCameraProps extends CameraViewProps {
  ref: Ref<PhotoCameraHandle>;
  facing: 'back' | 'front';
}

/** A picker makes `children`, the closed field, pressable, and opens the system's control. */
interface PickerControlProps {
  /** The accessible name of the control and the title of its sheet. */
  label: string;
  /** The empty string when nothing is chosen. */
  value: string;
  onChange: (value: string) => void;
  disabled?: boolean;
  children: ReactNode;
}

/** Values are `YYYY-MM-DD` in date mode and `HH:MM` in time mode, free of any time zone. */
export interface DateTimePickerProps extends PickerControlProps {
  mode: 'date' | 'time';
  minimumDate?: string;
  maximumDate?: string;
}

export interface PickerOption {
  value: string;
  label: string;
}

export interface PickerProps extends PickerControlProps {
  options: readonly PickerOption[];
}

/** Mount a camera view only after the camera permission is granted. */
export interface NativeViews {
  SiteMap: ComponentType<SiteMapProps>;
  CodeScanner: ComponentType<CodeScannerProps>;
  PhotoCamera: ComponentType<PhotoCameraProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  Picker: ComponentType<PickerProps>;
}
