import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { invalidateApiQueries } from '../api/queries';
import { addDaysToDate } from '../utils/plainDate';
import { useCurrentUser } from './useCurrentUser';
import { useFormatter } from './useFormatter';
import { useIsForeground } from './useIsForeground';

// Where daylight saving skips 00:00, that time can resolve to an instant that has already passed.
const MIN_DELAY_MS = 60_000;

/** Refetches at the organization's midnight, which changes today's counts without a live event. */
export function useMidnightRefetch(): void {
  const queryClient = useQueryClient();
  const { serverClockOffsetMs } = useCurrentUser();
  const { getDate, toInstant } = useFormatter();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isForeground) return;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function scheduleRefetch(): void {
      const serverNowMs = Date.now() + serverClockOffsetMs;
      const midnightMs = Date.parse(toInstant(addDaysToDate(getDate(serverNowMs), 1), '00:00'));
      timer = setTimeout(
        () => {
          void invalidateApiQueries(queryClient);
          scheduleRefetch();
        },
        Math.max(MIN_DELAY_MS, midnightMs - serverNowMs),
      );
    }
    scheduleRefetch();

    return () => clearTimeout(timer);
  }, [queryClient, serverClockOffsetMs, getDate, toInstant, isForeground]);
}
