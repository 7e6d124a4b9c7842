import type { Unsubscribe } from './common';

export interface NetworkService {
  isOnline(): Promise<boolean>;
  onChange(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface WebSocketHandlers {
  onOpen(): void;
  onMessage(text: string): void;
  /** Called once when the connection fails or the peer closes it, and never after `close()`. */
  onClose(code: number): void;
}

export interface WebSocketConnection {
  send(text: string): void;
  close(): void;
}

export interface WebSocketFactory {
  connect(url: string, handlers: WebSocketHandlers): WebSocketConnection;
}
