import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Screen } from '../../components';
import { useGuardGate } from '../../hooks/useGuardGate';
import { GateChooser } from './components/GateChooser';
import { UnrecognizedVerdict } from './components/UnrecognizedVerdict';
import { credentialKinds } from './credentialKinds';
import type { Scan } from './scan';
import { ScanCapture } from './ScanCapture';

export function ScannerScreen(): ReactElement {
  const { gate } = useGuardGate();
  const [scan, setScan] = useState<Scan | null>(null);
  const clearScan = (): void => setScan(null);
  // Going back from a verdict returns to the camera.
  usePreventRemove(scan !== null, clearScan);

  if (scan) {
    const kind = credentialKinds.find(({ matchesPayload }) => matchesPayload(scan.payload));
    const Verdict = kind?.Verdict ?? UnrecognizedVerdict;
    return <Verdict scan={scan} onScanNext={clearScan} />;
  }
  if (!gate) {
    return (
      <Screen title="Scanner">
        <GateChooser />
      </Screen>
    );
  }
  // A double tap submits a typed code twice, and the second scan would be denied as a reuse.
  return <ScanCapture gate={gate} onScan={(newScan) => setScan((first) => first ?? newScan)} />;
}
