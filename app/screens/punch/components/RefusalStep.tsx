import type { ReactElement } from 'react';

import { Button } from '../../../components';
import type { Refusal } from '../../../offline/punchQueue';
import { PanelMessage } from './PanelMessage';

interface RefusalStepProps {
  refusal: Refusal;
  onRetry: () => void;
}

export function RefusalStep({ refusal, onRetry }: RefusalStepProps): ReactElement {
  return (
    <>
      {refusal.errorCode === 'outsideGeofence' ? (
        <PanelMessage
          icon="location-outline"
          tone="danger"
          title={refusal.userMessage}
          message="This punch was not recorded. Move inside the blue circle and try again."
        />
      ) : (
        <PanelMessage
          icon="close"
          tone="danger"
          title="Punch not recorded"
          message={refusal.userMessage}
        />
      )}
      <Button label="Try again" icon="refresh" onPress={onRetry} />
    </>
  );
}
