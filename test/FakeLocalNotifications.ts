import type {
  LocalNotificationService,
  NotificationData,
  NotificationMessage,
  Reminder,
  Unsubscribe,
} from '../app/services';
import { Emitter } from './Emitter';
import { FakePermission } from './FakePermission';

export class FakeLocalNotifications extends FakePermission implements LocalNotificationService {
  readonly shownMessages: NotificationMessage[] = [];
  /** The scheduled reminders by ID. */
  readonly reminders = new Map<string, Reminder>();
  private readonly taps = new Emitter<NotificationData>();

  emitTap(data: NotificationData): void {
    this.taps.emit(data);
  }

  async showNotification(message: NotificationMessage): Promise<void> {
    this.shownMessages.push(message);
  }

  async scheduleReminder(reminder: Reminder): Promise<void> {
    this.reminders.set(reminder.id, reminder);
  }

  async cancelReminder(id: string): Promise<void> {
    this.reminders.delete(id);
  }

  onTap(handler: (data: NotificationData) => void): Unsubscribe {
    return this.taps.subscribe(handler);
  }
}
