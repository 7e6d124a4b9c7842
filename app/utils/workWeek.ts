/** In ISO order: the weekday number is the index plus one. */
export const weekdayNames = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

/** Formats ISO weekdays as "Mon – Fri", "Mon, Wed, Fri" or "Every day". */
export function formatWorkWeek(workWeek: readonly number[]): string {
  const names = weekdayNames
    .filter((_, index) => workWeek.includes(index + 1))
    .map((name) => name.slice(0, 3));
  if (names.length === weekdayNames.length) return 'Every day';
  const isContiguous = Math.max(...workWeek) - Math.min(...workWeek) === names.length - 1;
  return isContiguous && names.length > 2 ? `${names[0]} – ${names.at(-1)}` : names.join(', ');
}
