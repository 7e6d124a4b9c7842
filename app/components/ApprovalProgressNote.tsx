import type { ReactElement } from 'react';

import type { ApprovalProgress, ApprovalStatus } from '../api/generated';
import { Banner } from './Banner';
import type { StatusAppearance } from './StatusPill';
import { Text } from './Text';

export const approvalStatusAppearances: Record<ApprovalStatus, StatusAppearance> = {
  pending: { label: 'Pending', tone: 'warning' },
  approved: { label: 'Approved', tone: 'success' },
  rejected: { label: 'Rejected', tone: 'danger' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

interface ApprovalProgressNoteProps {
  approval: ApprovalProgress | undefined;
  align?: 'left' | 'center';
}

/** Says whom a request waits on, or who decided it and why. */
export function ApprovalProgressNote({
  approval,
  align,
}: ApprovalProgressNoteProps): ReactElement | null {
  if (!approval || approval.status === 'cancelled') return null;
  // Only the sole admin can have no approver, so the advice is addressed to an admin.
  if (approval.status === 'pending' && approval.waitingOn.length === 0) {
    return (
      <Banner
        tone="warning"
        title="No one can approve this yet"
        message="Under More, open People and give yourself a reporting head, or add another admin."
      />
    );
  }
  return (
    <Text variant="caption" color="textSecondary" align={align}>
      {formatProgress(approval)}
    </Text>
  );
}

function formatProgress({ status, waitingOn, approverName, comment }: ApprovalProgress): string {
  if (status !== 'pending') {
    const decision = `${approvalStatusAppearances[status].label} by ${approverName}`;
    return comment ? `${decision}: “${comment}”` : decision;
  }
  if (waitingOn.length <= 2) return `Waiting on ${waitingOn.join(' or ')}`;
  return `Waiting on ${waitingOn[0]} or ${waitingOn.length - 1} others`;
}
