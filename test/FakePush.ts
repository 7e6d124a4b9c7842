import type {
  NotificationMessage,
  PushService,
  PushServiceFactory,
  PushToken,
  Unsubscribe,
} from '../app/services';
import { Emitter } from './Emitter';

export class FakePush implements PushService {
  /** Null simulates a build without push credentials. */
  token: PushToken | null = null;
  readonly registeredTokens: PushToken[] = [];
  readonly sentMessages: NotificationMessage[] = [];
  private readonly messages = new Emitter<NotificationMessage>();
  private saveToken: ((token: PushToken) => Promise<void>) | null = null;

  readonly createService: PushServiceFactory = (saveToken) => {
    this.saveToken = saveToken;
    return this;
  };

  /** Records `message` and delivers it to the app. */
  sendMessage(message: NotificationMessage): void {
    this.sentMessages.push(message);
    this.messages.emit(message);
  }

  async getToken(): Promise<PushToken | null> {
    return this.token;
  }

  async register(token: PushToken): Promise<void> {
    await this.saveToken?.(token);
    this.registeredTokens.push(token);
  }

  onMessage(handler: (message: NotificationMessage) => void): Unsubscribe {
    return this.messages.subscribe(handler);
  }
}
