import { useEffect } from 'react';

import { useAccount } from '../context/AccountContext';
import { getBackoffDelayMs } from '../utils/backoff';
import { useIsForeground } from './useIsForeground';
import { useIsOnline } from './useIsOnline';
import { usePunchQueue } from './usePunchQueue';

const INITIAL_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 120_000;

/** Sends the waiting punches on reconnect and on foreground, and retries with backoff. */
export function usePunchSync(): void {
  const { punchQueue } = useAccount();
  const hasWaitingPunches = usePunchQueue().waitingPunches.length > 0;
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isOnline || !isForeground) return;
    let isCancelled = false;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function syncWithRetry(retryIndex: number): void {
      punchQueue.syncQueue().catch(() => {
        if (isCancelled) return;
        const delayMs = getBackoffDelayMs(retryIndex, INITIAL_RETRY_DELAY_MS, MAX_RETRY_DELAY_MS);
        timer = setTimeout(() => syncWithRetry(retryIndex + 1), delayMs);
      });
    }
    syncWithRetry(0);

    return () => {
      isCancelled = true;
      clearTimeout(timer);
    };
  }, [punchQueue, hasWaitingPunches, isOnline, isForeground]);
}
