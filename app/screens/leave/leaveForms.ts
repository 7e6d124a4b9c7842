import { z } from 'zod';

import type { PreviewLeaveRequestData } from '../../api/generated';
import { createNumberSchema, createPersonSchema, createTextSchema } from '../../utils/formSchemas';

const MAX_DAYS = 366;
const MAX_NAME_LENGTH = 60;
const MAX_REASON_LENGTH = 500;

function createDaysSchema(min: number): z.ZodType<number, string> {
  return createNumberSchema({ min, max: MAX_DAYS, allowsDecimals: true }).refine(
    (days) => days % 0.5 === 0,
    'Use whole or half days',
  );
}

const typeIdSchema = z.string().min(1, 'Choose a leave type');

export const leaveFormSchema = z
  .object({
    typeId: typeIdSchema,
    startDate: z.string().min(1, 'Choose a date'),
    endDate: z.string().min(1, 'Choose a date'),
    halfDay: z.boolean(),
    half: z.enum(['first', 'second']),
    reason: createTextSchema(MAX_REASON_LENGTH),
  })
  .refine(({ halfDay, startDate, endDate }) => halfDay || endDate >= startDate, {
    path: ['endDate'],
    message: 'The end date can’t be before the start date',
  });

export type LeaveFormValues = z.infer<typeof leaveFormSchema>;

/** The fields that determine what a request costs. */
export type LeaveSelection = PreviewLeaveRequestData['query'];

/** The form keeps the values of its hidden fields, so they are dropped here. */
export function getLeaveSelection(values: LeaveFormValues): LeaveSelection {
  const { typeId, startDate, endDate, halfDay, half } = values;
  return halfDay ? { typeId, startDate, endDate: startDate, half } : { typeId, startDate, endDate };
}

export const cancellationFormSchema = z.object({
  reason: createTextSchema(MAX_REASON_LENGTH, 'Say why you are cancelling this'),
});

export const adjustmentFormSchema = z.object({
  person: createPersonSchema('Choose a person'),
  typeId: typeIdSchema,
  year: z.string(),
  // The decimal keypad of an iPhone has no minus key, so the sign is its own field.
  operation: z.enum(['add', 'remove']),
  days: createDaysSchema(0.5),
  reason: createTextSchema(MAX_REASON_LENGTH, 'Say why the balance changes'),
});

export const leaveTypeFormSchema = z.object({
  name: createTextSchema(MAX_NAME_LENGTH, 'Enter a name'),
  annualDays: createDaysSchema(0),
});

export const holidayFormSchema = z.object({
  name: createTextSchema(MAX_NAME_LENGTH, 'Enter the holiday’s name'),
  date: z.string().min(1, 'Choose a date'),
});
