import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { FakeApi } from '../../../test/FakeApi';
import { fillField, pressOption } from '../../../test/fillField';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import {
  createTimesheetExportLink,
  getTimesheetSummary,
  listTimesheets,
  type Timesheet,
} from '../../api/generated';
import { TimesheetsScreen } from './TimesheetsScreen';

const LINK_URL = 'https://lintel.test/timesheets/exports/token';

const timesheet: Timesheet = {
  userId: 'user-daniel',
  userName: 'Daniel Kim',
  userActive: true,
  totals: { presentDays: 19, leaveDays: 1.5, absentDays: 1, autoOutDays: 0, workedMinutes: 9205 },
  pendingDays: 2,
};

function renderTimesheets(items = [timesheet]) {
  const api = new FakeApi()
    .setResponse(listTimesheets, { items })
    .setResponse(getTimesheetSummary, { userCount: 40, workedMinutes: 384_030, pendingDays: 3 })
    .setResponse(createTimesheetExportLink, { url: LINK_URL, expiresAt: '2099-01-01T00:00:00Z' });
  return renderScreen(TimesheetsScreen, { api, user: { roles: ['supervisor'] } });
}

async function choosePeriod(from: string, to: string) {
  await pressButton('Change dates');
  await fillField('First day', from);
  await fillField('Last day', to);
  await pressButton('Show timesheets');
}

it('shows the totals of each person', async () => {
  await renderTimesheets();

  for (const text of ['153h 25m', '19 present · 1.5 leave · 1 absent', '2 days to decide']) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

it('warns of the days that still await a decision', async () => {
  await renderTimesheets();

  expect(await screen.findByText(/3 days still await a decision/)).toBeOnTheScreen();
});

it('shows no totals to a supervisor without a team', async () => {
  const api = new FakeApi()
    .setResponse(listTimesheets, { items: [] })
    .setResponse(getTimesheetSummary, { userCount: 0, workedMinutes: 0, pendingDays: 0 });
  await renderScreen(TimesheetsScreen, { api, user: { roles: ['supervisor'] } });
  await screen.findByText(/People who report to you/);

  await waitFor(() => expect(screen.queryByText('Hours worked')).toBeNull());
});

it('labels a person who has left', async () => {
  await renderTimesheets([{ ...timesheet, userActive: false }]);

  expect(await screen.findByText(/Has left/)).toBeOnTheScreen();
});

it('opens a person’s attendance at the start of the period', async () => {
  const { navigations } = await renderTimesheets();
  await choosePeriod('2026-03-01', '2026-03-15');

  await pressButton(/Daniel Kim/);

  const params = { userId: 'user-daniel', date: '2026-03-01' };
  expect(navigations).toEqual([{ name: 'Attendance', params }]);
});

it('refuses a period longer than a year', async () => {
  await renderTimesheets();

  await choosePeriod('2025-01-01', '2026-03-15');

  expect(await screen.findByText('Choose a period of up to a year')).toBeOnTheScreen();
});

it('opens the download link of the chosen period and layout', async () => {
  const { api, services } = await renderTimesheets();
  await choosePeriod('2026-03-01', '2026-03-15');
  await pressButton('Download CSV');
  await pressOption('radio', /By day/);

  await pressButton('Download');

  await waitFor(() => expect(services.system.openedUrls).toEqual([LINK_URL]));
  const expected = { from: '2026-03-01', to: '2026-03-15', layout: 'day', decimalComma: false };
  expect(api.getRequests(createTimesheetExportLink)[0]?.body).toEqual(expected);
});

it('requests a file with decimal commas when that switch is on', async () => {
  const { api } = await renderTimesheets();
  await pressButton('Download CSV');
  await fireEventAsync.press(screen.getByRole('switch', { name: 'Decimal comma' }));

  await pressButton('Download');

  await waitFor(() => expect(api.getRequests(createTimesheetExportLink)).toHaveLength(1));
  expect(api.getRequests(createTimesheetExportLink)[0]?.body).toMatchObject({ decimalComma: true });
});

it('shows a failed download in the sheet', async () => {
  const { api } = await renderTimesheets();
  api.setNetworkError(createTimesheetExportLink);
  await pressButton('Download CSV');

  await pressButton('Download');

  expect(await screen.findByText(/No connection/)).toBeOnTheScreen();
});

it('explains the empty list of a supervisor without reports', async () => {
  await renderTimesheets([]);

  expect(await screen.findByText(/People who report to you/)).toBeOnTheScreen();
});
