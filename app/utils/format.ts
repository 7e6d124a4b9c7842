import { differenceInCalendarDays, differenceInMinutes, format } from 'date-fns';
import { formatInTimeZone, fromZonedTime, getTimezoneOffset } from 'date-fns-tz';

import { parsePlainDate } from './plainDate';
import { resolveTimeZone } from './timeZone';

/** An RFC 3339 string, epoch milliseconds or a Date. Never a plain `YYYY-MM-DD` date. */
export type Instant = string | number | Date;

// The no-break space (U+00A0) keeps the parts of a date on one line.
const datePatterns = {
  short: 'EEE, d\u00a0MMM',
  long: 'EEEE, d\u00a0MMMM',
  full: 'EEE, d\u00a0MMM yyyy',
  withYear: 'd\u00a0MMM\u00a0yyyy',
  dayMonth: 'd\u00a0MMM',
  month: 'MMMM yyyy',
  shortMonth: 'MMM',
  weekday: 'EEE',
  day: 'd',
};

export type DateStyle = keyof typeof datePatterns;

/** Formats a plain `YYYY-MM-DD` date; the default style gives "Tue, 12 Jan". */
export function formatDate(date: string, style: DateStyle = 'short'): string {
  return format(parsePlainDate(date), datePatterns[style]);
}

/** "Fri, 29 Jan", "4 – 5 Feb", "29 Jan – 2 Feb" or "29 Dec 2027 – 4 Jan 2028". */
export function formatDateRange(startDate: string, endDate: string): string {
  if (startDate === endDate) return formatDate(startDate);
  if (startDate.slice(0, 4) !== endDate.slice(0, 4)) {
    return `${formatDate(startDate, 'withYear')} – ${formatDate(endDate, 'withYear')}`;
  }
  const startStyle = startDate.slice(0, 7) === endDate.slice(0, 7) ? 'day' : 'dayMonth';
  return `${formatDate(startDate, startStyle)} – ${formatDate(endDate, 'dayMonth')}`;
}

/** "45m", "8h" or "8h 29m". */
export function formatDuration(totalMinutes: number): string {
  const wholeMinutes = Math.max(0, Math.floor(totalMinutes));
  const hours = Math.floor(wholeMinutes / 60);
  const minutes = wholeMinutes % 60;
  if (hours === 0) return `${minutes}m`;
  return minutes === 0 ? `${hours}h` : `${hours}h ${minutes}m`;
}

/** "now", "2 min", "2 h" or "3 d". */
export function formatAge(instant: Instant, now: Instant = Date.now()): string {
  const minutes = differenceInMinutes(now, instant);
  if (minutes < 1) return 'now';
  if (minutes < 60) return `${minutes} min`;
  const hours = Math.floor(minutes / 60);
  return hours < 24 ? `${hours} h` : `${Math.floor(hours / 24)} d`;
}

/** "just now" or "2 min ago". */
export function formatTimeAgo(instant: Instant, now: Instant = Date.now()): string {
  return differenceInMinutes(now, instant) < 1 ? 'just now' : `${formatAge(instant, now)} ago`;
}

/** "1 day", "2.5 days" or, with `plural`, "3 people". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}

/** Joins the parts that are present with a middle dot: "Main gate · QR". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export interface FormatterOptions {
  /** The organization's IANA zone. */
  timeZone: string;
  uses24HourClock: boolean;
}

/** Converts and formats instants in the organization's zone and the phone's clock format. */
export interface Formatter extends FormatterOptions {
  /** Today as `YYYY-MM-DD`. */
  getToday: () => string;
  /** The instant's date as `YYYY-MM-DD`. */
  getDate: (instant: Instant) => string;
  /** The instant's wall-clock time as `HH:MM`. */
  getWallTime: (instant: Instant) => string;
  /** The RFC 3339 instant of a `YYYY-MM-DD` date and an `HH:MM` time. */
  toInstant: (date: string, wallTime: string) => string;
  /** "8:58 AM", with a no-break space, or "08:58". */
  formatTime: (instant: Instant) => string;
  /** The same for an `HH:MM` time. */
  formatWallTime: (wallTime: string) => string;
  /** "9:02 AM – 5:31 PM" or "3:00 – 4:30 PM". */
  formatTimeRange: (start: Instant, end: Instant) => string;
  /** "Today", "Yesterday", "Tomorrow", "Tue, 12 Jan" or "4 Jan 2028" for a plain date. */
  formatRelativeDate: (date: string) => string;
  /** "Today, 11:14 AM". */
  formatDateTime: (instant: Instant) => string;
  /** "Today, 3:00 – 4:30 PM", with both dates when they differ. */
  formatDateTimeRange: (start: Instant, end: Instant) => string;
}

const relativeDayNames: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

export function createFormatter({ timeZone, uses24HourClock }: FormatterOptions): Formatter {
  const supportedTimeZone = resolveTimeZone(timeZone);

  // date-fns-tz formats through a device-zone Date, which is an hour off inside the device's DST
  // gap. Its offset is always right, so the wall time is computed from that in UTC.
  function toZonedIsoString(instant: Instant): string {
    const offsetMs = getTimezoneOffset(formatInTimeZone(instant, supportedTimeZone, 'xxx'));
    return new Date(new Date(instant).getTime() + offsetMs).toISOString();
  }

  const getDate = (instant: Instant): string => toZonedIsoString(instant).slice(0, 10);
  const getWallTime = (instant: Instant): string => toZonedIsoString(instant).slice(11, 16);
  const getToday = (): string => getDate(Date.now());
  const formatTime = (instant: Instant): string => formatWallTime(getWallTime(instant));

  function toInstant(date: string, wallTime: string): string {
    return fromZonedTime(`${date}T${wallTime}:00`, supportedTimeZone).toISOString();
  }

  function formatWallTime(wallTime: string): string {
    if (uses24HourClock) return wallTime;
    const hour = Number(wallTime.slice(0, 2));
    return `${hour % 12 || 12}:${wallTime.slice(3, 5)}\u00a0${hour < 12 ? 'AM' : 'PM'}`;
  }

  function formatTimeRange(start: Instant, end: Instant): string {
    const [startText, endText] = [formatTime(start), formatTime(end)];
    const [startClock, startPeriod] = startText.split('\u00a0');
    const sharesPeriod =
      getDate(start) === getDate(end) && startPeriod === endText.split('\u00a0')[1];
    return `${sharesPeriod ? startClock : startText} – ${endText}`;
  }

  function formatRelativeDate(date: string): string {
    const today = getToday();
    const dayOffset = differenceInCalendarDays(parsePlainDate(date), parsePlainDate(today));
    const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
    return relativeDayNames[dayOffset] ?? formatDate(date, isCurrentYear ? 'short' : 'withYear');
  }

  function formatDateTime(instant: Instant): string {
    return `${formatRelativeDate(getDate(instant))}, ${formatTime(instant)}`;
  }

  function formatDateTimeRange(start: Instant, end: Instant): string {
    if (getDate(start) !== getDate(end)) return `${formatDateTime(start)} – ${formatDateTime(end)}`;
    return `${formatRelativeDate(getDate(start))}, ${formatTimeRange(start, end)}`;
  }

  return {
    timeZone,
    uses24HourClock,
    getToday,
    getDate,
    getWallTime,
    toInstant,
    formatTime,
    formatWallTime,
    formatTimeRange,
    formatRelativeDate,
    formatDateTime,
    formatDateTimeRange,
  };
}
