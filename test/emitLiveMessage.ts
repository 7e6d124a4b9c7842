import { act } from '@testing-library/react-native';

import type { LiveMessage } from '../app/api/generated';
import type { FakeServices } from './createFakeServices';

/** Delivers `message` on the app's current live connection. */
export async function emitLiveMessage(services: FakeServices, message: LiveMessage): Promise<void> {
  const connection = services.webSockets.connections.at(-1);
  if (!connection) throw new Error('emitLiveMessage: the app has opened no WebSocket');
  await act(async () => connection.emitMessage(JSON.stringify(message)));
}
