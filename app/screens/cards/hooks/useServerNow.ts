import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useNow } from '../../../hooks/useNow';

/** Like `useNow`, on the server's clock, so that a phone with the wrong time shows valid codes. */
export function useServerNow(intervalMs: number): number {
  return useNow(intervalMs) + useCurrentUser().serverClockOffsetMs;
}
