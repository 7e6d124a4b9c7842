import { screen, waitFor } from '@testing-library/react-native';

import { FakeApi } from '../../../test/FakeApi';
import { fillField, pressOption } from '../../../test/fillField';
import { buildSite } from '../../../test/fixtures/sites';
import { buildPendingVehicleLog, buildVehicleLog } from '../../../test/fixtures/vehicles';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import {
  getVehicleCounts,
  listSites,
  listVehicleLogs,
  logVehicle,
  type Role,
} from '../../api/generated';
import { VehiclesScreen } from './VehiclesScreen';

const inside = buildVehicleLog({ id: 'log-car', plate: 'KA 01 AB 4410' });
const pending = buildPendingVehicleLog();

function renderVehicles(role: Role = 'guard', site = buildSite()) {
  const api = new FakeApi()
    .setResponse(listSites, { items: [site] })
    .setResponse(getVehicleCounts, { insideCount: 1, pendingCount: 1 })
    .setResponse(listVehicleLogs, ({ query: { view, search = '' } }) => ({
      items: [view === 'pending' ? pending : inside].filter(({ plate }) => plate.includes(search)),
    }))
    .setResponse(logVehicle, ({ body }) => buildVehicleLog({ ...body, inside: false }));
  return renderScreen(VehiclesScreen, { api, user: { roles: [role], siteIds: [inside.siteId] } });
}

it('logs an exit with one tap', async () => {
  const { api } = await renderVehicles();

  await pressButton('Exit KA 01 AB 4410');

  expect(await screen.findByText('Exit logged for KA 01 AB 4410')).toBeOnTheScreen();
  expect(api.getRequests(logVehicle)).toMatchObject([{ body: { gateId: 'gate-main' } }]);
});

it('logs an exit at another gate when the entry’s gate is archived', async () => {
  const gates = [
    { id: 'gate-north', name: 'North gate' },
    { id: 'gate-south', name: 'South gate' },
  ];
  const { api } = await renderVehicles('guard', buildSite({ gates }));
  await waitFor(() => expect(api.getRequests(listSites)).not.toEqual([]));

  await pressButton('Exit KA 01 AB 4410');

  await screen.findByText('Exit logged for KA 01 AB 4410');
  expect(api.getRequests(logVehicle)).toMatchObject([{ body: { gateId: 'gate-north' } }]);
});

it('reports an exit that could not be logged', async () => {
  const { api } = await renderVehicles();
  api.setNetworkError(logVehicle);

  await pressButton('Exit KA 01 AB 4410');

  expect(await screen.findByText(/No connection/)).toBeOnTheScreen();
});

it('opens a vehicle that awaits approval', async () => {
  const { navigations } = await renderVehicles();

  await pressOption('tab', 'Waiting 1');
  await pressButton(/^KA 05 MX 2291/);

  expect(navigations).toEqual([{ name: 'VehicleLog', params: { logId: pending.id } }]);
});

it('says when no plate matches the search', async () => {
  await renderVehicles();

  await fillField('Search', 'ZZ 99');

  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});

it('offers a supervisor no guard actions', async () => {
  await renderVehicles('supervisor');

  await screen.findByText('KA 01 AB 4410');

  expect(screen.queryByRole('button', { name: /Exit|Log a vehicle|Known vehicles/ })).toBeNull();
});
