import { addMonths, endOfMonth, getDaysInMonth, getISODay } from 'date-fns';

import { addDaysToDate, parsePlainDate, toPlainDate } from '../../utils/plainDate';

const DAYS_PER_WEEK = 7;

/** A month is identified by its first date. */
export function getMonthStart(date: string): string {
  return `${date.slice(0, 7)}-01`;
}

export function getMonthEnd(monthStart: string): string {
  return toPlainDate(endOfMonth(parsePlainDate(monthStart)));
}

export function addMonthsToDate(date: string, monthCount: number): string {
  return toPlainDate(addMonths(parsePlainDate(date), monthCount));
}

/** Returns the month's weeks from Monday to Sunday, with null for a date of another month. */
export function listWeeks(monthStart: string): (string | null)[][] {
  const firstDay = parsePlainDate(monthStart);
  const leadingCellCount = getISODay(firstDay) - 1;
  const dayCount = getDaysInMonth(firstDay);
  const weekCount = Math.ceil((leadingCellCount + dayCount) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_, weekdayIndex) => {
      const dayOffset = weekIndex * DAYS_PER_WEEK + weekdayIndex - leadingCellCount;
      return dayOffset >= 0 && dayOffset < dayCount ? addDaysToDate(monthStart, dayOffset) : null;
    }),
  );
}
