import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

/** Delivers `state` to every listener that is subscribed to React Native's AppState mock. */
export async function emitAppState(state: AppStateStatus): Promise<void> {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const activeCalls = calls.filter((_, index) => !results[index]?.value.remove.mock.calls.length);
  await act(async () => activeCalls.forEach(([, listener]) => listener(state)));
}
