import { useState, type ReactElement } from 'react';

import type { CardScanMethod } from '../../api/generated';
import {
  Banner,
  Button,
  GateSheet,
  NfcReadSheet,
  Row,
  Screen,
  SegmentedControl,
} from '../../components';
import { usePreference } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';
import type { GuardGate } from '../../hooks/useGuardGate';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsNfcOn, useNfcRead } from '../../hooks/useNfcRead';
import { CameraPanel } from './components/CameraPanel';
import { GateRow } from './components/GateRow';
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

interface ScanCaptureProps {
  gate: GuardGate;
  onScan: (scan: Scan) => void;
}

/** Reads one credential by camera, by NFC or from the keyboard. */
export function ScanCapture({ gate, onScan }: ScanCaptureProps): ReactElement {
  const { random } = useServices();
  const isOnline = useIsOnline();
  const isNfcOn = useIsNfcOn();
  const [mode, setMode] = usePreference('scanMode');
  const [openSheet, setOpenSheet] = useState<'gate' | 'typedCode' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const submitPayload = (payload: string, method: CardScanMethod): void =>
    onScan({
      id: random.createUuid(),
      payload,
      method,
      gate,
      direction: mode === 'in' || mode === 'out' ? mode : undefined,
      verifyOnly: mode === 'verifyOnly',
    });

  const nfcRead = useNfcRead({
    kind: 'readText',
    prompt: 'Hold your phone to the back of theirs.',
    onRead: (payload) => submitPayload(payload, 'nfc'),
  });
  // Many phones cannot read NFC while the camera runs.
  const isUsingNfc = nfcRead.isReading || nfcRead.errorMessage !== null;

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
            label="Type code"
            onPress={() => setOpenSheet('typedCode')}
          />
          {isNfcOn && <Button fill label="Read NFC" onPress={nfcRead.startRead} />}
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
        isPaused={openSheet !== null || isUsingNfc}
        onScan={(payload) => submitPayload(payload, 'qr')}
      />
      <NfcReadSheet read={nfcRead} title="Read a card" />
      <GateSheet visible={openSheet === 'gate'} onClose={closeSheet} />
      <TypedCodeSheet
        visible={openSheet === 'typedCode'}
        onSubmit={(payload) => submitPayload(payload, 'manual')}
        onClose={closeSheet}
      />
    </Screen>
  );
}
