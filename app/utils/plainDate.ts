import { addDays, format, parse } from 'date-fns';

const PLAIN_DATE_PATTERN = 'yyyy-MM-dd';

/**
 * Converts `YYYY-MM-DD` to noon of that date in the device's zone, for calendar arithmetic and
 * date pickers. `new Date(date)` would read it as UTC and shift the day in western zones.
 */
export function parsePlainDate(date: string): Date {
  return parse(`${date} 12`, `${PLAIN_DATE_PATTERN} HH`, 0);
}

/** The inverse of `parsePlainDate`. For an instant, use `Formatter.getDate`. */
export function toPlainDate(localDate: Date): string {
  return format(localDate, PLAIN_DATE_PATTERN);
}

export function addDaysToDate(date: string, dayCount: number): string {
  return toPlainDate(addDays(parsePlainDate(date), dayCount));
}
