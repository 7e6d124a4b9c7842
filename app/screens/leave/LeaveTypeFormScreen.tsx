import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import type { z } from 'zod';

import { archiveLeaveType, createLeaveType, updateLeaveType } from '../../api/generated';
import { Card, ConfirmButton, FormScreen, NumberField, TextField } from '../../components';
import type { ScreenProps } from '../../hooks/navigation';
import { useInvalidateTags } from '../../hooks/useInvalidateTags';
import { useRequestId } from '../../hooks/useRequestId';
import { useScreenForm } from '../../hooks/useScreenForm';
import { showToast } from '../../store/toastStore';
import { leaveTypeFormSchema } from './leaveForms';

export function LeaveTypeFormScreen({
  route,
  navigation,
}: ScreenProps<'LeaveTypeForm'>): ReactElement {
  const leaveType = route.params?.leaveType;
  const requestId = useRequestId();
  const invalidateTags = useInvalidateTags();
  const form = useScreenForm({
    resolver: zodResolver(leaveTypeFormSchema),
    defaultValues: { name: leaveType?.name ?? '', annualDays: String(leaveType?.annualDays ?? '') },
  });
  const { control, formState } = form;

  async function saveType(values: z.output<typeof leaveTypeFormSchema>): Promise<void> {
    if (leaveType) await updateLeaveType({ path: { id: leaveType.id }, body: values });
    else await createLeaveType({ body: { id: requestId, ...values } });
    invalidateTags('leave', 'dashboard', 'organization');
    showToast('Leave type saved');
  }

  async function archiveType(id: string): Promise<void> {
    await archiveLeaveType({ path: { id } });
    invalidateTags('leave', 'dashboard', 'organization');
    showToast('Leave type archived');
    navigation.goBack();
  }

  return (
    <FormScreen
      title={leaveType ? 'Edit leave type' : 'Add a leave type'}
      form={form}
      submitLabel="Save leave type"
      onSubmit={saveType}
    >
      <Card>
        <TextField control={control} name="name" label="Name" placeholder="Parental" />
        <NumberField
          allowsDecimals
          control={control}
          name="annualDays"
          label="Days a year"
          hint="Everyone gets this many in each calendar year. A change applies to this year too."
        />
      </Card>
      {leaveType && (
        <ConfirmButton
          destructive
          variant="dangerSecondary"
          label="Archive leave type"
          disabled={formState.isDirty}
          title={`Archive ${leaveType.name}?`}
          description="Nobody can apply for it any more. Existing requests are kept, and pending ones can still be decided."
          confirmLabel="Archive"
          onConfirm={() => archiveType(leaveType.id)}
        />
      )}
    </FormScreen>
  );
}
