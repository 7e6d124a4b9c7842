import type { ReactElement } from 'react';

import { cancelLeaveRequest, type LeaveRequest } from '../../../api/generated';
import { ConfirmButton } from '../../../components';
import { useInvalidateTags } from '../../../hooks/useInvalidateTags';
import { showToast } from '../../../store/toastStore';
import { formatLeaveDates } from '../../../utils/leaveLabels';

/** Cancels the signed-in user's own pending request. */
export function CancelRequestButton({ request }: { request: LeaveRequest }): ReactElement {
  const invalidateTags = useInvalidateTags();

  async function cancelRequest(): Promise<void> {
    await cancelLeaveRequest({ path: { id: request.id }, body: {} });
    invalidateTags('leave', 'activity');
    showToast('Request cancelled');
  }

  return (
    <ConfirmButton
      compact
      destructive
      variant="secondary"
      label="Cancel request"
      title="Cancel this request?"
      description={`${request.typeName}, ${formatLeaveDates(request)}. The time goes back to your balance.`}
      confirmLabel="Yes, cancel it"
      cancelLabel="Keep request"
      onConfirm={cancelRequest}
    />
  );
}
