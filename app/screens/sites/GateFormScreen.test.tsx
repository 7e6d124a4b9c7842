import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/createFakeServices';
import { FakeApi } from '../../../test/FakeApi';
import { fillField, setSwitch } from '../../../test/fillField';
import { buildGate, buildSite } from '../../../test/fixtures/sites';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { createGate, getGate, listSites, updateGate } from '../../api/generated';
import { GateFormScreen } from './GateFormScreen';

const beacon = {
  beaconUuid: '8b0ca750-e7a7-4e14-bd99-095477cb3e77',
  beaconMajor: 0,
  beaconMinor: 2,
};
const gate = buildGate({ nfcTagId: '04A2245B', ...beacon });

async function renderForm(params?: object, services = createFakeServices()) {
  const api = new FakeApi()
    .setResponse(listSites, { items: [buildSite()] })
    .setResponse(getGate, gate)
    .setResponse(createGate, gate)
    .setResponse(updateGate, gate);
  const phone = await renderScreen(GateFormScreen, { api, params, services });
  await fillField('Gate name', 'Dock');
  return phone;
}

async function addGate(api: FakeApi) {
  await pressButton('Add gate');
  await screen.findByText('Dock added');
  return api.getRequests(createGate)[0].body;
}

it('opens a new gate, so that its poster can be printed', async () => {
  const { api, navigations } = await renderForm();

  const { id } = await addGate(api);

  expect(navigations).toEqual([{ name: 'Gate', params: { gateId: id } }]);
});

it('reads the tag ID by NFC', async () => {
  const { services } = await renderForm();
  services.nfc.tagId = '04A2245B';

  await pressButton('Read a tag');

  expect(screen.getByLabelText('NFC tag (optional)')).toHaveDisplayValue('04:A2:24:5B');
});

it('hides the NFC reader when NFC is off', async () => {
  const services = createFakeServices();
  services.nfc.status = 'off';

  await renderForm(undefined, services);

  expect(screen.queryByRole('button', { name: 'Read a tag' })).toBeNull();
});

it('normalizes a typed tag ID', async () => {
  const { api } = await renderForm();

  await fillField('NFC tag (optional)', '04 a2-24:5b');

  expect(await addGate(api)).toMatchObject({ nfcTagId: '04A2245B' });
});

it('rejects a tag ID that is too short', async () => {
  await renderForm();

  await fillField('NFC tag (optional)', '04A2');
  await pressButton('Add gate');

  expect(await screen.findByRole('alert')).toHaveTextContent(/4 to 10 pairs/);
});

it('accepts a beacon UUID without dashes', async () => {
  const { api } = await renderForm();

  await setSwitch('Bluetooth beacon', true);
  await fillField('Beacon UUID', '8B0CA750E7A74E14BD99095477CB3E77');
  await fillField('Major', '0');
  await fillField('Minor', '2');

  expect(await addGate(api)).toMatchObject(beacon);
});

it('removes the tag and the beacon of a stored gate', async () => {
  const { api } = await renderForm({ gateId: gate.id });

  await fillField('NFC tag (optional)', '');
  await setSwitch('Bluetooth beacon', false);
  await pressButton('Save changes');

  await screen.findByText('Changes saved');
  expect(api.getRequests(updateGate)[0].body).toEqual({
    name: 'Dock',
    nfcTagId: null,
    beaconUuid: null,
    beaconMajor: null,
    beaconMinor: null,
  });
});
