import { useMemo, type ReactElement } from 'react';

import type { Direction, PunchSite } from '../../../api/generated';
import { Button } from '../../../components';
import { useServices } from '../../../context/ServicesContext';
import { useOpenSettingsAction } from '../../../hooks/useOpenSettingsAction';
import { useBeaconSearch, type BeaconSearchFailure } from '../hooks/useBeaconSearch';
import { findGate, listBeaconUuids, type GateProof } from '../utils/gateProof';
import { PanelMessage, type PanelMessageProps } from './PanelMessage';

const failureMessages: Record<BeaconSearchFailure, PanelMessageProps> = {
  off: { title: 'Bluetooth is off', message: 'Turn it on and Lintel will look for the gate.' },
  denied: {
    title: 'Allow Bluetooth',
    message: 'Lintel needs it to find the gate’s beacon, and only while you punch.',
  },
  unsupported: {
    title: 'This phone can’t find beacons',
    message: 'Scan the gate’s QR code instead.',
  },
  notFound: {
    title: 'No gate nearby',
    message: 'Stand within a few steps of a gate and try again.',
  },
  tooFar: {
    title: 'Move closer to the gate',
    message: 'A gate is in range, but its signal is too weak.',
  },
  failed: { title: 'The search didn’t work', message: 'Wait a few seconds and try again.' },
  expired: {
    title: 'Still at the gate?',
    message: 'That took a while, so Lintel needs to look again.',
  },
};

interface BeaconStepProps {
  sites: readonly PunchSite[];
  direction: Direction;
  onConfirm: (proof: GateProof) => void;
}

export function BeaconStep({ sites, direction, onConfirm }: BeaconStepProps): ReactElement {
  const uuids = useMemo(() => listBeaconUuids(sites), [sites]);
  const { state, restartSearch } = useBeaconSearch(uuids);

  if (state.status === 'failed')
    return <SearchFailure failure={state.failure} onRetry={restartSearch} />;
  if (state.status !== 'found') {
    return (
      <PanelMessage title="Looking for a gate…" message="Stay close to it for a few seconds." />
    );
  }

  const proof: GateProof = { method: 'ble', beacon: state.beacon };
  const match = findGate(sites, proof);
  if (!match) return <SearchFailure failure="notFound" onRetry={restartSearch} />;

  return (
    <>
      <PanelMessage
        icon="bluetooth"
        tone="success"
        title={`You’re at ${match.gate.name}`}
        message={match.site.name}
      />
      <Button
        label={`Confirm punch ${direction}`}
        icon="checkmark"
        onPress={() => onConfirm(proof)}
      />
    </>
  );
}

interface SearchFailureProps {
  failure: BeaconSearchFailure;
  onRetry: () => void;
}

function SearchFailure({ failure, onRetry }: SearchFailureProps): ReactElement {
  const { beacons } = useServices();
  const settingsAction = useOpenSettingsAction();
  const canRetry = failure !== 'off' && failure !== 'unsupported';

  return (
    <>
      <PanelMessage icon="bluetooth" tone="warning" {...failureMessages[failure]} />
      {failure === 'off' && (
        <Button label="Turn on Bluetooth" onPress={() => void beacons.openBluetoothSettings()} />
      )}
      {failure === 'denied' && <Button {...settingsAction} />}
      {canRetry && (
        <Button
          label="Try again"
          icon="refresh"
          variant={failure === 'denied' ? 'secondary' : 'primary'}
          onPress={onRetry}
        />
      )}
    </>
  );
}
