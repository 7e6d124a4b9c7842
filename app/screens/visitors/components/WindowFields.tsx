import { useEffect, type ReactElement } from 'react';
import { useFormState, type UseFormReturn } from 'react-hook-form';

import { DateField, FieldFrame, FieldRow, TimeField } from '../../../components';
import { useFormatter } from '../../../hooks/useFormatter';
import { getShiftedEnd, type VisitorFormOutput, type VisitorFormValues } from '../visitorForm';

interface WindowFieldsProps {
  form: UseFormReturn<VisitorFormValues, unknown, VisitorFormOutput>;
}

/** The start and end of a visit. Moving the start moves the end with it, as calendars do. */
export function WindowFields({ form }: WindowFieldsProps): ReactElement {
  const formatter = useFormatter();
  const { control } = form;
  const { errors } = useFormState({ control, name: ['windowStart', 'windowEnd'] });
  const today = formatter.getToday();

  useEffect(() => {
    let previousStart = { ...form.getValues('windowStart') };
    return form.subscribe({
      formState: { values: true },
      callback: ({ name, values: { windowStart, windowEnd } }) => {
        if (name?.startsWith('windowStart')) {
          const previous = { windowStart: previousStart, windowEnd };
          const { date, time } = getShiftedEnd(previous, windowStart, formatter);
          previousStart = { ...windowStart };
          form.setValue('windowEnd.date', date);
          form.setValue('windowEnd.time', time);
        }
        if (name?.startsWith('window') && form.getFieldState('windowEnd').invalid) {
          void form.trigger('windowEnd');
        }
      },
    });
  }, [form, formatter]);

  return (
    <>
      <FieldFrame error={errors.windowStart?.message}>
        <FieldRow>
          <DateField
            fill
            control={control}
            name="windowStart.date"
            label="Start date"
            minimumDate={today}
          />
          <TimeField fill control={control} name="windowStart.time" label="Start time" />
        </FieldRow>
      </FieldFrame>
      <FieldFrame error={errors.windowEnd?.message}>
        <FieldRow>
          <DateField
            fill
            control={control}
            name="windowEnd.date"
            label="End date"
            minimumDate={today}
          />
          <TimeField fill control={control} name="windowEnd.time" label="End time" />
        </FieldRow>
      </FieldFrame>
    </>
  );
}
