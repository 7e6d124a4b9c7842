import type { AppearanceSetting, ShareContent, SystemService } from '../app/services';

export class FakeSystem implements SystemService {
  is24HourClock = false;
  appearance: AppearanceSetting = 'system';
  settingsOpenCount = 0;
  readonly openedUrls: string[] = [];
  readonly sharedContents: ShareContent[] = [];

  async openSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
  }

  async openShareSheet(content: ShareContent): Promise<void> {
    this.sharedContents.push(content);
  }

  setAppearance(appearance: AppearanceSetting): void {
    this.appearance = appearance;
  }

  uses24HourClock(): boolean {
    return this.is24HourClock;
  }
}
