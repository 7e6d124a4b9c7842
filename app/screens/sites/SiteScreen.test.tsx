import { screen } from '@testing-library/react-native';

import { FakeApi } from '../../../test/FakeApi';
import { buildGate, buildSite } from '../../../test/fixtures/sites';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { archiveSite, getSite, listGates } from '../../api/generated';
import { SiteScreen } from './SiteScreen';

function renderSite() {
  const api = new FakeApi()
    .setResponse(getSite, buildSite())
    .setResponse(listGates, { items: [buildGate({ nfcTagId: '04A2245B' })] })
    .setResponse(archiveSite, buildSite({ archived: true }));
  return renderScreen(SiteScreen, { api, params: { siteId: 'site-riverside' } });
}

it('lists the punch methods of each gate', async () => {
  await renderSite();

  expect(await screen.findByText('QR poster · NFC tag')).toBeOnTheScreen();
});

it('closes after the site is archived', async () => {
  const { isClosed } = await renderSite();

  await pressButton('Archive site');
  await pressButton('Archive');

  await screen.findByText('Riverside Plant archived');
  expect(isClosed()).toBe(true);
});
