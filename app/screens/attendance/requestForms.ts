import { differenceInMinutes } from 'date-fns';
import { z } from 'zod';

import { formatDuration, type Formatter } from '../../utils/format';
import { createTextSchema, hiddenFieldSchema } from '../../utils/formSchemas';
import { addDaysToDate } from '../../utils/plainDate';

const reasonSchema = createTextSchema(500, 'Give a reason');

const timeFields = {
  inTime: z.string().min(1, 'Choose a time'),
  outTime: z.string().min(1, 'Choose a time'),
};

export const correctionFormSchema = z.object({
  date: z.string().min(1, 'Choose a date'),
  ...timeFields,
  reason: reasonSchema,
});

export const markFormSchema = z.discriminatedUnion('hours', [
  z.object({
    hours: z.literal('standard'),
    inTime: hiddenFieldSchema,
    outTime: hiddenFieldSchema,
    reason: reasonSchema,
  }),
  z.object({ hours: z.literal('exact'), ...timeFields, reason: reasonSchema }),
]);

interface Shift {
  date: string;
  inTime: string;
  outTime: string;
}

/** "Counts 6h 30m, ending the next day."; undefined until the date and two times are chosen. */
export function describeShift(
  { date, inTime, outTime }: Shift,
  { toInstant }: Formatter,
): string | undefined {
  if (!date || !inTime || !outTime || inTime === outTime) return undefined;
  const isOvernight = outTime < inTime;
  const end = toInstant(addDaysToDate(date, isOvernight ? 1 : 0), outTime);
  const duration = formatDuration(differenceInMinutes(end, toInstant(date, inTime)));
  return `Counts ${duration}${isOvernight ? ', ending the next day' : ''}.`;
}
