import type { ReactElement } from 'react';

import type { VehicleLog } from '../../../api/generated';
import { Text } from '../../../components';
import { DetailPanel, DetailValue } from './DetailPanel';

export function VehicleDetails({ log }: { log: VehicleLog }): ReactElement {
  return (
    <>
      <DetailPanel>
        <DetailValue label="Driver" value={log.driver || 'Not given'} />
        <DetailValue
          label={log.linkedVisitorId ? 'With visitor' : 'Here for'}
          value={log.linkedName ?? 'Not given'}
        />
      </DetailPanel>
      <Text variant="caption" color="textSecondary">
        Logged by {log.loggedByName} at {log.siteName}
      </Text>
    </>
  );
}
