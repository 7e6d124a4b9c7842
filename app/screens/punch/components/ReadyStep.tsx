import type { ReactElement } from 'react';

import type { Direction, PunchMethod } from '../../../api/generated';
import {
  Button,
  Column,
  Row,
  SegmentedControl,
  TextLink,
  type IconName,
} from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { directionIcons } from '../../../utils/directionIcons';
import type { PunchMethodChoice } from '../hooks/usePunchMethod';
import { PanelMessage } from './PanelMessage';

const methodDetails: Record<PunchMethod, { label: string; icon: IconName; instruction: string }> = {
  nfc: { label: 'Tap tag', icon: 'radio-outline', instruction: 'Tap the tag at the gate' },
  qr: { label: 'Scan QR', icon: 'qr-code-outline', instruction: 'Scan the QR code at the gate' },
  ble: { label: 'Nearby', icon: 'bluetooth-outline', instruction: 'Stand next to the gate' },
};

interface ReadyStepProps extends PunchMethodChoice {
  /** Undefined when the user has to choose, as after an auto punch-out. */
  defaultDirection: Direction | undefined;
  hasLocationAccess: boolean;
  onPunch: (direction: Direction) => void;
}

export function ReadyStep({
  availableMethods,
  method,
  chooseMethod,
  defaultDirection,
  hasLocationAccess,
  onPunch,
}: ReadyStepProps): ReactElement {
  const isOnline = useIsOnline();
  const { icon, instruction } = methodDetails[method];
  const otherDirection = defaultDirection === 'in' ? 'out' : 'in';

  return (
    <>
      {availableMethods.length > 1 && (
        <SegmentedControl
          label="Punch method"
          options={availableMethods.map((value) => ({ value, ...methodDetails[value] }))}
          value={method}
          onChange={chooseMethod}
        />
      )}
      {defaultDirection ? (
        <>
          <PanelMessage
            icon={icon}
            title={instruction}
            message={getHint(isOnline, hasLocationAccess)}
          />
          <Button
            label={`Punch ${defaultDirection}`}
            icon={directionIcons[defaultDirection]}
            onPress={() => onPunch(defaultDirection)}
          />
          <Column align="center">
            <TextLink
              small
              label={`Missed a punch? Punch ${otherDirection} instead`}
              onPress={() => onPunch(otherDirection)}
            />
          </Column>
        </>
      ) : (
        <>
          <PanelMessage
            icon="help"
            tone="warning"
            title="Leaving now, or starting a shift?"
            message="Choose one, so that your hours come out right."
          />
          <Row>
            <Button fill label="Leaving now" variant="secondary" onPress={() => onPunch('out')} />
            <Button fill label="Starting a shift" onPress={() => onPunch('in')} />
          </Row>
        </>
      )}
    </>
  );
}

function getHint(isOnline: boolean, hasLocationAccess: boolean): string {
  if (!isOnline) return 'You’re offline. It will be saved and sent later.';
  return hasLocationAccess
    ? 'Your location is read once, for this punch.'
    : 'This works without your location.';
}
