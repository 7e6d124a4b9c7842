import type { ReactElement } from 'react';

import type { Visitor } from '../../../api/generated';
import { Card, KeyValueRow, ListCard, StatusPill, VisitorIdentity } from '../../../components';
import { useFormatter } from '../../../hooks/useFormatter';

export function PassDetails({ visitor }: { visitor: Visitor }): ReactElement {
  const { formatDateTimeRange } = useFormatter();
  return (
    <>
      <Card>
        <VisitorIdentity visitor={visitor} avatarSize={visitor.photoUrl ? 144 : 88} />
      </Card>
      <ListCard>
        <KeyValueRow
          label="Valid"
          value={formatDateTimeRange(visitor.windowStart, visitor.windowEnd)}
        />
        {visitor.overstay && (
          <KeyValueRow label="Status" value={<StatusPill label="Overstay" tone="danger" />} />
        )}
        <KeyValueRow label="Host" value={visitor.hostName} />
        <KeyValueRow label="Site" value={visitor.siteName} />
      </ListCard>
    </>
  );
}
