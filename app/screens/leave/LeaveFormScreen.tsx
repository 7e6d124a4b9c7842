import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { createLeaveRequest } from '../../api/generated';
import {
  Card,
  DateField,
  FieldRow,
  FormScreen,
  SegmentedField,
  SelectField,
  SwitchField,
  TextField,
  type Option,
} from '../../components';
import { useInvalidateTags } from '../../hooks/useInvalidateTags';
import { useRequestId } from '../../hooks/useRequestId';
import { useScreenForm } from '../../hooks/useScreenForm';
import { dayHalfLabels } from '../../utils/leaveLabels';
import { CostPreview } from './components/CostPreview';
import { LeaveTypesLoader } from './components/LeaveTypesLoader';
import { useLeaveYears } from './hooks/useLeaveYears';
import { getLeaveSelection, leaveFormSchema, type LeaveFormValues } from './leaveForms';
import { showSaveToast } from './showSaveToast';

const TITLE = 'Apply for leave';
const halfOptions = Object.entries(dayHalfLabels).map(([value, label]) => ({ value, label }));

export function LeaveFormScreen(): ReactElement {
  return (
    <LeaveTypesLoader title={TITLE}>
      {(typeOptions) => <LeaveForm typeOptions={typeOptions} />}
    </LeaveTypesLoader>
  );
}

function LeaveForm({ typeOptions }: { typeOptions: Option[] }): ReactElement {
  const requestId = useRequestId();
  const { dateLimits } = useLeaveYears();
  const invalidateTags = useInvalidateTags();
  const form = useScreenForm<LeaveFormValues>({
    resolver: zodResolver(leaveFormSchema),
    defaultValues: {
      typeId: typeOptions[0]?.value,
      startDate: '',
      endDate: '',
      halfDay: false,
      half: 'first',
      reason: '',
    },
  });
  const { control, getValues, setValue } = form;
  const selection = useWatch({ control, compute: getLeaveSelection });
  const { startDate } = selection;
  const isHalfDay = selection.half !== undefined;

  // The end date follows the start date, so that one day of leave takes one choice.
  useEffect(() => {
    if (getValues('endDate') < startDate) setValue('endDate', startDate, { shouldValidate: true });
  }, [startDate, getValues, setValue]);

  async function sendRequest(values: LeaveFormValues): Promise<void> {
    const period = { ...getLeaveSelection(values), halfDay: values.halfDay };
    const { data: stored } = await createLeaveRequest({
      body: { id: requestId, ...period, reason: values.reason },
    });
    invalidateTags('leave', 'activity');
    showSaveToast('Leave request sent', stored, period);
  }

  return (
    <FormScreen title={TITLE} form={form} submitLabel="Send request" onSubmit={sendRequest}>
      <Card>
        <SelectField control={control} name="typeId" label="Leave type" options={typeOptions} />
        <FieldRow>
          <DateField
            fill
            control={control}
            name="startDate"
            label={isHalfDay ? 'Date' : 'Start date'}
            {...dateLimits}
          />
          {!isHalfDay && (
            <DateField
              fill
              control={control}
              name="endDate"
              label="End date"
              minimumDate={startDate || dateLimits.minimumDate}
              maximumDate={dateLimits.maximumDate}
            />
          )}
        </FieldRow>
        <SwitchField control={control} name="halfDay" label="Half day" />
        {isHalfDay && (
          <SegmentedField
            hidesLabel
            control={control}
            name="half"
            label="Part of the day"
            options={halfOptions}
          />
        )}
        <CostPreview selection={selection} />
      </Card>
      <Card>
        <TextField
          multiline
          control={control}
          name="reason"
          label="Reason (optional)"
          hint="Your approver and admins see it."
        />
      </Card>
    </FormScreen>
  );
}
