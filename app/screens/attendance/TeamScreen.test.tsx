import { screen, waitFor } from '@testing-library/react-native';

import { FakeApi } from '../../../test/FakeApi';
import { fillField, pressOption } from '../../../test/fillField';
import { buildTeamMember } from '../../../test/fixtures/attendance';
import { buildSite } from '../../../test/fixtures/sites';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { listSites, listTeamAttendance } from '../../api/generated';
import { TeamScreen } from './TeamScreen';

jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-21T05:00:00Z'));

const nightWorker = buildTeamMember({
  status: 'present',
  onSite: true,
  workDate: '2027-01-20',
  openSince: '2027-01-20T21:45:00Z',
  siteName: 'Riverside Plant',
});

async function renderTeam(params?: object) {
  const counts = {
    all: 5,
    present: 3,
    onSite: 1,
    notIn: 2,
    leave: 0,
    absent: 0,
    autoOut: 0,
    corrected: 0,
  };
  const api = new FakeApi()
    .setResponse(listSites, {
      items: [buildSite(), buildSite({ id: 'site-depot', name: 'Depot' })],
    })
    .setResponse(listTeamAttendance, { date: '2027-01-21', counts, items: [nightWorker] });
  const { navigations } = await renderScreen(TeamScreen, {
    api,
    params,
    user: { roles: ['supervisor'] },
  });
  return { navigations, getLastQuery: () => api.getRequests(listTeamAttendance).at(-1)?.query };
}

it('shows since when and where a member is on site', async () => {
  await renderTeam();

  expect(await screen.findByText('Since 9:45 PM · Riverside Plant')).toBeOnTheScreen();
});

it('opens the work date of a night shift', async () => {
  const { navigations } = await renderTeam();

  await pressButton('Daniel Kim');

  expect(navigations).toEqual([
    { name: 'AttendanceDay', params: { date: '2027-01-20', userId: 'user-daniel' } },
  ]);
});

it('filters by status', async () => {
  const { getLastQuery } = await renderTeam();

  await pressOption('radio', 'Not in 2');

  await waitFor(() => expect(getLastQuery()?.status).toBe('notIn'));
});

it('filters by site', async () => {
  const { getLastQuery } = await renderTeam();

  await pressButton('Change site');
  await pressOption('radio', 'Depot');

  await waitFor(() => expect(getLastQuery()?.siteId).toBe('site-depot'));
});

it('searches for the trimmed text', async () => {
  const { getLastQuery } = await renderTeam();

  await fillField('Search', ' dan ');

  await waitFor(() => expect(getLastQuery()?.search).toBe('dan'));
});

it('drops the on-site filter for a past date', async () => {
  const { getLastQuery } = await renderTeam({ status: 'onSite' });

  await fillField('Date', '2027-01-19');

  await waitFor(() => expect(getLastQuery()).toEqual({ date: '2027-01-19' }));
});
