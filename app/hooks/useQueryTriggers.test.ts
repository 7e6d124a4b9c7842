import { onlineManager } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';

import { emitAppState } from '../../test/emitAppState';
import { FakeNetwork } from '../../test/FakeNetwork';
import { useQueryTriggers } from './useQueryTriggers';

it('detects in the foreground a connection that returned without a change event', async () => {
  const network = new FakeNetwork();
  renderHook(() => useQueryTriggers(network));
  await emitAppState('background');
  network.setOnline(false);
  jest.spyOn(network, 'isOnline').mockResolvedValue(true);

  await emitAppState('active');

  expect(onlineManager.isOnline()).toBe(true);
});
