import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { millisecondsInHour } from 'date-fns/constants';
import { VirtualizedList } from 'react-native';

import { setActEnvironment } from './setActEnvironment';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The default of 1 s is too short for a full screen on a busy CI machine.
configure({ asyncUtilTimeout: 10_000 });

beforeEach(() => setActEnvironment(true));

// TanStack Query's five-minute garbage collection timers must not keep the Jest process alive.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (callback, delayMs) =>
    (setTimeout(callback, delayMs) as unknown as NodeJS.Timeout).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs) as unknown as NodeJS.Timeout,
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

// A list recomputes its rendered range from a timer, outside act(). Jest has no layout, so the
// range never changes, and this period keeps the timer pending until the list unmounts.
Object.assign(VirtualizedList, {
  defaultProps: { updateCellsBatchingPeriod: millisecondsInHour },
});
