import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FakeApi } from '../../../test/FakeApi';
import { fillField, pressOption } from '../../../test/fillField';
import { buildSite } from '../../../test/fixtures/sites';
import { buildVisitor } from '../../../test/fixtures/visitors';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { createVisitorEvent, listSites, listVisitors, type Visitor } from '../../api/generated';
import { VisitorListScreen, VisitorsScreen } from './VisitorsScreen';

const insideVisitor = buildVisitor({
  id: 'visitor-lena',
  name: 'Lena Vogel',
  status: 'checkedIn',
  inAt: '2027-03-08T15:05:00Z',
  canCheckOut: true,
});

function createApi(...items: Visitor[]) {
  return new FakeApi().setResponse(listVisitors, { items });
}

it('groups today by who is inside, expected and finished', async () => {
  const api = createApi(
    insideVisitor,
    buildVisitor(),
    buildVisitor({ id: 'visitor-tom', status: 'expired' }),
  );
  await renderScreen(VisitorsScreen, { api });

  await screen.findByText('Lena Vogel');

  const actual = screen.getAllByRole('heading').map((heading) => heading.props.children);
  expect(actual).toEqual(['Visitors', 'Inside now', 'Expected', 'Finished']);
});

it('labels an overstay with the time the visitor was due out', async () => {
  await renderScreen(VisitorsScreen, { api: createApi({ ...insideVisitor, overstay: true }) });

  expect(await screen.findByText(/Overstay since .*4:30 PM/)).toBeOnTheScreen();
});

it('loads the chosen view', async () => {
  const api = new FakeApi().setResponse(listVisitors, ({ query }) => ({
    items: query.view === 'upcoming' ? [buildVisitor()] : [],
  }));
  await renderScreen(VisitorsScreen, { api });
  await screen.findByText('Nothing yet');

  await pressOption('tab', 'Upcoming');

  expect(await screen.findByText('Yuki Mori')).toBeOnTheScreen();
});

it('searches on the server', async () => {
  const api = createApi();
  await renderScreen(VisitorsScreen, { api });

  await fillField('Search', ' vogel ');

  expect(await screen.findByText('No matches')).toBeOnTheScreen();
  expect(api.getRequests(listVisitors).at(-1)?.query).toEqual({ view: 'today', search: 'vogel' });
});

it('opens a visit', async () => {
  const { navigations } = await renderScreen(VisitorsScreen, { api: createApi(buildVisitor()) });

  await pressButton(/Yuki Mori/);

  expect(navigations).toEqual([{ name: 'Visitor', params: { visitorId: 'visitor-yuki' } }]);
});

it('offers to book a visitor when there are none', async () => {
  const { navigations } = await renderScreen(VisitorsScreen, { api: createApi() });

  await pressButton('Invite a visitor');

  expect(navigations).toEqual([{ name: 'VisitorForm' }]);
});

it('retries after a failed load', async () => {
  const api = new FakeApi().setNetworkError(listVisitors);
  await renderScreen(VisitorsScreen, { api });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  api.setResponse(listVisitors, { items: [buildVisitor()] });

  fireEvent.press(retryButton);

  expect(await screen.findByText('Yuki Mori')).toBeOnTheScreen();
});

it('checks a visitor out from the list', async () => {
  const checkedOut: Visitor = { ...insideVisitor, status: 'checkedOut', canCheckOut: false };
  const api = createApi(insideVisitor).setResponse(createVisitorEvent, checkedOut);
  await renderScreen(VisitorsScreen, { api });
  await pressButton('Check out Lena Vogel');
  api.setResponse(listVisitors, { items: [checkedOut] });

  await pressButton('Check out');

  expect(await screen.findByText('Checked out')).toBeOnTheScreen();
  expect(api.getRequests(createVisitorEvent)).toMatchObject([
    { path: { id: 'visitor-lena' }, body: { direction: 'out' } },
  ]);
});

it('lets a guard start a walk-in', async () => {
  const { navigations } = await renderScreen(VisitorsScreen, {
    api: createApi(),
    user: { roles: ['guard'] },
  });
  await screen.findByText('Nothing yet');

  await pressButton('Walk-in');

  expect(navigations).toEqual([{ name: 'VisitorForm', params: { walkIn: true } }]);
});

it('hides the guard’s actions from an employee', async () => {
  await renderScreen(VisitorsScreen, { api: createApi() });

  await screen.findByText('Nothing yet');

  expect(screen.queryByRole('button', { name: 'Scan pass' })).toBeNull();
});

it('opens on the visitors inside one site', async () => {
  const api = createApi(insideVisitor).setResponse(listSites, { items: [buildSite()] });
  const params = { view: 'inside', siteId: 'site-riverside' };

  await renderScreen(VisitorListScreen, { api, params });

  expect(await screen.findByText('Riverside Plant')).toBeOnTheScreen();
  expect(api.getRequests(listVisitors)[0]?.query).toEqual(params);
});

it('lets an admin narrow the list to one site', async () => {
  const sites = [buildSite(), buildSite({ id: 'site-harbor', name: 'Harbor Depot' })];
  const api = createApi().setResponse(listSites, { items: sites });
  await renderScreen(VisitorListScreen, { api, user: { roles: ['admin'] } });

  await pressButton('Change site');
  await pressOption('radio', /Harbor Depot/);

  await waitFor(() =>
    expect(api.getRequests(listVisitors).at(-1)?.query.siteId).toBe('site-harbor'),
  );
});
