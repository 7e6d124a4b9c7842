import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { network } from './network';

jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(),
  addNetworkStateListener: jest.fn(),
}));

it.each([
  ['a network without internet', { isConnected: true, isInternetReachable: false }, true],
  ['an unknown state', {}, true],
  ['no network', { isConnected: false }, false],
])('maps %s (%j) to online = %s', async (_name, state, expected) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue(state);

  expect(await network.isOnline()).toBe(expected);
});

it('reports a lost connection', () => {
  const listener = jest.fn();
  network.onChange(listener);

  jest.mocked(addNetworkStateListener).mock.lastCall[0]({ isConnected: false });

  expect(listener).toHaveBeenCalledWith(false);
});
