import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { UnrecognizedVerdict } from './components/UnrecognizedVerdict';
import { credentialKinds } from './credentialKinds';
import type { Scan } from './scan';
import { ScanCapture } from './ScanCapture';

export function ScannerScreen(): ReactElement {
  const [scan, setScan] = useState<Scan | null>(null);
  const clearScan = (): void => setScan(null);
  // Going back from a verdict returns to the camera.
  usePreventRemove(scan !== null, clearScan);

  // The camera and an NFC read can report in the same frame; the first one wins.
  if (!scan) return <ScanCapture onScan={(newScan) => setScan((first) => first ?? newScan)} />;

  const kind = credentialKinds.find(({ matchesPayload }) => matchesPayload(scan.payload));
  const Verdict = kind?.Verdict ?? UnrecognizedVerdict;
  return <Verdict scan={scan} onScanNext={clearScan} />;
}
