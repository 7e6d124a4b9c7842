import { notifyManager, timeoutManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The default of 1 s is too short for a full screen on a busy CI machine.
configure({ asyncUtilTimeout: 10_000 });

// TanStack Query notifies components from a timer, which is outside any act() scope of the test.
notifyManager.setNotifyFunction((notify) => act(notify));

// Its five-minute garbage collection timers must not keep the Jest process alive.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (callback, delayMs) =>
    (setTimeout(callback, delayMs) as unknown as NodeJS.Timeout).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs) as unknown as NodeJS.Timeout,
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});
