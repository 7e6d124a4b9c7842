import { AxiosError, getAdapter, type AxiosAdapter } from 'axios';

import type { WebSocketConnection, WebSocketFactory, WebSocketHandlers } from '../../app/services';
import { standardWebSockets } from '../../app/services/standardWebSockets';
import { FakeNetwork } from '../../test/FakeNetwork';
import { ABNORMAL_CLOSURE_CODE } from '../../test/FakeWebSockets';

/** The browser's network behind a switch: while offline, requests and WebSockets really fail. */
export class BrowserNetwork extends FakeNetwork implements WebSocketFactory {
  readonly adapter: AxiosAdapter = async (config) => {
    if (!this.online) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    return getAdapter('xhr')(config);
  };

  /** Emits only on a change, since each event closes the open WebSockets. */
  override setOnline(isOnline: boolean): void {
    if (isOnline !== this.online) super.setOnline(isOnline);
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
