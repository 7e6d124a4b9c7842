import { fireEventAsync, screen } from '@testing-library/react-native';

import { FakeApi } from '../../../test/FakeApi';
import { fillField } from '../../../test/fillField';
import { buildSite } from '../../../test/fixtures/sites';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { createSite, getSite, updateSite } from '../../api/generated';
import { SiteFormScreen } from './SiteFormScreen';

const site = buildSite({ lat: 12.97160123 });

function renderForm(params?: object) {
  const api = new FakeApi()
    .setResponse(getSite, site)
    .setResponse(createSite, site)
    .setResponse(updateSite, site);
  return renderScreen(SiteFormScreen, { api, params });
}

it('adds a site at the phone’s location', async () => {
  const { api, services } = await renderForm();
  services.location.position = { lat: 52.52, lng: 13.405, accuracyM: 8 };

  await fillField('Site name', 'Depot');
  await pressButton('Use my location');
  await pressButton('Add site');

  await screen.findByText('Depot added');
  expect(api.getRequests(createSite)[0].body).toEqual({
    id: expect.any(String),
    name: 'Depot',
    lat: 52.52,
    lng: 13.405,
    radiusM: 150,
  });
});

it('requires a position', async () => {
  await renderForm();

  await pressButton('Add site');

  expect(await screen.findByText(/^Use your location, or enter/)).toBeOnTheScreen();
});

it('offers Settings when location is denied', async () => {
  const { services } = await renderForm();
  services.location.permission = 'denied';

  await pressButton('Use my location');
  await pressButton('Open Settings');

  expect(services.system.settingsOpenCount).toBe(1);
});

it('says when the phone gets no fix', async () => {
  await renderForm();

  await pressButton('Use my location');

  expect(await screen.findByText(/Couldn’t find your location/)).toBeOnTheScreen();
});

it('shows the radius on the map as it is typed', async () => {
  await renderForm({ siteId: site.id });

  await fillField('Radius', '400');

  expect(screen.getByRole('img', { name: /400 m radius/ })).toBeOnTheScreen();
});

it('moves the site to a point pressed on the map', async () => {
  await renderForm({ siteId: site.id });

  await fireEventAsync(await screen.findByRole('img'), 'press', { lat: 12.98, lng: 77.6 });

  expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue('12.98000, 77.60000');
});

it('keeps the exact position of a renamed site', async () => {
  const { api } = await renderForm({ siteId: site.id });

  await fillField('Site name', 'Depot');
  await pressButton('Save changes');

  await screen.findByText('Changes saved');
  expect(api.getRequests(updateSite)[0].body).toEqual({ name: 'Depot', radiusM: 150 });
});
