import { useEffect, useRef, type ReactElement } from 'react';
import { Camera } from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type Barcode,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';

import { useIsForeground } from '../../../hooks/useIsForeground';
import type { CodeScannerProps } from '../../views';

// A new array on each render would make the library reconfigure the camera session.
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

export function CodeScanner({ isActive, onScan, onError, style }: CodeScannerProps): ReactElement {
  const isForeground = useIsForeground();
  // The library reports a code for every frame, and for a few more while the camera stops.
  const acceptsCode = useRef(isActive);

  useEffect(() => {
    acceptsCode.current = isActive;
  }, [isActive]);

  function handleBarcodes(barcodes: Barcode[]): void {
    const code = barcodes[0]?.rawValue;
    if (!code || !acceptsCode.current) return;
    acceptsCode.current = false;
    onScan(code);
  }

  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: handleBarcodes,
    onError,
  });

  // The library's own CodeScanner view throws without a back camera; Camera calls onError.
  return (
    <Camera
      device="back"
      outputs={[output]}
      // Android's default SurfaceView supports neither layering nor transparency.
      implementationMode="compatible"
      isActive={isActive && isForeground}
      onError={onError}
      style={style}
    />
  );
}
