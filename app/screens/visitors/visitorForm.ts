import { addHours, differenceInMilliseconds, roundToNearestMinutes, startOfMinute } from 'date-fns';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

import type { DirectoryEntry, VisitorInput } from '../../api/generated';
import type { Photo } from '../../services';
import type { Formatter, Instant } from '../../utils/format';
import { createPersonSchema, createTextSchema } from '../../utils/formSchemas';

const DEFAULT_STAY_HOURS = 2;

export interface CapturedPhoto {
  id: string;
  file: Photo;
}

const wallDateTimeSchema = z.object({ date: z.string(), time: z.string() });

/** The server checks the phone number and the window's limits, and names the invalid field. */
export const visitorFormSchema = z
  .object({
    name: createTextSchema(100, 'Enter the visitor’s name'),
    phone: createTextSchema(40),
    company: createTextSchema(100),
    purpose: createTextSchema(200),
    photo: z.custom<CapturedPhoto | null>(),
    host: createPersonSchema('Choose who they are visiting'),
    siteId: z.string().min(1, 'Choose a site'),
    windowStart: wallDateTimeSchema,
    windowEnd: wallDateTimeSchema,
    stayHours: z.string(),
    approve: z.boolean(),
  })
  .refine(
    ({ windowStart: start, windowEnd: end }) => end.date + end.time > start.date + start.time,
    { path: ['windowEnd'], message: 'The visit must end after it starts' },
  );

export type VisitorFormValues = z.input<typeof visitorFormSchema>;
export type VisitorFormOutput = z.output<typeof visitorFormSchema>;
export type VisitorFormControl = Control<VisitorFormValues, unknown, VisitorFormOutput>;

type WallDateTime = z.infer<typeof wallDateTimeSchema>;
type WallWindow = Pick<VisitorFormValues, 'windowStart' | 'windowEnd'>;
type VisitWindow = Pick<VisitorInput, 'windowStart' | 'windowEnd'>;

export function getDefaultValues(
  host: DirectoryEntry | null,
  siteId: string,
  formatter: Formatter,
): VisitorFormValues {
  // Rounding down makes a pass with the default window valid at once.
  const start = roundToNearestMinutes(Date.now(), { nearestTo: 15, roundingMethod: 'floor' });
  return {
    name: '',
    phone: '',
    company: '',
    purpose: '',
    photo: null,
    host,
    siteId,
    windowStart: toWallDateTime(start, formatter),
    windowEnd: toWallDateTime(addHours(start, DEFAULT_STAY_HOURS), formatter),
    stayHours: String(DEFAULT_STAY_HOURS),
    approve: true,
  };
}

export function getScheduledWindow(values: WallWindow, { toInstant }: Formatter): VisitWindow {
  return {
    windowStart: toInstant(values.windowStart.date, values.windowStart.time),
    windowEnd: toInstant(values.windowEnd.date, values.windowEnd.time),
  };
}

export function getWalkInWindow({ stayHours }: VisitorFormOutput, nowMs: number): VisitWindow {
  const start = startOfMinute(nowMs);
  return {
    windowStart: start.toISOString(),
    windowEnd: addHours(start, Number(stayHours)).toISOString(),
  };
}

/** Returns the end that keeps the window's duration when it starts at `nextStart`. */
export function getShiftedEnd(
  previous: WallWindow,
  nextStart: WallDateTime,
  formatter: Formatter,
): WallDateTime {
  const { windowStart, windowEnd } = getScheduledWindow(previous, formatter);
  const nextStartMs = Date.parse(formatter.toInstant(nextStart.date, nextStart.time));
  return toWallDateTime(nextStartMs + differenceInMilliseconds(windowEnd, windowStart), formatter);
}

function toWallDateTime(instant: Instant, { getDate, getWallTime }: Formatter): WallDateTime {
  return { date: getDate(instant), time: getWallTime(instant) };
}
