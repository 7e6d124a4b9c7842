import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/createFakeServices';
import { FakeApi } from '../../../test/FakeApi';
import { fillField, pressOption } from '../../../test/fillField';
import { pressButton } from '../../../test/pressButton';
import { CARD_PAYLOAD, guardedSite, renderScanner } from '../../../test/renderScanner';
import { listSites, scanCard } from '../../api/generated';

const credential = { cardNumber: '610284537740', totpCode: '46119246' };

async function getGrantedRequest(api: FakeApi) {
  await screen.findByText('Access granted');
  return api.getRequests(scanCard).at(-1)?.body;
}

async function typeCardCode(cardNumber: string, totpCode: string) {
  await pressButton('Type code');
  await fillField('Card number', cardNumber);
  await fillField('Current code', totpCode);
  await pressButton('Check card');
}

describe('gate', () => {
  function createApiWithGates(...names: string[]) {
    const gates = names.map((name) => ({ id: `id of ${name}`, name }));
    return new FakeApi().setResponse(listSites, { items: [{ ...guardedSite, gates }] });
  }

  async function chooseDockGate() {
    const api = createApiWithGates('Main gate', 'Dock gate');
    const { services } = await renderScanner({ api });
    await pressOption('radio', /Dock gate/);
    await screen.unmountAsync();
    return { api, services };
  }

  it('is remembered after a restart', async () => {
    const { api, scanCode } = await renderScanner(await chooseDockGate());

    await scanCode(CARD_PAYLOAD);

    expect(await getGrantedRequest(api)).toMatchObject({ gateId: 'id of Dock gate' });
  });

  it('is asked for again once the remembered one is archived', async () => {
    const { services } = await chooseDockGate();

    await renderScanner({ services, api: createApiWithGates('Main gate', 'North gate') });

    expect(await screen.findByText('Which gate are you at?')).toBeOnTheScreen();
  });

  it('is not offered at a site that the guard is not assigned to', async () => {
    await renderScanner({ user: { roles: ['guard'], siteIds: [] } });

    expect(await screen.findByText(/Ask your admin to assign you/)).toBeOnTheScreen();
  });

  it('can be set up by an admin who has none', async () => {
    const api = createApiWithGates();
    const { navigations } = await renderScanner({ api, user: { roles: ['admin'] } });

    await pressButton('Set up a gate');

    expect(navigations).toEqual([{ name: 'Sites' }]);
  });
});

describe('direction selector', () => {
  it('sends no direction on Auto', async () => {
    const { api, scanCode } = await renderScanner();

    await scanCode(CARD_PAYLOAD);

    expect(await getGrantedRequest(api)).toEqual({
      ...credential,
      id: expect.any(String),
      gateId: 'gate-main',
      method: 'qr',
      verifyOnly: false,
    });
  });

  it.each([
    ['Entering', { direction: 'in' }],
    ['Leaving', { direction: 'out' }],
    ['Verify only', { verifyOnly: true }],
  ])('keeps %s for the next scan', async (name, expected) => {
    const { api, scanCode } = await renderScanner();
    await pressOption('tab', name);
    await scanCode(CARD_PAYLOAD);
    await pressButton('Scan next');

    await scanCode(CARD_PAYLOAD);

    expect(await getGrantedRequest(api)).toMatchObject(expected);
  });
});

describe('typed code', () => {
  it('works, with separators, when the camera is denied', async () => {
    const services = createFakeServices();
    services.camera.permission = 'denied';
    const { api } = await renderScanner({ services });
    await screen.findByText('Camera access is off');

    await typeCardCode('6102-8453 7740', '4611 9246');

    expect(await getGrantedRequest(api)).toMatchObject({ ...credential, method: 'manual' });
  });

  it('is not sent with a digit missing', async () => {
    const { api } = await renderScanner();

    await typeCardCode('610284537740', '4611924');

    expect(await screen.findByText(/Enter the 8 digits/)).toBeOnTheScreen();
    expect(api.getRequests(scanCard)).toEqual([]);
  });

  it('pauses the camera', async () => {
    const { services } = await renderScanner();
    await waitFor(() => expect(services.camera.isRunning).toBe(true));

    await pressButton('Type code');

    expect(services.camera.isRunning).toBe(false);
  });
});

describe('NFC', () => {
  it('reads a presented card', async () => {
    const { api, services } = await renderScanner();
    services.nfc.text = CARD_PAYLOAD;

    await pressButton('Read NFC');

    expect(await getGrantedRequest(api)).toMatchObject({ ...credential, method: 'nfc' });
  });

  it('offers another try after a timeout', async () => {
    const { services } = await renderScanner();
    await pressButton('Read NFC');

    await act(async () => services.nfc.finishRead({ status: 'timeout' }));

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  it('pauses the camera', async () => {
    const { services } = await renderScanner();
    await waitFor(() => expect(services.camera.isRunning).toBe(true));

    await pressButton('Read NFC');

    expect(services.camera.isRunning).toBe(false);
  });

  it('stops the radio on Cancel', async () => {
    const { services } = await renderScanner();
    await pressButton('Read NFC');

    await pressButton('Cancel');

    expect(services.nfc.isReading).toBe(false);
  });

  it('is hidden while NFC is off', async () => {
    const services = createFakeServices();
    services.nfc.status = 'off';

    await renderScanner({ services });

    await waitFor(() => expect(services.camera.isRunning).toBe(true));
    expect(screen.queryByRole('button', { name: 'Read NFC' })).toBeNull();
  });
});

it('denies a QR code that is no credential without asking the server', async () => {
  const { api, scanCode } = await renderScanner();

  await scanCode('https://example.com/menu');

  expect(screen.getByText('Access denied')).toBeOnTheScreen();
  expect(api.getRequests(scanCard)).toEqual([]);
});
