import { screen, waitFor } from '@testing-library/react-native';

import { FakeApi } from '../../../test/FakeApi';
import { fillField } from '../../../test/fillField';
import { buildRegisteredVehicle } from '../../../test/fixtures/vehicles';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import {
  createRegisteredVehicle,
  deleteRegisteredVehicle,
  listRegisteredVehicles,
  updateRegisteredVehicle,
  type RegisteredVehicle,
} from '../../api/generated';
import { RegisteredVehicleFormScreen } from './RegisteredVehicleFormScreen';
import { VehicleRegisterScreen } from './VehicleRegisterScreen';

const vehicle = buildRegisteredVehicle();

describe('the list', () => {
  function renderRegister(...items: RegisteredVehicle[]) {
    const api = new FakeApi().setResponse(listRegisteredVehicles, { items });
    return renderScreen(VehicleRegisterScreen, { api });
  }

  it('opens a vehicle for editing', async () => {
    const { navigations } = await renderRegister(vehicle);

    await pressButton(/KA 01 AB 4410/);

    expect(navigations).toEqual([{ name: 'RegisteredVehicleForm', params: { vehicle } }]);
  });

  it('labels the vehicle of a deactivated employee', async () => {
    await renderRegister({
      ...vehicle,
      linkedUser: { id: 'user', fullName: 'Paul Weiss', active: false },
    });

    expect(await screen.findByText('Owner left')).toBeOnTheScreen();
  });

  it('shows an empty register', async () => {
    await renderRegister();

    expect(await screen.findByText('Nothing yet')).toBeOnTheScreen();
  });
});

describe('the form', () => {
  function renderForm(params?: { vehicle: RegisteredVehicle }) {
    const api = new FakeApi()
      .setResponse(createRegisteredVehicle, vehicle)
      .setResponse(updateRegisteredVehicle, vehicle)
      .setResponse(deleteRegisteredVehicle);
    return renderScreen(RegisteredVehicleFormScreen, { api, params });
  }

  it('adds a vehicle', async () => {
    const { api, isClosed } = await renderForm();

    await fillField('Number plate', ' KA 52 C 1184 ');
    await fillField('Type', 'Truck');
    await pressButton('Save vehicle');

    await waitFor(() => expect(isClosed()).toBe(true));
    expect(api.getRequests(createRegisteredVehicle)).toMatchObject([
      { body: { plate: 'KA 52 C 1184', type: 'truck' } },
    ]);
  });

  it('keeps the input when the plate is already known', async () => {
    const { api } = await renderForm();
    api.setProblem(createRegisteredVehicle, { field: 'plate', userMessage: 'Already known.' });

    await fillField('Number plate', 'ka01ab4410');
    await pressButton('Save vehicle');

    expect(await screen.findByText('Already known.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Number plate')).toHaveDisplayValue('ka01ab4410');
  });

  it('changes a driver and keeps the employee', async () => {
    const { api, isClosed } = await renderForm({ vehicle });

    await fillField('Usual driver (optional)', 'Ivy Chen');
    await pressButton('Save vehicle');

    await waitFor(() => expect(isClosed()).toBe(true));
    expect(api.getRequests(updateRegisteredVehicle)).toMatchObject([
      { path: { id: vehicle.id }, body: { driver: 'Ivy Chen', linkedUserId: 'user-daniel' } },
    ]);
  });

  it('keeps an owner who has left until the admin changes them', async () => {
    const linkedUser = { id: 'user-paul', fullName: 'Paul Weiss', active: false };
    const { api } = await renderForm({ vehicle: { ...vehicle, linkedUser } });

    await pressButton('Save vehicle');

    await waitFor(() =>
      expect(api.getRequests(updateRegisteredVehicle)[0]?.body.linkedUserId).toBe('user-paul'),
    );
  });

  it('removes an edited vehicle after one confirmation', async () => {
    const { api, isClosed } = await renderForm({ vehicle });
    await fillField('Usual driver (optional)', 'Ivy Chen');

    await pressButton('Remove vehicle');
    await pressButton('Remove');

    await waitFor(() => expect(isClosed()).toBe(true));
    expect(api.getRequests(deleteRegisteredVehicle)).toMatchObject([{ path: { id: vehicle.id } }]);
  });
});
