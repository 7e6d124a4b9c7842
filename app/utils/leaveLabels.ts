import { formatCount, formatDateRange } from './format';

export const dayHalfLabels = { first: 'First half', second: 'Second half' };

interface LeavePeriod {
  startDate: string;
  endDate: string;
  half?: keyof typeof dayHalfLabels;
}

/** "half day", "1 day" or "2.5 days". */
function formatLeaveLength(days: number): string {
  return days === 0.5 ? 'half day' : formatCount(days, 'day');
}

/** "Annual · 2 days". */
export function formatLeaveTitle({ typeName, days }: { typeName: string; days: number }): string {
  return `${typeName} · ${formatLeaveLength(days)}`;
}

/** "4 – 5 Feb" or "Fri, 29 Jan, first half". */
export function formatLeaveDates({ startDate, endDate, half }: LeavePeriod): string {
  const range = formatDateRange(startDate, endDate);
  return half ? `${range}, ${dayHalfLabels[half].toLowerCase()}` : range;
}
