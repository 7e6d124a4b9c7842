import type { Unsubscribe, WebSocketConnection, WebSocketFactory } from '../services';
import { getBackoffDelayMs } from '../utils/backoff';
import type { LiveMessage } from './generated';

const UNAUTHORIZED_CLOSE_CODE = 4401;
const READY_TIMEOUT_MS = 15_000;
// The server sends a heartbeat every 25 s. A socket on Android has no read timeout of its own.
const HEARTBEAT_TIMEOUT_MS = 60_000;
const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

export interface LiveEventOptions {
  webSockets: WebSocketFactory;
  apiUrl: string;
  token: string;
  /** Called for each new connection. Events from before it are lost. */
  onReady: () => void;
  /** Topics that arrive before the returned promise settles are merged into the next call. */
  onTopics: (topics: string[]) => Promise<void>;
  onInterrupted: () => void;
  onUnauthorized: () => void;
}

/** Keeps a connection to `/live-events` open until the returned function is called. */
export function subscribeToLiveEvents(options: LiveEventOptions): Unsubscribe {
  const url = `${options.apiUrl.replace(/^http/, 'ws')}/live-events`;
  const queuedTopics = new Set<string>();
  let isDelivering = false;
  let failureCount = 0;
  let connection: WebSocketConnection;
  // The read timeout while connected, and the retry delay otherwise.
  let timer: ReturnType<typeof setTimeout> | undefined;

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function openConnection(): void {
    restartTimer(scheduleRetry, READY_TIMEOUT_MS);
    connection = options.webSockets.connect(url, {
      onOpen: () => connection.send(JSON.stringify({ token: options.token })),
      onMessage: (text) => handleMessage(JSON.parse(text) as LiveMessage),
      onClose: (code) => {
        scheduleRetry();
        if (code === UNAUTHORIZED_CLOSE_CODE) options.onUnauthorized();
      },
    });
  }

  function handleMessage({ type, topics = [] }: LiveMessage): void {
    restartTimer(scheduleRetry, HEARTBEAT_TIMEOUT_MS);
    if (type === 'ready') {
      failureCount = 0;
      options.onReady();
    }
    topics.forEach((topic) => queuedTopics.add(topic));
    deliverTopics();
  }

  // A refetch cancels the previous one, so on a slow network overlapping ones would never finish.
  function deliverTopics(): void {
    if (isDelivering || queuedTopics.size === 0) return;
    const topics = [...queuedTopics];
    queuedTopics.clear();
    isDelivering = true;
    void options.onTopics(topics).finally(() => {
      isDelivering = false;
      deliverTopics();
    });
  }

  function scheduleRetry(): void {
    connection.close();
    restartTimer(
      openConnection,
      getBackoffDelayMs(failureCount, INITIAL_RETRY_DELAY_MS, MAX_RETRY_DELAY_MS),
    );
    failureCount += 1;
    options.onInterrupted();
  }

  openConnection();
  return () => {
    clearTimeout(timer);
    queuedTopics.clear();
    connection.close();
  };
}
