import type { ReactElement } from 'react';

import type { Visitor } from '../../../api/generated';
import { Card, Column, QrCode, Text, VisitorIdentity } from '../../../components';

/** Who the visitor is, with their pass for as long as it can be used to enter. */
export function PassCard({ visitor }: { visitor: Visitor }): ReactElement {
  return (
    <Card>
      <VisitorIdentity visitor={visitor} avatarSize={visitor.photoUrl ? 96 : 56} />
      {visitor.passUrl !== undefined && visitor.passCode !== undefined && (
        <Column align="center" gap="sm">
          <QrCode value={visitor.passCode} size={176} label="Pass QR code" />
          <Text selectable variant="code" align="center">
            {visitor.passCode}
          </Text>
        </Column>
      )}
    </Card>
  );
}
