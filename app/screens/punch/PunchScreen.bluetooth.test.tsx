import { act, screen, waitFor } from '@testing-library/react-native';

import { emitAppState } from '../../../test/emitAppState';
import { pressOption } from '../../../test/fillField';
import { GATE_BEACON } from '../../../test/fixtures/punch';
import { pressButton } from '../../../test/pressButton';
import { renderPunchScreen } from '../../../test/renderPunchScreen';
import { createPunch } from '../../api/generated';

async function startSearch() {
  await pressOption('tab', 'Nearby');
  await pressButton('Punch in');
}

it('names the gate and sends nothing until the user confirms', async () => {
  const { api } = await renderPunchScreen();

  await startSearch();

  expect(await screen.findByText('You’re at Main gate')).toBeOnTheScreen();
  expect(api.getRequests(createPunch)).toEqual([]);
});

it('sends the beacon reading on confirmation', async () => {
  const { api } = await renderPunchScreen();
  await startSearch();

  await pressButton('Confirm punch in');

  await waitFor(() =>
    expect(api.getRequests(createPunch)).toMatchObject([
      { body: { method: 'ble', beacon: GATE_BEACON } },
    ]),
  );
});

it('prompts to turn Bluetooth on', async () => {
  const { services } = await renderPunchScreen();
  services.beacons.setStatus('off');
  await startSearch();

  await pressButton('Turn on Bluetooth');

  expect(services.beacons.settingsOpenCount).toBe(1);
});

it('searches as soon as Bluetooth is switched on', async () => {
  const { services } = await renderPunchScreen();
  services.beacons.setStatus('off');
  await startSearch();
  await screen.findByText('Bluetooth is off');

  act(() => services.beacons.setStatus('on'));

  expect(await screen.findByText('You’re at Main gate')).toBeOnTheScreen();
});

it.each([
  ['denied', 'Allow Bluetooth'],
  ['unsupported', 'This phone can’t find beacons'],
] as const)('explains the Bluetooth status %s', async (status, expected) => {
  const { services } = await renderPunchScreen();
  services.beacons.setStatus(status);

  await startSearch();

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('asks the user to move closer at -75 dBm', async () => {
  const { services } = await renderPunchScreen();
  services.beacons.beacon = { ...GATE_BEACON, rssi: -75 };

  await startSearch();

  expect(await screen.findByText('Move closer to the gate')).toBeOnTheScreen();
});

it('ignores a beacon that belongs to no gate', async () => {
  const { services } = await renderPunchScreen();
  services.beacons.beacon = { ...GATE_BEACON, minor: 99 };

  await startSearch();

  expect(await screen.findByText('No gate nearby')).toBeOnTheScreen();
});

it('stops scanning in the background', async () => {
  const { services } = await renderPunchScreen();
  services.beacons.beacon = null;
  await startSearch();
  await waitFor(() => expect(services.beacons.isScanning).toBe(true));

  await emitAppState('background');

  expect(services.beacons.isScanning).toBe(false);
});

it('discards an unconfirmed reading when the app is left', async () => {
  await renderPunchScreen();
  await startSearch();
  await screen.findByText('You’re at Main gate');

  await emitAppState('background');

  expect(await screen.findByText('Still at the gate?')).toBeOnTheScreen();
});
