import type { HapticFeedback, HapticsService } from '../app/services';

export class FakeHaptics implements HapticsService {
  readonly playedFeedback: HapticFeedback[] = [];

  playFeedback(feedback: HapticFeedback): void {
    this.playedFeedback.push(feedback);
  }
}
