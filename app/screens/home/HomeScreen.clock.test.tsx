import { act, screen } from '@testing-library/react-native';

import { FakeApi } from '../../../test/FakeApi';
import { buildDashboard } from '../../../test/fixtures/dashboard';
import { buildPunchedInOverview } from '../../../test/fixtures/punch';
import { renderScreen } from '../../../test/renderScreen';
import { getDashboard, getPunchStatus } from '../../api/generated';
import { HomeScreen } from './HomeScreen';

jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'performance'] });

/** A text that renders again gets a new props object. */
function listTextProps() {
  return screen.getAllByText(/./).map(({ props }) => props);
}

it('renders nothing but the running time when the clock ticks', async () => {
  const api = new FakeApi()
    .setResponse(getDashboard, buildDashboard(['employee']))
    .setResponse(getPunchStatus, buildPunchedInOverview(142.2));
  await renderScreen(HomeScreen, { api });
  await screen.findByText('2h 22m');
  await act(() => jest.advanceTimersByTimeAsync(1000));
  const propsBeforeTick = new Set(listTextProps());

  jest.setSystemTime(Date.now() + 50_000);
  await act(() => jest.advanceTimersByTimeAsync(10_000));

  expect(screen.getByText('2h 23m')).toBeOnTheScreen();
  const renderedTextCount = listTextProps().filter((props) => !propsBeforeTick.has(props)).length;
  expect(renderedTextCount).toBe(0);
});
