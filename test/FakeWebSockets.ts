import type { WebSocketConnection, WebSocketFactory, WebSocketHandlers } from '../app/services';

export const ABNORMAL_CLOSURE_CODE = 1006;

/** A connection whose server side the test drives with the `emit` methods. */
export class FakeWebSocket implements WebSocketConnection {
  readonly sentMessages: string[] = [];
  isClosed = false;

  constructor(
    readonly url: string,
    private readonly handlers: WebSocketHandlers,
  ) {}

  emitOpen(): void {
    this.handlers.onOpen();
  }

  emitMessage(text: string): void {
    this.handlers.onMessage(text);
  }

  emitClose(code: number = ABNORMAL_CLOSURE_CODE): void {
    this.isClosed = true;
    this.handlers.onClose(code);
  }

  send(text: string): void {
    this.sentMessages.push(text);
  }

  close(): void {
    this.isClosed = true;
  }
}

export class FakeWebSockets implements WebSocketFactory {
  readonly connections: FakeWebSocket[] = [];

  connect(url: string, handlers: WebSocketHandlers): FakeWebSocket {
    const connection = new FakeWebSocket(url, handlers);
    this.connections.push(connection);
    return connection;
  }
}
