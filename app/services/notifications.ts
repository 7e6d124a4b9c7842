import type { PermissionService, Unsubscribe } from './common';

/** Identifies the subject that a tap on the notification opens. */
export type NotificationData = Record<string, string>;

export interface NotificationMessage {
  title: string;
  body: string;
  data: NotificationData;
}

export interface PushToken {
  token: string;
  platform: 'ios' | 'android';
}

export interface PushService {
  /** Resolves null when the build has no push credentials or the system issues no token. */
  getToken(): Promise<PushToken | null>;
  /** Registers `token` as a destination for the signed-in user's messages. */
  register(token: PushToken): Promise<void>;
  /** Reports remote messages that arrive while the app is in the foreground. */
  onMessage(handler: (message: NotificationMessage) => void): Unsubscribe;
}

/** `saveToken` stores a token on the server; only the app holds the API client that does so. */
export type PushServiceFactory = (saveToken: (token: PushToken) => Promise<void>) => PushService;

export interface Reminder extends NotificationMessage {
  /** Scheduling the same `id` again replaces the earlier reminder. */
  id: string;
  at: Date;
}

export interface LocalNotificationService extends PermissionService {
  showNotification(message: NotificationMessage): Promise<void>;
  scheduleReminder(reminder: Reminder): Promise<void>;
  cancelReminder(id: string): Promise<void>;
  /** Reports taps on local and remote notifications, including the tap that launched the app. */
  onTap(handler: (data: NotificationData) => void): Unsubscribe;
}
