import { useQuery } from '@tanstack/react-query';

import type { AccessEvent } from '../../../api/generated';
import { getAttendanceTimelineOptions } from '../../../api/generated/@tanstack/react-query.gen';

/** Returns the user's last `in` of the work date `date`, if that day is open or closed automatically. */
export function useUnpairedIn(
  date: string,
  { enabled }: { enabled: boolean },
): AccessEvent | undefined {
  const { data } = useQuery({ ...getAttendanceTimelineOptions({ path: { date } }), enabled });
  const lacksOut = data?.day?.status === 'autoOut' || data?.day?.openSince !== undefined;
  if (!enabled || !lacksOut) return undefined;
  return data?.events.findLast(({ direction, voided }) => direction === 'in' && !voided);
}
