import type { ReactElement } from 'react';

import { Button } from '../../../components';
import type { OwnPunchStatus } from '../../../hooks/usePunchStatus';
import type { PunchAttempt } from '../hooks/usePunchAttempt';
import type { PunchLocationState } from '../hooks/usePunchLocation';
import type { PunchMethodChoice } from '../hooks/usePunchMethod';
import { BeaconStep } from './BeaconStep';
import { PanelMessage } from './PanelMessage';
import { ReadyStep } from './ReadyStep';
import { RefusalStep } from './RefusalStep';

interface PunchPanelProps {
  attempt: PunchAttempt;
  status: OwnPunchStatus;
  location: PunchLocationState;
  methodChoice: PunchMethodChoice;
}

/** The controls of the attempt's current step. */
export function PunchPanel({
  attempt,
  status,
  location,
  methodChoice,
}: PunchPanelProps): ReactElement {
  const { step } = attempt;
  const cancelButton = <Button label="Cancel" variant="secondary" onPress={attempt.cancelPunch} />;

  switch (step.name) {
    case 'idle':
      return (
        <ReadyStep
          {...methodChoice}
          defaultDirection={status.nextDirection}
          hasLocationAccess={location.status !== 'denied'}
          onPunch={attempt.startPunch}
        />
      );
    case 'confirmingReversal':
      return (
        <>
          <PanelMessage
            icon="swap-horizontal"
            tone="warning"
            title={`Punch ${step.direction} already?`}
            message={`You punched ${step.direction === 'in' ? 'out' : 'in'} less than a minute ago.`}
          />
          <Button
            label={`Yes, punch ${step.direction}`}
            onPress={() => attempt.readGate(step.direction)}
          />
          {cancelButton}
        </>
      );
    case 'scanningCode':
      return (
        <>
          <PanelMessage
            icon="qr-code-outline"
            title={`Scan to punch ${step.direction}`}
            message="The code is on the poster at the gate."
          />
          {cancelButton}
        </>
      );
    case 'findingBeacon':
      return (
        <>
          <BeaconStep
            sites={status.sites}
            direction={step.direction}
            onConfirm={attempt.submitProof}
          />
          {cancelButton}
        </>
      );
    case 'submitting':
      return (
        <PanelMessage
          title="Recording your punch…"
          message="With a weak signal this can take a few seconds."
        />
      );
    case 'refused':
      return (
        <RefusalStep
          refusal={step.refusal}
          onRetry={() => {
            location.refreshLocation();
            attempt.cancelPunch();
          }}
        />
      );
  }
}
