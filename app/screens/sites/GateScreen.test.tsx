import { screen, waitFor } from '@testing-library/react-native';

import { FakeApi } from '../../../test/FakeApi';
import { buildGate } from '../../../test/fixtures/sites';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { archiveGate, createGatePosterLink, getGate, rotateGateSecret } from '../../api/generated';
import { GateScreen } from './GateScreen';

const gate = buildGate({
  beaconUuid: '8b0ca750-e7a7-4e14-bd99-095477cb3e77',
  beaconMajor: 1,
  beaconMinor: 2,
});

function renderGate() {
  const api = new FakeApi()
    .setResponse(getGate, gate)
    .setResponse(rotateGateSecret, gate)
    .setResponse(archiveGate, gate);
  return renderScreen(GateScreen, { api, params: { gateId: gate.id } });
}

it('shows the Eddystone values of the beacon', async () => {
  await renderGate();

  expect(await screen.findByText('8b0ca750095477cb3e77')).toBeOnTheScreen();
  expect(screen.getByText('000000010002')).toBeOnTheScreen();
});

it('opens the printable poster', async () => {
  const { api, services } = await renderGate();
  const url = 'https://lintel.test/posters/token';
  api.setResponse(createGatePosterLink, { url, expiresAt: '2027-01-21T09:05:00Z' });

  await pressButton('Print poster');

  await waitFor(() => expect(services.system.openedUrls).toEqual([url]));
});

it.each([
  ['Replace', 1],
  ['Keep this code', 0],
])('answers "%s" with %d rotations', async (answer, expected) => {
  const { api } = await renderGate();

  await pressButton('Replace code');
  await pressButton(answer);

  expect(api.getRequests(rotateGateSecret)).toHaveLength(expected);
});

it('closes after the gate is archived', async () => {
  const { isClosed } = await renderGate();

  await pressButton('Archive gate');
  await pressButton('Archive');

  await screen.findByText('Main gate archived');
  expect(isClosed()).toBe(true);
});
