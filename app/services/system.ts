export type HapticFeedback = 'success' | 'warning' | 'error' | 'selection';

export interface HapticsService {
  playFeedback(feedback: HapticFeedback): void;
}

export interface ShareContent {
  title: string;
  /** The whole shared text, including any link. */
  message: string;
}

export type AppearanceSetting = 'system' | 'light' | 'dark';

export interface SystemService {
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Opens an `https:`, `tel:` or `mailto:` URL. Rejects when no installed app handles it. */
  openUrl(url: string): Promise<void>;
  openShareSheet(content: ShareContent): Promise<void>;
  uses24HourClock(): boolean;
  /** Applies the app's appearance to what the system draws in it: keyboards, dialogs and menus. */
  setAppearance(appearance: AppearanceSetting): void;
}
