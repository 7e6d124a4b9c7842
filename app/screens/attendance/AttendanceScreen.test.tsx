import { screen, waitFor } from '@testing-library/react-native';

import { FakeApi } from '../../../test/FakeApi';
import { buildAttendanceDay } from '../../../test/fixtures/attendance';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { listAttendanceDays } from '../../api/generated';
import { AttendanceScreen } from './AttendanceScreen';

jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-21T11:20:00Z'));

function renderMonth(items = [buildAttendanceDay()], params?: object) {
  const totals = {
    presentDays: 12,
    absentDays: 1,
    leaveDays: 1,
    autoOutDays: 1,
    workedMinutes: 5770,
  };
  const api = new FakeApi().setResponse(listAttendanceDays, {
    userName: 'Daniel Kim',
    items,
    totals,
  });
  return renderScreen(AttendanceScreen, { api, params });
}

it('shows the totals of the month', async () => {
  await renderMonth();

  expect(await screen.findByText('12 days present · 96h 10m')).toBeOnTheScreen();
});

it('counts the open interval in today’s hours', async () => {
  const firstIn = '2027-01-21T08:58:00Z';

  await renderMonth([
    buildAttendanceDay({
      date: '2027-01-21',
      firstIn,
      openSince: firstIn,
      lastOut: null,
      workedMinutes: 0,
    }),
  ]);

  expect(await screen.findByText('2h 22m so far')).toBeOnTheScreen();
});

it('names the supervisor who marked a day', async () => {
  await renderMonth([buildAttendanceDay({ source: 'supervisor', editorName: 'Mira Okafor' })]);

  expect(await screen.findByText(/Marked by Mira Okafor/)).toBeOnTheScreen();
});

it('opens a day from the grid', async () => {
  const { navigations } = await renderMonth();

  await pressButton('Wednesday, 20 January, Present');

  expect(navigations).toEqual([{ name: 'AttendanceDay', params: { date: '2027-01-20' } }]);
});

it('requests the previous month across a year boundary', async () => {
  const { api } = await renderMonth();

  await pressButton('Previous month');

  await waitFor(() =>
    expect(api.getRequests(listAttendanceDays).at(-1)?.query).toEqual({
      from: '2026-12-01',
      to: '2026-12-31',
    }),
  );
});

it('does not offer a future month', async () => {
  await renderMonth();

  expect(await screen.findByRole('button', { name: 'Next month' })).toBeDisabled();
});

it('titles a member’s history with their name', async () => {
  await renderMonth([], { userId: 'user-daniel' });

  expect(await screen.findByRole('heading', { name: 'Daniel Kim' })).toBeOnTheScreen();
});

it('shows the empty state for a month without days', async () => {
  await renderMonth([]);

  expect(await screen.findByText('Nothing yet')).toBeOnTheScreen();
});
