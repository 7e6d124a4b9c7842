import { fireEvent, screen } from '@testing-library/react-native';

import { FakeApi } from '../../../test/FakeApi';
import { pressOption } from '../../../test/fillField';
import { buildAccessEvent } from '../../../test/fixtures/attendance';
import { buildDashboard, buildPersonalSummary } from '../../../test/fixtures/dashboard';
import {
  buildPunchedInOverview,
  buildPunchOverview,
  getTimeAgo,
  PUNCH_SITE,
} from '../../../test/fixtures/punch';
import { buildSite } from '../../../test/fixtures/sites';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import {
  getDashboard,
  getPunchStatus,
  listSites,
  type Dashboard,
  type Role,
} from '../../api/generated';
import { HomeScreen } from './HomeScreen';

const ALL_ROLES: Role[] = ['employee', 'supervisor', 'guard', 'admin'];

async function renderHome(roles: Role[], overrides: Partial<Dashboard> = {}) {
  const api = new FakeApi()
    .setResponse(getDashboard, buildDashboard(roles, overrides))
    .setResponse(getPunchStatus, buildPunchedInOverview(142.2))
    .setResponse(listSites, { items: [buildSite()] });
  const rendered = await renderScreen(HomeScreen, {
    api,
    user: { roles, siteIds: [PUNCH_SITE.id] },
  });
  await screen.findByText(/Your hours this week|Set up your workplace/);
  return rendered;
}

it.each(ALL_ROLES)('shows the own punch status to role %s', async (role) => {
  await renderHome([role]);

  expect(await screen.findByText(/2h 22m/)).toBeOnTheScreen();
});

it('shows an employee no counts', async () => {
  await renderHome(['employee']);

  expect(screen.queryByText(/Present today|Visitors inside|Live activity/)).not.toBeOnTheScreen();
});

it('shows each section once to a user with every role', async () => {
  await renderHome(ALL_ROLES);

  const titles = [
    'Scan card or pass',
    'Present today',
    'Visitors inside',
    'Expected next',
    'Not in yet',
    'Live activity',
    'Present, last 7 days',
    'My card',
  ];
  expect(titles.map((title) => screen.queryAllByText(title).length)).toEqual(titles.map(() => 1));
});

it('needs three requests for a user with every role', async () => {
  const { api } = await renderHome(ALL_ROLES);

  const actual = api.requestLog.filter((request) => request !== 'GET /me').sort();
  expect(actual).toEqual(['GET /dashboard', 'GET /notifications', 'GET /punch/status']);
});

it('opens the filtered list behind each count', async () => {
  const { navigations } = await renderHome(['admin']);

  const labels = [
    'Present today: 342 of 400',
    'On site now: 318',
    'On leave: 18',
    'Visitors inside: 12',
    'Vehicles inside: 46',
    'To approve: 7',
  ];
  labels.forEach((label) => fireEvent.press(screen.getByLabelText(label)));

  expect(navigations).toEqual([
    { name: 'Team', params: { status: 'present' } },
    { name: 'Team', params: { status: 'onSite' } },
    { name: 'Team', params: { status: 'leave' } },
    { name: 'VisitorList', params: { view: 'inside' } },
    { name: 'Vehicles', params: { view: 'inside' } },
    { name: 'Approvals' },
  ]);
});

it('narrows the counts and their lists to the chosen site', async () => {
  const { api, navigations } = await renderHome(['admin']);
  const site = buildSite();
  fireEvent.press(screen.getByText('All sites'));
  api.setResponse(getDashboard, buildDashboard(['admin'], { onSiteCount: 90 }));

  await pressOption('radio', site.name);
  fireEvent.press(await screen.findByLabelText('On site now: 90'));

  expect(api.getRequests(getDashboard).at(-1)?.query).toEqual({ siteId: site.id });
  expect(navigations).toEqual([{ name: 'Team', params: { status: 'onSite', siteId: site.id } }]);
});

it('describes the arrivals chart to screen readers', async () => {
  await renderHome(['admin']);

  expect(screen.getByLabelText('100 at 8 AM, 242 at 9 AM')).toBeOnTheScreen();
});

it('widens the arrivals chart to the whole day for a night shift', async () => {
  const arrivalsByHour = Array.from({ length: 24 }, (_, hour) =>
    hour === 22 ? 5 : 0,
  ) as Dashboard['arrivalsByHour'];

  await renderHome(['admin'], { arrivalsByHour });

  expect(screen.getByText('12 AM')).toBeOnTheScreen();
});

it('shows a new organization the set-up guide instead of zero counts', async () => {
  await renderHome(['admin'], {
    setup: { siteCount: 0, gateCount: 0, userCount: 1, cardCount: 0, leaveTypeCount: 0 },
  });

  expect(screen.getByText('Add a site')).toBeOnTheScreen();
  expect(screen.queryByText('Present today')).not.toBeOnTheScreen();
});

it('shows a guard their gate', async () => {
  await renderHome(['guard']);

  expect(await screen.findByText('Main gate · Riverside Plant')).toBeOnTheScreen();
});

it('opens the history of a team member who is not in yet', async () => {
  const { navigations } = await renderHome(['supervisor']);

  fireEvent.press(screen.getByText('Ivy Chen'));

  expect(navigations).toEqual([{ name: 'Attendance', params: { userId: 'user-ivy' } }]);
});

it('opens a prefilled correction for an auto punch-out', async () => {
  const params = { date: '2027-01-12', inTime: '08:55' };
  const personal = buildPersonalSummary({ attentionItems: [{ kind: 'autoOut', ...params }] });
  const { navigations } = await renderHome(['employee'], { personal });

  fireEvent.press(screen.getByText('Punched out automatically'));

  expect(navigations).toEqual([{ name: 'CorrectionForm', params }]);
});

it('adds the open interval to the hours of the week', async () => {
  const lastEvent = buildAccessEvent({ at: getTimeAgo(60), workDate: '2027-01-21' });
  const punchState = buildPunchOverview({ punchedIn: true, lastEvent }).state;

  await renderHome(['employee'], { personal: buildPersonalSummary({ punchState }) });

  expect(screen.getByText('17h 29m this week')).toBeOnTheScreen();
});

it('opens offline with the last dashboard and its age', async () => {
  const { services } = await renderHome(['employee']);
  screen.unmount();
  services.network.setOnline(false);

  await renderScreen(HomeScreen, { services });

  expect(await screen.findByText('You’re offline. Updated just now.')).toBeOnTheScreen();
  expect(screen.getByText('20.5 days left')).toBeOnTheScreen();
});

it('still leads to Punch when the dashboard fails to load', async () => {
  const api = new FakeApi()
    .setResponse(getPunchStatus, buildPunchOverview())
    .setProblem(getDashboard, { status: 500 });
  const { navigations } = await renderScreen(HomeScreen, { api });
  await screen.findByText('Couldn’t load this');

  await pressButton('Punch in');

  expect(navigations).toEqual([{ name: 'Punch' }]);
});
