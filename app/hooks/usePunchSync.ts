import { useAccount } from '../context/AccountContext';
import { usePunchQueue } from './usePunchQueue';
import { useRetryWhileOnline } from './useRetryWhileOnline';

/** Sends the waiting punches on reconnect and on foreground, and retries with backoff. */
export function usePunchSync(): void {
  const { punchQueue } = useAccount();
  const hasWaitingPunches = usePunchQueue().waitingPunches.length > 0;
  useRetryWhileOnline(() => punchQueue.syncQueue(), hasWaitingPunches);
}
