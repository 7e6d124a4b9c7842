import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

import type { HapticFeedback, HapticsService } from '../system';

const PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
  selection: selectionAsync,
};

export const haptics: HapticsService = {
  playFeedback(feedback) {
    // Feedback only accompanies a visible result, so a phone that cannot vibrate is no error.
    PLAYERS[feedback]().catch(() => undefined);
  },
};
