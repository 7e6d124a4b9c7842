import { FakeWebSockets } from '../../test/FakeWebSockets';
import { subscribeToLiveEvents } from './liveEvents';

const READY = '{"type":"ready"}';

function startSubscription() {
  const webSockets = new FakeWebSockets();
  const handlers = {
    onReady: jest.fn(),
    onTopics: jest.fn(async (_topics: string[]) => undefined),
    onInterrupted: jest.fn(),
    onUnauthorized: jest.fn(),
  };
  const unsubscribe = subscribeToLiveEvents({
    webSockets,
    apiUrl: 'https://lintel.test',
    token: 'session-token',
    ...handlers,
  });
  const getSocket = () => webSockets.connections.at(-1)!;
  return { ...handlers, unsubscribe, getSocket, connections: webSockets.connections };
}

function measureRetryDelayMs({ getSocket }: ReturnType<typeof startSubscription>) {
  const closedAtMs = jest.now();
  getSocket().emitClose();
  jest.advanceTimersToNextTimer();
  return jest.now() - closedAtMs;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.spyOn(Math, 'random').mockRestore();
});

it('sends the token in the first message and not in the URL', () => {
  const socket = startSubscription().getSocket();

  socket.emitOpen();

  expect(socket.url).toBe('wss://lintel.test/live-events');
  expect(socket.sentMessages).toEqual(['{"token":"session-token"}']);
});

it.each([
  [1, [1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]],
  [0, [500, 1000, 2000, 4000, 8000, 15_000, 15_000]],
])('backs off exponentially up to a limit, with a random value of %d', (randomValue, expected) => {
  jest.spyOn(Math, 'random').mockReturnValue(randomValue);
  const subscription = startSubscription();

  const actual = expected.map(() => measureRetryDelayMs(subscription));

  expect(actual).toEqual(expected);
});

it('resets the backoff once a connection is ready', () => {
  const subscription = startSubscription();
  measureRetryDelayMs(subscription);
  measureRetryDelayMs(subscription);

  subscription.getSocket().emitMessage(READY);

  expect(measureRetryDelayMs(subscription)).toBeLessThanOrEqual(1000);
});

it('keeps a connection whose heartbeats arrive', () => {
  const { getSocket, onInterrupted } = startSubscription();
  getSocket().emitMessage(READY);

  for (let count = 0; count < 10; count += 1) {
    jest.advanceTimersByTime(25_000);
    getSocket().emitMessage('{"type":"heartbeat"}');
  }

  expect(onInterrupted).not.toHaveBeenCalled();
});

it('replaces a connection whose heartbeats stop', () => {
  const { getSocket, connections } = startSubscription();
  getSocket().emitMessage(READY);

  jest.advanceTimersByTime(61_000);

  expect(connections.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

it('merges the topics that arrive during a refetch into the next one', async () => {
  const { getSocket, onTopics } = startSubscription();

  for (const topic of ['dashboard', 'cards', 'dashboard', 'cards']) {
    getSocket().emitMessage(JSON.stringify({ type: 'refetch', topics: [topic] }));
  }
  await jest.advanceTimersByTimeAsync(0);

  expect(onTopics.mock.calls).toEqual([[['dashboard']], [['cards', 'dashboard']]]);
});

it('does not reconnect after unsubscribing', () => {
  const { getSocket, unsubscribe, connections } = startSubscription();
  getSocket().emitClose();

  unsubscribe();
  jest.advanceTimersByTime(120_000);

  expect(connections).toHaveLength(1);
});
