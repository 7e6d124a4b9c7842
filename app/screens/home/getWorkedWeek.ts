import { differenceInMinutes } from 'date-fns';

import type { DailyMinutes, PersonalSummary } from '../../api/generated';

export interface WorkedWeek {
  days: DailyMinutes[];
  totalMinutes: number;
}

/** Adds the open interval, which the server's figures leave out, up to `serverTimeMs`. */
export function getWorkedWeek(
  { weekDays, punchState }: PersonalSummary,
  serverTimeMs: number,
): WorkedWeek {
  const openEvent = punchState.punchedIn ? punchState.lastEvent : undefined;
  const days = weekDays.map(({ date, workedMinutes }) => {
    const openMinutes =
      date === openEvent?.workDate ? differenceInMinutes(serverTimeMs, openEvent.at) : 0;
    return { date, workedMinutes: workedMinutes + openMinutes };
  });
  return { days, totalMinutes: days.reduce((sum, day) => sum + day.workedMinutes, 0) };
}
