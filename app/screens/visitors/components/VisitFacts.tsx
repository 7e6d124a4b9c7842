import type { ReactElement } from 'react';

import type { Visitor } from '../../../api/generated';
import { KeyValueRow, ListCard, TextLink } from '../../../components';
import { useServices } from '../../../context/ServicesContext';
import { useFormatter } from '../../../hooks/useFormatter';
import { showToast } from '../../../store/toastStore';

export function VisitFacts({ visitor }: { visitor: Visitor }): ReactElement {
  const { system } = useServices();
  const { formatDateTime, formatDateTimeRange } = useFormatter();
  const { phone, inAt, outAt, approval, hostId } = visitor;

  function callVisitor(): void {
    // A comma makes the dialer pause before an extension.
    const dialString = phone.replace(/ext\.?|x|#/i, ',').replace(/\(0\)|[\s()./–-]/g, '');
    system
      .openUrl(`tel:${dialString}`)
      .catch(() => showToast('This device can’t make calls', 'error'));
  }

  return (
    <ListCard>
      <KeyValueRow
        label={visitor.passUrl ? 'Valid' : 'When'}
        value={formatDateTimeRange(visitor.windowStart, visitor.windowEnd)}
      />
      <KeyValueRow label="Site" value={visitor.siteName} />
      <KeyValueRow label="Host" value={visitor.hostName} />
      {phone !== '' && (
        <KeyValueRow label="Phone" value={<TextLink label={phone} onPress={callVisitor} />} />
      )}
      {inAt !== undefined && <KeyValueRow label="Arrived" value={formatDateTime(inAt)} />}
      {outAt !== undefined && <KeyValueRow label="Left" value={formatDateTime(outAt)} />}
      {visitor.creatorId !== hostId && (
        <KeyValueRow label="Registered by" value={visitor.creatorName} />
      )}
      {approval?.status === 'approved' && approval.approverId !== hostId && (
        <KeyValueRow label="Approved by" value={approval.approverName} />
      )}
    </ListCard>
  );
}
