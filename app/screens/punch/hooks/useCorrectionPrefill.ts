import { hoursToMilliseconds } from 'date-fns';

import type { QueuedPunchInput } from '../../../api/generated';
import { useFormatter } from '../../../hooks/useFormatter';
import { usePunchQueue } from '../../../hooks/usePunchQueue';
import { addDaysToDate } from '../../../utils/plainDate';
import { useUnpairedIn } from './useUnpairedIn';

const MAX_SHIFT_MS = hoursToMilliseconds(16);

type ShiftEnd = Pick<QueuedPunchInput, 'at' | 'direction'>;

interface CorrectionPrefill {
  date: string;
  inTime?: string;
  outTime?: string;
}

/**
 * Returns the correction of the rejected `punch`. The shift's other end is a neighboring rejected
 * punch or an `in` on the server, and the date is that of the `in`, also for a night shift.
 */
export function useCorrectionPrefill(punch: QueuedPunchInput): CorrectionPrefill {
  const { getDate, getWallTime } = useFormatter();
  const rejectedPunches = usePunchQueue().rejectedPunches.map(({ input }) => input);
  const index = rejectedPunches.findIndex(({ id }) => id === punch.id);
  const isOut = punch.direction === 'out';
  const sameDateIn = useUnpairedIn(getDate(punch.at), { enabled: isOut });
  const previousDateIn = useUnpairedIn(addDaysToDate(getDate(punch.at), -1), { enabled: isOut });

  const earlierPunches = [rejectedPunches[index - 1], sameDateIn, previousDateIn];
  const start = isOut ? earlierPunches.find((earlier) => isShift(earlier, punch)) : punch;
  const end = isOut ? punch : rejectedPunches.find((later) => isShift(punch, later));
  return {
    date: getDate((start ?? punch).at),
    inTime: start && getWallTime(start.at),
    outTime: end && getWallTime(end.at),
  };
}

function isShift(start: ShiftEnd | undefined, end: ShiftEnd): boolean {
  if (start?.direction !== 'in' || end.direction !== 'out') return false;
  const durationMs = Date.parse(end.at) - Date.parse(start.at);
  return durationMs > 0 && durationMs <= MAX_SHIFT_MS;
}
