import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { VisitorStatus } from '../../../api/generated';
import { useServices } from '../../../context/ServicesContext';

/** Signals a decision that arrives while the visit is open, for a guard who is looking elsewhere. */
export function useHostAnswerFeedback(status: VisitorStatus | undefined): void {
  const { haptics } = useServices();
  const previousStatusRef = useRef(status);

  useEffect(() => {
    const isDecided = status === 'approved' || status === 'rejected';
    if (previousStatusRef.current === 'pending' && isDecided) {
      haptics.playFeedback(status === 'approved' ? 'success' : 'error');
      AccessibilityInfo.announceForAccessibility(`Visit ${status}`);
    }
    previousStatusRef.current = status;
  }, [status, haptics]);
}
