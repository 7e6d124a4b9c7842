import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { cancelLeaveRequest, type LeaveRequest } from '../../../api/generated';
import { Button, ConfirmSheet, TextField } from '../../../components';
import { useFormSubmission } from '../../../hooks/useFormSubmission';
import { useInvalidateTags } from '../../../hooks/useInvalidateTags';
import { showToast } from '../../../store/toastStore';
import { getFirstName } from '../../../utils/names';
import { cancellationFormSchema } from '../leaveForms';

/** An admin's cancellation, which needs a reason. */
export function CancelLeaveButton({ request }: { request: LeaveRequest }): ReactElement {
  const invalidateTags = useInvalidateTags();
  const [isOpen, setIsOpen] = useState(false);
  const form = useForm({
    resolver: zodResolver(cancellationFormSchema),
    defaultValues: { reason: '' },
  });
  const { submitForm, isSubmitting, error } = useFormSubmission({
    form,
    onSubmit: (body) => cancelLeaveRequest({ path: { id: request.id }, body }),
    onSuccess: () => {
      setIsOpen(false);
      invalidateTags('leave', 'approvals', 'attendance', 'dashboard');
      showToast('Leave cancelled');
    },
  });

  return (
    <>
      <Button label="Cancel leave" variant="dangerSecondary" onPress={() => setIsOpen(true)} />
      <ConfirmSheet
        destructive
        visible={isOpen}
        title="Cancel this leave?"
        description={`${getFirstName(request.userName)} gets the time back, and will see your reason.`}
        confirmLabel="Yes, cancel it"
        cancelLabel="Keep leave"
        loading={isSubmitting}
        error={error}
        onConfirm={submitForm}
        onClose={() => setIsOpen(false)}
      >
        <TextField autoFocus multiline control={form.control} name="reason" label="Reason" />
      </ConfirmSheet>
    </>
  );
}
