import { screen, waitFor } from '@testing-library/react-native';

import { FakeApi } from '../../../test/FakeApi';
import { fillField, pressOption } from '../../../test/fillField';
import { buildSite } from '../../../test/fixtures/sites';
import {
  buildPendingVehicleLog,
  buildRegisteredVehicle,
  buildVehicleLog,
} from '../../../test/fixtures/vehicles';
import { buildVisitor } from '../../../test/fixtures/visitors';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import {
  listDirectory,
  listSites,
  listVisitors,
  logVehicle,
  lookUpPlate,
} from '../../api/generated';
import { VehicleFormScreen } from './VehicleFormScreen';

const site = buildSite();
const registeredVehicle = buildRegisteredVehicle();

function renderForm(siteIds = [site.id]) {
  const api = new FakeApi()
    .setResponse(listSites, { items: [site] })
    .setResponse(listDirectory, { items: [{ id: 'user-ivy', fullName: 'Ivy Chen' }] })
    .setResponse(listVisitors, { items: [buildVisitor({ id: 'visit', name: 'Yuki Mori' })] })
    .setResponse(lookUpPlate, ({ query }) =>
      query.plate === registeredVehicle.plate ? { registeredVehicle } : {},
    )
    .setResponse(logVehicle, buildVehicleLog());
  return renderScreen(VehicleFormScreen, { api, user: { roles: ['guard'], siteIds } });
}

async function typeKnownPlate() {
  await fillField('Number plate', registeredVehicle.plate);
  await screen.findByText('Known vehicle. No approval needed.');
}

async function typeUnknownPlate() {
  await fillField('Number plate', 'KA 05 MX 2291');
  await screen.findByText('Unknown vehicle. Entry needs approval.');
}

it('logs a known plate with the details from the register', async () => {
  const { api, isClosed } = await renderForm();

  await typeKnownPlate();
  await pressButton('Log entry');

  await waitFor(() => expect(isClosed()).toBe(true));
  expect(api.getRequests(logVehicle)[0]?.body).toMatchObject({
    type: 'bike',
    driver: 'Daniel Kim',
    linkedUserId: 'user-daniel',
    direction: 'in',
    gateId: 'gate-main',
  });
});

it('keeps a driver that the guard has typed', async () => {
  await renderForm();
  await fillField('Driver', 'Ivy Chen');

  await typeKnownPlate();

  expect(screen.getByLabelText('Driver')).toHaveDisplayValue('Ivy Chen');
});

it('clears the filled details when the plate becomes an unknown one', async () => {
  await renderForm();
  await typeKnownPlate();

  await typeUnknownPlate();

  expect(screen.getByLabelText('Driver')).toHaveDisplayValue('');
  expect(screen.queryByText('Daniel Kim')).toBeNull();
});

it('asks for approval of an unknown plate, then opens its log', async () => {
  const { api, navigations } = await renderForm();
  const log = buildPendingVehicleLog();
  api.setResponse(logVehicle, log);

  await typeUnknownPlate();
  await pressButton('Ask for approval');

  await waitFor(() =>
    expect(navigations).toEqual([{ name: 'VehicleLog', params: { logId: log.id } }]),
  );
});

it('asks for approval of a known vehicle whose owner has left', async () => {
  const { api } = await renderForm();
  const linkedUser = { id: 'user-paul', fullName: 'Paul Weiss', active: false };
  api.setResponse(lookUpPlate, { registeredVehicle: { ...registeredVehicle, linkedUser } });

  await fillField('Number plate', registeredVehicle.plate);

  expect(await screen.findByText('Its owner has left. Entry needs approval.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Ask for approval' })).toBeOnTheScreen();
});

it.each([
  ['Yuki Mori', { linkedVisitorId: 'visit' }],
  ['Ivy Chen', { linkedUserId: 'user-ivy' }],
])('links the vehicle to %s', async (name, expected) => {
  const { api } = await renderForm();
  await typeUnknownPlate();

  await pressButton('Here for (optional)');
  await pressOption('radio', name);
  await pressButton('Ask for approval');

  await waitFor(() => expect(api.getRequests(logVehicle)[0]?.body).toMatchObject(expected));
});

it('logs an exit without asking for approval', async () => {
  const { api } = await renderForm();
  await typeUnknownPlate();

  await pressOption('tab', 'Leaving');
  await pressButton('Log exit');

  await waitFor(() => expect(api.getRequests(logVehicle)[0]?.body.direction).toBe('out'));
});

it('fills an exit with the driver of its entry', async () => {
  const { api } = await renderForm();
  api.setResponse(lookUpPlate, {
    registeredVehicle,
    latestLog: buildVehicleLog({ driver: 'Ivy Chen' }),
  });
  await typeKnownPlate();

  await pressOption('tab', 'Leaving');

  expect(screen.getByLabelText('Driver')).toHaveDisplayValue('Ivy Chen');
});

it('requires a plate', async () => {
  const { api } = await renderForm();

  await pressButton('Log entry');

  expect(await screen.findByText('Enter the number plate')).toBeOnTheScreen();
  expect(api.getRequests(logVehicle)).toEqual([]);
});

it('retries a lost request with the same ID', async () => {
  const { api } = await renderForm();
  api.setNetworkError(logVehicle);
  await typeKnownPlate();
  await pressButton('Log entry');
  await screen.findByText(/No connection/);

  await pressButton('Log entry');

  await waitFor(() => expect(api.getRequests(logVehicle)).toHaveLength(2));
  const [first, second] = api.getRequests(logVehicle);
  expect(second?.body).toEqual(first?.body);
});

it('sends another plate under a new ID after a lost request', async () => {
  const { api } = await renderForm();
  api.setNetworkError(logVehicle);
  await typeKnownPlate();
  await pressButton('Log entry');
  await screen.findByText(/No connection/);

  await typeUnknownPlate();
  await pressButton('Ask for approval');

  await waitFor(() => expect(api.getRequests(logVehicle)).toHaveLength(2));
  const [first, second] = api.getRequests(logVehicle);
  expect(second?.body.id).not.toBe(first?.body.id);
});

it('tells a guard without a site what to do', async () => {
  await renderForm([]);

  expect(await screen.findByText(/Ask your admin to assign you/)).toBeOnTheScreen();
});
