import { useEffect, useEffectEvent } from 'react';

import { getBackoffDelayMs } from '../utils/backoff';
import { useIsForeground } from './useIsForeground';
import { useIsOnline } from './useIsOnline';

const INITIAL_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 120_000;

/**
 * Runs `task` on mount, on reconnect, on foreground and when `trigger` changes, and retries a
 * rejection with backoff. Nothing runs offline or in the background.
 */
export function useRetryWhileOnline(task: () => Promise<unknown>, trigger: unknown): void {
  const runTask = useEffectEvent(task);
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isOnline || !isForeground) return;
    let isCancelled = false;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function runWithRetry(retryIndex: number): void {
      runTask().catch(() => {
        if (isCancelled) return;
        const delayMs = getBackoffDelayMs(retryIndex, INITIAL_RETRY_DELAY_MS, MAX_RETRY_DELAY_MS);
        timer = setTimeout(() => runWithRetry(retryIndex + 1), delayMs);
      });
    }
    runWithRetry(0);

    return () => {
      isCancelled = true;
      clearTimeout(timer);
    };
  }, [trigger, isOnline, isForeground]);
}
