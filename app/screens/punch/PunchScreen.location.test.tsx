import { act, screen, waitFor } from '@testing-library/react-native';

import { createPunchQueue } from '../../../test/createPunchQueue';
import { emitAppState } from '../../../test/emitAppState';
import type { FakeLocation } from '../../../test/FakeLocation';
import { createServicesAtGate, getPositionFromSite } from '../../../test/fixtures/punch';
import type { PhoneOptions } from '../../../test/preparePhone';
import { pressButton } from '../../../test/pressButton';
import { renderPunchScreen } from '../../../test/renderPunchScreen';
import { createPunch } from '../../api/generated';
import type { Services } from '../../services';

function renderWithLocation(location: Partial<FakeLocation>, options: PhoneOptions = {}) {
  const services = createServicesAtGate();
  Object.assign(services.location, location);
  return renderPunchScreen({ services, ...options });
}

async function readStoredPunches(services: Services) {
  const restartedQueue = createPunchQueue(services);
  await restartedQueue.loadPunches();
  return restartedQueue.store.getState().punches;
}

it.each([
  [20, 8, 'Inside Riverside Plant · ±8 m'],
  [170, 25, 'Inside Riverside Plant · ±25 m'],
  [245, 8, '95 m outside Riverside Plant'],
  [400, 300, 'Near Riverside Plant · ±300 m'],
])('describes a fix at %i m with accuracy %i m as "%s"', async (distanceM, accuracyM, expected) => {
  await renderWithLocation({ position: getPositionFromSite(distanceM, accuracyM) });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('shows the refusal of the server outside the geofence', async () => {
  const { api } = await renderWithLocation({ position: getPositionFromSite(2000) });
  api.setProblem(createPunch, { errorCode: 'outsideGeofence', userMessage: 'Outside site area' });

  await pressButton('Punch in');

  expect(await screen.findByText('Outside site area')).toBeOnTheScreen();
});

it('refuses an offline punch outside every site', async () => {
  const { services } = await renderWithLocation({ position: getPositionFromSite(2000) });
  act(() => services.network.setOnline(false));

  await pressButton('Punch in');

  expect(await screen.findByText('Outside site area')).toBeOnTheScreen();
});

it('queues an offline punch outside the site when the geofence is not required', async () => {
  const { services, navigations } = await renderWithLocation(
    { position: getPositionFromSite(2000) },
    { organization: { geofenceRequired: false } },
  );
  act(() => services.network.setOnline(false));

  await pressButton('Punch in');

  await waitFor(() =>
    expect(navigations).toMatchObject([{ params: { outcome: { status: 'queued' } } }]),
  );
});

it('offers only NFC and QR when the location prompt is refused', async () => {
  await renderWithLocation({ permission: 'undetermined', promptResponse: 'denied' });

  expect(screen.getByText('Location isn’t allowed')).toBeOnTheScreen();
  expect(screen.getAllByRole('tab')).toHaveLength(2);
  expect(screen.queryByRole('tab', { name: 'Nearby' })).not.toBeOnTheScreen();
});

it('sends a null location when there is no fix', async () => {
  const { api } = await renderWithLocation({ position: null });
  expect(screen.getByText('Can’t find your location')).toBeOnTheScreen();

  await pressButton('Punch in');

  await waitFor(() => expect(api.getRequests(createPunch)[0]?.body.location).toBeNull());
});

it('asks for precise location when only an approximate one is allowed', async () => {
  await renderWithLocation({ permission: 'approximate' });

  expect(screen.getByText('Your location is approximate')).toBeOnTheScreen();
});

it('locates again when the user returns from Settings', async () => {
  const { services } = await renderWithLocation({ permission: 'denied' });

  await emitAppState('background');
  services.location.permission = 'precise';
  await emitAppState('active');

  expect(await screen.findByText(/^Inside Riverside Plant/)).toBeOnTheScreen();
});

it('reads the location once for a punch', async () => {
  const { services, navigations } = await renderPunchScreen();

  await pressButton('Punch in');

  await waitFor(() => expect(navigations).toHaveLength(1));
  expect(services.location.fixRequestCount).toBe(1);
});

it('reads a new fix when the one on screen is a minute old', async () => {
  const { api, services } = await renderPunchScreen();
  services.location.position = getPositionFromSite(20, 33);
  const nowSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 60_000);

  await pressButton('Punch in');
  nowSpy.mockRestore();

  await waitFor(() => expect(api.getRequests(createPunch)[0]?.body.location?.accuracyM).toBe(33));
});

it('waits for the fix when the tag is read while locating', async () => {
  const { api, services } = await renderWithLocation({ position: null });
  let deliverFix = () => {};
  services.location.fixDelay = new Promise((resolve) => (deliverFix = resolve));
  services.location.position = getPositionFromSite(20, 33);
  await pressButton('Update my location');
  await screen.findByText('Finding your location…');

  await pressButton('Punch in');
  await act(async () => deliverFix());

  await waitFor(() => expect(api.getRequests(createPunch)[0]?.body.location?.accuracyM).toBe(33));
});

it('keeps the punch when the app is killed while it waits for the fix', async () => {
  const { services } = await renderWithLocation({ position: null });
  services.location.fixDelay = new Promise(() => {});
  await pressButton('Update my location');
  await screen.findByText('Finding your location…');
  await pressButton('Punch in');
  await screen.findByText('Recording your punch…');

  screen.unmount();

  expect(await readStoredPunches(services)).toMatchObject([
    { input: { direction: 'in', location: null } },
  ]);
});

it('stores nothing of an offline punch that it has refused', async () => {
  const { services } = await renderWithLocation({ position: getPositionFromSite(2000) });
  act(() => services.network.setOnline(false));

  await pressButton('Punch in');
  await screen.findByText('Outside site area');

  expect(await readStoredPunches(services)).toEqual([]);
});
