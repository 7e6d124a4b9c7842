import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';

import { createLeaveAdjustment } from '../../api/generated';
import { listLeaveBalancesOptions } from '../../api/generated/@tanstack/react-query.gen';
import {
  Card,
  FormScreen,
  NumberField,
  PersonField,
  SegmentedField,
  SelectField,
  TextField,
  type Option,
} from '../../components';
import type { ScreenProps } from '../../hooks/navigation';
import { useInvalidateTags } from '../../hooks/useInvalidateTags';
import { useRequestId } from '../../hooks/useRequestId';
import { useScreenForm } from '../../hooks/useScreenForm';
import { formatCount } from '../../utils/format';
import { LeaveTypesLoader } from './components/LeaveTypesLoader';
import { useLeaveYears } from './hooks/useLeaveYears';
import { adjustmentFormSchema } from './leaveForms';
import { showSaveToast } from './showSaveToast';

const TITLE = 'Adjust balance';
const operationOptions = [
  { value: 'add', label: 'Add' },
  { value: 'remove', label: 'Remove' },
];

export function LeaveAdjustmentFormScreen({
  route,
}: ScreenProps<'LeaveAdjustmentForm'>): ReactElement {
  return (
    <LeaveTypesLoader title={TITLE}>
      {(typeOptions) => <AdjustmentForm typeOptions={typeOptions} params={route.params} />}
    </LeaveTypesLoader>
  );
}

interface AdjustmentFormProps {
  typeOptions: Option[];
  params: ScreenProps<'LeaveAdjustmentForm'>['route']['params'];
}

function AdjustmentForm({ typeOptions, params }: AdjustmentFormProps): ReactElement {
  const requestId = useRequestId();
  const { currentYear, years } = useLeaveYears();
  const invalidateTags = useInvalidateTags();
  const form = useScreenForm({
    resolver: zodResolver(adjustmentFormSchema),
    defaultValues: {
      person: params?.person ?? null,
      typeId: typeOptions[0]?.value ?? '',
      year: String(params?.year ?? currentYear),
      operation: 'add' as const,
      days: '',
      reason: '',
    },
  });
  const { control } = form;
  const [person, typeId, year] = useWatch({ control, name: ['person', 'typeId', 'year'] });
  const { data: balances } = useQuery({
    ...listLeaveBalancesOptions({ query: { userId: person?.id, year: Number(year) } }),
    enabled: person !== null,
  });
  // Without a person, the query key is that of the admin's own balances.
  const balance = person && balances?.items.find((item) => item.typeId === typeId);

  async function saveAdjustment(values: z.output<typeof adjustmentFormSchema>): Promise<void> {
    const change = {
      userId: values.person.id,
      typeId: values.typeId,
      year: Number(values.year),
      days: values.operation === 'add' ? values.days : -values.days,
    };
    const { data: stored } = await createLeaveAdjustment({
      body: { id: requestId, ...change, reason: values.reason },
    });
    invalidateTags('leave', 'approvals');
    showSaveToast('Balance adjusted', stored, change);
  }

  return (
    <FormScreen title={TITLE} form={form} submitLabel="Save adjustment" onSubmit={saveAdjustment}>
      <Card>
        <PersonField control={control} name="person" label="Person" />
        <SelectField control={control} name="typeId" label="Leave type" options={typeOptions} />
        <SegmentedField
          control={control}
          name="year"
          label="Year"
          options={years.map(String).map((value) => ({ value, label: value }))}
        />
      </Card>
      <Card>
        <SegmentedField
          hidesLabel
          control={control}
          name="operation"
          label="Change"
          options={operationOptions}
        />
        <NumberField
          allowsDecimals
          control={control}
          name="days"
          label="Days"
          hint={
            balance
              ? `The current balance is ${formatCount(balance.availableDays, 'day')}.`
              : undefined
          }
        />
        <TextField
          control={control}
          name="reason"
          label="Reason"
          hint="The person will see this."
        />
      </Card>
    </FormScreen>
  );
}
