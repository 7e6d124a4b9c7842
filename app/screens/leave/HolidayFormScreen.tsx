import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';

import { createHoliday, type Holiday } from '../../api/generated';
import { Card, DateField, FormScreen, TextField } from '../../components';
import type { ScreenProps } from '../../hooks/navigation';
import { useInvalidateTags } from '../../hooks/useInvalidateTags';
import { useRequestId } from '../../hooks/useRequestId';
import { useScreenForm } from '../../hooks/useScreenForm';
import { showToast } from '../../store/toastStore';
import { parsePlainDate } from '../../utils/plainDate';
import { useLeaveYears } from './hooks/useLeaveYears';
import { holidayFormSchema } from './leaveForms';

export function HolidayFormScreen({ navigation }: ScreenProps<'HolidayForm'>): ReactElement {
  const requestId = useRequestId();
  const { dateLimits } = useLeaveYears();
  const invalidateTags = useInvalidateTags();
  const form = useScreenForm({
    resolver: zodResolver(holidayFormSchema),
    defaultValues: { name: '', date: '' },
  });

  function showHoliday({ date }: Holiday): void {
    invalidateTags('leave', 'attendance');
    showToast('Holiday added');
    navigation.popTo('Holidays', { year: parsePlainDate(date).getFullYear() });
  }

  return (
    <FormScreen
      title="Add a holiday"
      form={form}
      submitLabel="Add holiday"
      onSubmit={(values) => createHoliday({ body: { id: requestId, ...values } })}
      onSuccess={({ data }) => showHoliday(data)}
    >
      <Card>
        <TextField control={form.control} name="name" label="Name" autoCapitalize="words" />
        <DateField
          control={form.control}
          name="date"
          label="Date"
          hint="Existing leave requests keep their number of days."
          {...dateLimits}
        />
      </Card>
    </FormScreen>
  );
}
