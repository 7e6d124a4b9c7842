import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FakeApi } from '../../../test/FakeApi';
import { pressOption } from '../../../test/fillField';
import { buildActivityItem, buildPunchActivity } from '../../../test/fixtures/dashboard';
import { buildSite } from '../../../test/fixtures/sites';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { listActivity, listSites, type ActivityItem, type Role } from '../../api/generated';
import { ActivityScreen } from './ActivityScreen';

const site = buildSite();
const feed: ActivityItem[] = [
  buildPunchActivity(),
  buildActivityItem({
    id: 'scan-1',
    kind: 'visitor',
    visitor: {
      visitorId: 'visitor-lena',
      name: 'Lena Vogel',
      hostName: 'Asha Rao',
      direction: 'in',
    },
  }),
  buildActivityItem({
    id: 'log-1',
    kind: 'vehicle',
    vehicle: { plate: 'KA 05 MX 2291', type: 'truck', direction: 'in', status: 'pending' },
  }),
  buildActivityItem({
    id: 'scan-2',
    kind: 'denial',
    denial: { reason: 'cardRevoked', name: 'Leo Santos', cardId: 'card-leo' },
  }),
];

function renderActivity({ role = 'admin' as Role, items = feed, params = {} } = {}) {
  const api = new FakeApi()
    .setResponse(listSites, { items: [site] })
    .setResponse(listActivity, ({ query }) => ({
      items: items.filter(({ kind }) => !query.kind || kind === query.kind),
    }));
  return renderScreen(ActivityScreen, { api, params, user: { roles: [role] } });
}

it.each([
  ['Daniel Kim punched in', 'AttendanceDay', { date: '2027-01-21', userId: 'user-daniel' }],
  ['Lena Vogel checked in', 'Visitor', { visitorId: 'visitor-lena' }],
  ['KA 05 MX 2291 is waiting', 'VehicleLog', { logId: 'log-1' }],
  ['Leo Santos was denied', 'Card', { cardId: 'card-leo' }],
])('opens the subject of "%s"', async (title, name, params) => {
  const { navigations } = await renderActivity();

  fireEvent.press(await screen.findByText(title));

  expect(navigations).toEqual([{ name, params }]);
});

it('does not offer a guard the card behind a denial', async () => {
  await renderActivity({ role: 'guard' });

  expect(await screen.findByText('Card revoked · Main gate')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /was denied/ })).not.toBeOnTheScreen();
});

it('filters by kind', async () => {
  await renderActivity();

  await pressOption('radio', 'Denied');

  expect(await screen.findByText('Leo Santos was denied')).toBeOnTheScreen();
  expect(screen.queryByText('Daniel Kim punched in')).not.toBeOnTheScreen();
});

it('starts at the site of Home, and widens to all sites', async () => {
  const { api } = await renderActivity({ params: { siteId: site.id } });
  await screen.findByText('Riverside Plant');

  await pressButton('Change site');
  await pressOption('radio', 'All sites');

  const listSiteIds = () => api.getRequests(listActivity).map(({ query }) => query.siteId);
  await waitFor(() => expect(listSiteIds()).toEqual([site.id, undefined]));
});

it('offers an employee no vehicle filter', async () => {
  await renderActivity({ role: 'employee' });

  expect(screen.queryByRole('radio', { name: 'Vehicles' })).not.toBeOnTheScreen();
});

it('says that nothing has happened yet', async () => {
  await renderActivity({ items: [] });

  expect(await screen.findByText('Nothing yet')).toBeOnTheScreen();
});
