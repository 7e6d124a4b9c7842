import { useState, type ReactElement } from 'react';

import type { CardScanMethod } from '../../api/generated';
import { Banner, Button, Row, Screen, SegmentedControl } from '../../components';
import { GateSheet } from '../../components/GateSheet';
import { usePreference } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';
import { useGuardGate } from '../../hooks/useGuardGate';
import { useIsOnline } from '../../hooks/useIsOnline';
import { CameraPanel } from './components/CameraPanel';
import { GateChooser } from './components/GateChooser';
import { GateRow } from './components/GateRow';
import { NfcButton } from './components/NfcButton';
import { TypedCodeSheet } from './components/TypedCodeSheet';
import type { Scan } from './scan';

const modeOptions = [
  { value: 'auto', label: 'Auto' },
  { value: 'in', label: 'Entering' },
  { value: 'out', label: 'Leaving' },
  { value: 'verifyOnly', label: 'Verify only' },
] as const;

const hintsByMode = {
  auto: 'Point the camera at a card or pass',
  in: 'Every scan is recorded as entering',
  out: 'Every scan is recorded as leaving',
  verifyOnly: 'Checks the code, records no entry or exit',
};

/** Reads one credential by camera, by NFC or from the keyboard. */
export function ScanCapture({ onScan }: { onScan: (scan: Scan) => void }): ReactElement {
  const { random } = useServices();
  const isOnline = useIsOnline();
  const { gate } = useGuardGate();
  const [mode, setMode] = usePreference('scanMode');
  const [openSheet, setOpenSheet] = useState<'gate' | 'typedCode' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  if (!gate) {
    return (
      <Screen title="Scanner">
        <GateChooser />
      </Screen>
    );
  }

  const submitPayload = (payload: string, method: CardScanMethod): void =>
    onScan({
      id: random.createUuid(),
      payload,
      method,
      gate,
      direction: mode === 'in' || mode === 'out' ? mode : undefined,
      verifyOnly: mode === 'verifyOnly',
    });

  return (
    <Screen
      title="Scanner"
      headerBottom={
        <SegmentedControl label="Direction" options={modeOptions} value={mode} onChange={setMode} />
      }
      footer={
        <Row>
          <Button
            fill
            variant="secondary"
            icon="keypad-outline"
            label="Type code"
            onPress={() => setOpenSheet('typedCode')}
          />
          <NfcButton onRead={(payload) => submitPayload(payload, 'nfc')} />
        </Row>
      }
    >
      {!isOnline && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          title="Can't verify offline"
          message="Reconnect to check cards and passes."
        />
      )}
      <GateRow gate={gate} onPress={() => setOpenSheet('gate')} />
      <CameraPanel
        hint={hintsByMode[mode]}
        isPaused={openSheet !== null}
        onScan={(payload) => submitPayload(payload, 'qr')}
      />
      <GateSheet visible={openSheet === 'gate'} onClose={closeSheet} />
      <TypedCodeSheet
        visible={openSheet === 'typedCode'}
        onSubmit={(payload) => submitPayload(payload, 'manual')}
        onClose={closeSheet}
      />
    </Screen>
  );
}
