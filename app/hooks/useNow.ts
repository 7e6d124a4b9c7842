import { useEffect, useState } from 'react';

import { useIsForeground } from './useIsForeground';

/** Returns the device time in Unix milliseconds, updated every `intervalMs` in the foreground. */
export function useNow(intervalMs: number): number {
  const [nowMs, setNowMs] = useState(Date.now);
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isForeground) return;
    const timer = setTimeout(
      () => setNowMs(Date.now()),
      Math.min(intervalMs, nowMs + intervalMs - Date.now()),
    );
    return () => clearTimeout(timer);
  }, [nowMs, intervalMs, isForeground]);

  return nowMs;
}
