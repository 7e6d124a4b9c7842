import { act } from '@testing-library/react-native';

import { renderScreen } from '../../test/renderScreen';
import { getMe } from '../api/generated';
import { useMidnightRefetch } from './useMidnightRefetch';

jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'performance'] });

function RefetchingScreen() {
  useMidnightRefetch();
  return null;
}

/** Counts the requests for the user from 18:25 to 18:35 UTC. Kolkata's midnight is at 18:30. */
async function countRequests(timezone: string) {
  jest.setSystemTime(Date.parse('2027-03-08T18:25:00Z'));
  const { api } = await renderScreen(RefetchingScreen, { organization: { timezone } });
  await act(() => jest.advanceTimersByTimeAsync(10 * 60_000));
  return api.getRequests(getMe).length;
}

it('refetches once at the organization’s midnight', async () => {
  expect(await countRequests('Asia/Kolkata')).toBe(2);
});

it('does not refetch while the organization’s date stays the same', async () => {
  expect(await countRequests('UTC')).toBe(1);
});
