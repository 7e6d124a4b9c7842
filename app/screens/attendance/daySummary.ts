import { differenceInMinutes } from 'date-fns';

import type { AttendanceDay, AttendanceTimeline } from '../../api/generated';
import { requestKindLabels } from '../../utils/attendanceLabels';
import { formatDuration, joinDetails, type Formatter } from '../../utils/format';

export const WORKED_TIME_UPDATE_INTERVAL_MS = 60_000;

type DayTimes = Partial<Pick<AttendanceDay, 'firstIn' | 'lastOut' | 'openSince'>> & {
  workedMinutes: number;
};

/** Includes the open interval, which the server's `workedMinutes` leaves out. */
export function getWorkedMinutes({ workedMinutes, openSince }: DayTimes, nowMs: number): number {
  return workedMinutes + (openSince ? Math.max(0, differenceInMinutes(nowMs, openSince)) : 0);
}

/** "9:02 AM – 5:31 PM" or "8:58 AM – now"; undefined for a day without times. */
export function formatDayTimes(
  { firstIn, lastOut, openSince }: DayTimes,
  formatter: Formatter,
): string | undefined {
  if (!firstIn) return undefined;
  if (openSince || !lastOut) return `${formatter.formatTime(firstIn)} – now`;
  return formatter.formatTimeRange(firstIn, lastOut);
}

export function formatDayTitle(day: AttendanceDay, formatter: Formatter): string {
  if (day.status === 'absent') return 'No punches';
  if (day.status === 'leave') return day.leaveTypeName ?? 'On leave';
  return formatDayTimes(day, formatter) ?? 'Standard day';
}

/** "Marked by Mira Okafor"; undefined unless a supervisor or an admin changed the day. */
export function formatEditor({ editorName, status }: AttendanceDay): string | undefined {
  return editorName && `${status === 'corrected' ? 'Corrected' : 'Marked'} by ${editorName}`;
}

export function formatDaySubtitle(day: AttendanceDay, nowMs: number): string {
  const duration = formatDuration(getWorkedMinutes(day, nowMs));
  return joinDetails(
    day.openSince ? `${duration} so far` : day.workedMinutes > 0 && duration,
    day.leaveDays > 0 && (day.leaveDays < 1 ? 'Half day of leave' : 'Full day of leave'),
    day.status === 'autoOut' && 'No punch out',
    formatEditor(day),
    day.pendingRequestKind && `${requestKindLabels[day.pendingRequestKind]} pending`,
  );
}

/** Returns the times that prefill a correction. An automatic out is not a time the person left. */
export function getRecordedWallTimes(
  { day, events }: AttendanceTimeline,
  { getWallTime }: Formatter,
): { inTime?: string; outTime?: string } {
  const unpairedOut = events.findLast((event) => event.missingIn)?.at;
  const lastOut = unpairedOut ?? (day?.status === 'autoOut' ? undefined : day?.lastOut);
  return {
    inTime: day?.firstIn ? getWallTime(day.firstIn) : undefined,
    outTime: lastOut ? getWallTime(lastOut) : undefined,
  };
}

/** A mark applies only to a date without work, which has no `source`, and without full-day leave. */
export function isMarkable({
  source,
  leaveDays,
}: Pick<AttendanceDay, 'source' | 'leaveDays'>): boolean {
  return source === undefined && leaveDays < 1;
}
