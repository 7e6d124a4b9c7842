import {
  endOfISOWeek,
  endOfMonth,
  startOfISOWeek,
  startOfMonth,
  subMonths,
  subWeeks,
} from 'date-fns';
import { z } from 'zod';

import { formatDateRange } from '../../utils/format';
import { addDaysToDate, parsePlainDate, toPlainDate } from '../../utils/plainDate';

const MAX_PERIOD_DAYS = 366;

export const periodSchema = z
  .object({ from: z.string(), to: z.string() })
  .refine(({ from, to }) => to >= from, {
    path: ['to'],
    message: 'The last day can’t be before the first',
  })
  .refine(({ from, to }) => to < addDaysToDate(from, MAX_PERIOD_DAYS), {
    path: ['to'],
    message: 'Choose a period of up to a year',
  });

/** Both dates are included. */
export type Period = z.infer<typeof periodSchema>;

export type PeriodPreset = 'thisMonth' | 'lastMonth' | 'lastWeek';

/** Like `formatDateRange`, but always with the year. */
export function formatPeriod({ from, to }: Period): string {
  const year = to.slice(0, 4);
  return from.startsWith(year) ? `${formatDateRange(from, to)} ${year}` : formatDateRange(from, to);
}

export function getPresetPeriod(preset: PeriodPreset, today: string): Period {
  const date = parsePlainDate(today);
  if (preset === 'lastWeek') {
    const week = subWeeks(date, 1);
    return { from: toPlainDate(startOfISOWeek(week)), to: toPlainDate(endOfISOWeek(week)) };
  }
  const month = preset === 'lastMonth' ? subMonths(date, 1) : date;
  return { from: toPlainDate(startOfMonth(month)), to: toPlainDate(endOfMonth(month)) };
}
