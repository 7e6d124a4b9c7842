import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Makes a screen reader speak `message` on mount and whenever it changes. Phones do not speak the
 * `alert` role by themselves, and iOS has no live regions.
 */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
