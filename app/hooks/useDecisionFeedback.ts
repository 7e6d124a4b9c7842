import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { ApprovalStatus, VisitorStatus } from '../api/generated';
import { useServices } from '../context/ServicesContext';

/** Plays a haptic and speaks `announcement` when `status` goes from pending to a decision. */
export function useDecisionFeedback(
  status: ApprovalStatus | VisitorStatus | undefined,
  announcement: string,
): void {
  const { haptics } = useServices();
  const previousStatusRef = useRef(status);

  useEffect(() => {
    const isDecided = status === 'approved' || status === 'rejected';
    if (previousStatusRef.current === 'pending' && isDecided) {
      haptics.playFeedback(status === 'approved' ? 'success' : 'error');
      AccessibilityInfo.announceForAccessibility(announcement);
    }
    previousStatusRef.current = status;
  }, [status, announcement, haptics]);
}
