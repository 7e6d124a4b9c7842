import type { ReactElement } from 'react';

import type { Visitor } from '../../../api/generated';
import { Banner, Text } from '../../../components';
import { useFormatter } from '../../../hooks/useFormatter';
import { DetailPanel, DetailValue } from './DetailPanel';

export function VisitorDetails({ visitor }: { visitor: Visitor }): ReactElement {
  const { formatDateTimeRange } = useFormatter();
  return (
    <>
      <DetailPanel>
        <DetailValue
          label="When"
          value={formatDateTimeRange(visitor.windowStart, visitor.windowEnd)}
        />
        <DetailValue label="Host" value={visitor.hostName} />
      </DetailPanel>
      {visitor.purpose ? <Text>{visitor.purpose}</Text> : null}
      {visitor.walkIn && visitor.status === 'pending' && (
        <Banner tone="warning" icon="walk-outline" message="Waiting at the gate now." />
      )}
    </>
  );
}
