import { EventEmitter } from 'node:events';
import { Platform } from 'react-native';

let mockSession;

jest.mock('./nfc', () => ({ nfc: { getStatus: async () => 'on' } }));
jest.mock('react-native-hce', () => ({
  HCESession: {
    getInstance: async () => mockSession,
    Events: { HCE_STATE_CONNECTED: 'connected', HCE_STATE_READ: 'read' },
  },
  NFCTagType4: jest.fn((content) => ({ content })),
  NFCTagType4NDEFContentType: { Text: 'text' },
}));

/** Loads the module as at app start, over a session that the previous run left enabled. */
async function loadService(modulePath = './cardEmulation.android') {
  mockSession = Object.assign(new EventEmitter(), {
    enabled: true,
    setEnabled: async (enabled) => Object.assign(mockSession, { enabled }),
    setApplication: async ({ content }) => Object.assign(mockSession, { tag: content }),
  });
  let service;
  jest.isolateModules(() => (service = jest.requireActual(modulePath).cardEmulation));
  await new Promise(setImmediate);
  return service;
}

it('is available on Android only', async () => {
  const service = await loadService('./cardEmulation');

  expect(await service.isAvailable()).toBe(Platform.OS === 'android');
});

it('disables emulation at app start', async () => {
  await loadService();

  expect(mockSession.enabled).toBe(false);
});

it('presents a read-only text tag', async () => {
  const service = await loadService();

  await service.startEmulation('1234:5678', jest.fn());

  const tag = { type: 'text', content: '1234:5678', writable: false };
  expect(mockSession).toMatchObject({ enabled: true, tag });
});

it('ends disabled and erased when a stop overlaps a start', async () => {
  const service = await loadService();

  await Promise.all([service.startEmulation('1234:5678', jest.fn()), service.stopEmulation()]);

  expect(mockSession).toMatchObject({ enabled: false, tag: { content: '' } });
});

it('reports one read per connection', async () => {
  const service = await loadService();
  const onRead = jest.fn();
  await service.startEmulation('1234:5678', onRead);

  ['connected', 'read', 'read', 'connected', 'read'].forEach((event) => mockSession.emit(event));

  expect(onRead).toHaveBeenCalledTimes(2);
});
