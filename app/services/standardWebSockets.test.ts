import { standardWebSockets } from './standardWebSockets';

function openConnection() {
  const socket = { close: () => socket.onclose?.({ code: 1000 }) };
  globalThis.WebSocket = jest.fn(() => socket);
  const handlers = { onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn() };
  const connection = standardWebSockets.connect('wss://example.com/live-events', handlers);
  return { socket, handlers, connection };
}

it('delivers the text of a message', () => {
  const { socket, handlers } = openConnection();

  socket.onmessage({ data: '{"topics":[]}' });

  expect(handlers.onMessage).toHaveBeenCalledWith('{"topics":[]}');
});

it('reports a close by the peer', () => {
  const { socket, handlers } = openConnection();

  socket.onclose({ code: 1006 });

  expect(handlers.onClose).toHaveBeenCalledWith(1006);
});

it('does not report its own close', () => {
  const { connection, handlers } = openConnection();

  connection.close();

  expect(handlers.onClose).not.toHaveBeenCalled();
});
