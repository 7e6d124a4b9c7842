import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '../context/AccountContext';
import { isWaiting, type QueuedPunch } from '../offline/punchQueue';

interface PunchQueueContent {
  /** Oldest first. */
  waitingPunches: QueuedPunch[];
  rejectedPunches: QueuedPunch[];
}

export function usePunchQueue(): PunchQueueContent {
  const punches = useStore(useAccount().punchQueue.store, (state) => state.punches);

  return useMemo(
    () => ({
      waitingPunches: punches.filter(isWaiting),
      rejectedPunches: punches.filter((punch) => !isWaiting(punch)),
    }),
    [punches],
  );
}
