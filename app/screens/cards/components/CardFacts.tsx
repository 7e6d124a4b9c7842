import type { ReactElement } from 'react';

import type { Card } from '../../../api/generated';
import { KeyValueRow, ListCard } from '../../../components';
import { useFormatter } from '../../../hooks/useFormatter';
import { revocationReasonLabels } from '../cardLabels';

export function CardFacts({ card }: { card: Card }): ReactElement {
  const { formatDateTime } = useFormatter();
  const { revokedAt, revokedByName, revocationReason } = card;
  return (
    <ListCard>
      <KeyValueRow label="Issued" value={formatDateTime(card.issuedAt)} />
      <KeyValueRow label="Issued by" value={card.issuedByName} />
      {revokedAt && <KeyValueRow label="Revoked" value={formatDateTime(revokedAt)} />}
      {revokedByName && <KeyValueRow label="Revoked by" value={revokedByName} />}
      {revocationReason && (
        <KeyValueRow label="Reason" value={revocationReasonLabels[revocationReason]} />
      )}
    </ListCard>
  );
}
