import { useCurrentUser } from './useCurrentUser';
import { useNow } from './useNow';

/** Like `useNow`, on the server's clock, which is right even when the device clock is not. */
export function useServerNow(intervalMs: number): number {
  return useNow(intervalMs) + useCurrentUser().serverClockOffsetMs;
}
