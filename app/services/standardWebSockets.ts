import type { WebSocketFactory } from './network';

/** Connects with the runtime's global WebSocket. */
export const standardWebSockets: WebSocketFactory = {
  connect(url, handlers) {
    const socket = new WebSocket(url);
    socket.onopen = () => handlers.onOpen();
    socket.onmessage = (event) => handlers.onMessage(String(event.data));
    // A failed connection emits `error` and then `close`, so `close` alone covers both.
    socket.onclose = (event) => handlers.onClose(event.code);

    return {
      send: (text) => socket.send(text),
      close: () => {
        socket.onopen = null;
        socket.onmessage = null;
        socket.onclose = null;
        socket.close();
      },
    };
  },
};
