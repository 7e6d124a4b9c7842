import { AxiosError, getAdapter, type AxiosAdapter } from 'axios';

import type {
  NetworkService,
  Unsubscribe,
  WebSocketConnection,
  WebSocketFactory,
  WebSocketHandlers,
} from '../../app/services';
import { standardWebSockets } from '../../app/services/standardWebSockets';
import { Emitter } from '../../test/Emitter';

const ABNORMAL_CLOSURE_CODE = 1006;

/** The browser's network behind a switch: while offline, requests and WebSockets really fail. */
export class BrowserNetwork implements NetworkService, WebSocketFactory {
  private online = true;
  private readonly changes = new Emitter<boolean>();

  readonly adapter: AxiosAdapter = async (config) => {
    if (!this.online) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    return getAdapter('xhr')(config);
  };

  setOnline(isOnline: boolean): void {
    if (isOnline === this.online) return;
    this.online = isOnline;
    this.changes.emit(isOnline);
  }

  async isOnline(): Promise<boolean> {
    return this.online;
  }

  onChange(listener: (isOnline: boolean) => void): Unsubscribe {
    return this.changes.subscribe(listener);
  }

  connect(url: string, handlers: WebSocketHandlers): WebSocketConnection {
    if (!this.online) {
      const timer = setTimeout(() => handlers.onClose(ABNORMAL_CLOSURE_CODE));
      return { send: () => {}, close: () => clearTimeout(timer) };
    }

    function closeSocket(): void {
      unsubscribe();
      socket.close();
    }
    function reportClosure(code: number): void {
      closeSocket();
      handlers.onClose(code);
    }
    const socket = standardWebSockets.connect(url, { ...handlers, onClose: reportClosure });
    const unsubscribe = this.onChange(() => reportClosure(ABNORMAL_CLOSURE_CODE));
    return { send: socket.send, close: closeSocket };
  }
}
