import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FakePunchServer } from '../../../test/FakePunchServer';
import { pressOption } from '../../../test/fillField';
import {
  buildPunchedInOverview,
  buildPunchOverview,
  createServicesAtGate,
  GATE_QR_PAYLOAD,
  GATE_TAG_ID,
} from '../../../test/fixtures/punch';
import { pressButton } from '../../../test/pressButton';
import { renderPunchScreen } from '../../../test/renderPunchScreen';
import { renderScreen, type RenderedScreen } from '../../../test/renderScreen';
import { createPunch, getPunchStatus } from '../../api/generated';
import { PunchScreen } from './PunchScreen';

async function waitForSentPunch({ api, navigations }: RenderedScreen) {
  await waitFor(() => expect(navigations).toMatchObject([{ name: 'PunchResult' }]));
  expect(api.getRequests(createPunch)).toHaveLength(1);
  return api.getRequests(createPunch)[0]?.body;
}

describe('NFC', () => {
  it('sends the tag ID with the direction shown and the fix', async () => {
    const rendered = await renderPunchScreen();

    await pressButton('Punch in');

    expect(await waitForSentPunch(rendered)).toMatchObject({
      method: 'nfc',
      nfcTagId: GATE_TAG_ID,
      direction: 'in',
      location: { accuracyM: 8, mocked: false },
    });
  });

  it('makes one punch of a double tap', async () => {
    const rendered = await renderPunchScreen();
    const button = screen.getByRole('button', { name: 'Punch in' });

    fireEvent.press(button);
    fireEvent.press(button);

    expect(await waitForSentPunch(rendered)).toMatchObject({ method: 'nfc' });
  });

  it.each(['off', 'unsupported'] as const)(
    'hides the NFC option when NFC is %s',
    async (status) => {
      const services = createServicesAtGate();
      services.nfc.status = status;

      await renderPunchScreen({ services });

      expect(screen.getByRole('tab', { name: 'Scan QR' })).toBeSelected();
      expect(screen.queryByRole('tab', { name: 'Tap tag' })).not.toBeOnTheScreen();
    },
  );

  it('shows the message of the server for an unknown tag', async () => {
    const { api } = await renderPunchScreen();
    api.setProblem(createPunch, { errorCode: 'unknownGate', userMessage: 'Not a gate tag' });

    await pressButton('Punch in');

    expect(await screen.findByText('Not a gate tag')).toBeOnTheScreen();
  });

  it('stops the radio when the read is cancelled', async () => {
    const { services } = await renderPunchScreen();
    services.nfc.tagId = null;
    await pressButton('Punch in');
    expect(services.nfc.isReading).toBe(true);

    await pressButton('Cancel');

    expect(services.nfc.isReading).toBe(false);
  });
});

describe('QR', () => {
  async function startScan() {
    await pressOption('tab', 'Scan QR');
    await pressButton('Punch in');
  }

  it('sends the scanned code', async () => {
    const rendered = await renderPunchScreen();

    await startScan();

    expect(await waitForSentPunch(rendered)).toMatchObject({
      method: 'qr',
      qrPayload: GATE_QR_PAYLOAD,
    });
  });

  it('truncates a foreign code to the limit of the API', async () => {
    const rendered = await renderPunchScreen();
    rendered.services.camera.code = 'x'.repeat(3000);

    await startScan();

    expect((await waitForSentPunch(rendered))?.qrPayload).toHaveLength(512);
  });

  it('offers Settings when the camera is denied', async () => {
    const { services } = await renderPunchScreen();
    services.camera.permission = 'denied';

    await startScan();
    await pressButton('Open Settings');

    expect(services.system.settingsOpenCount).toBe(1);
  });

  it('explains a camera that fails', async () => {
    const { services } = await renderPunchScreen();
    services.camera.error = new Error('no back camera');

    await startScan();

    expect(await screen.findByText('The camera isn’t available')).toBeOnTheScreen();
  });

  it('remembers the method after a restart', async () => {
    const { services } = await renderPunchScreen();
    await pressOption('tab', 'Scan QR');
    screen.unmount();

    await renderPunchScreen({ services });

    expect(await screen.findByRole('tab', { name: 'Tap tag' })).not.toBeSelected();
    expect(screen.getByRole('tab', { name: 'Scan QR' })).toBeSelected();
  });
});

describe('direction', () => {
  it('defaults to out while punched in', async () => {
    const rendered = await renderPunchScreen({ overview: buildPunchedInOverview(90) });

    await pressButton('Punch out');

    expect((await waitForSentPunch(rendered))?.direction).toBe('out');
  });

  it('offers the other direction for a missed punch', async () => {
    const rendered = await renderPunchScreen();

    await pressButton(/Punch out instead/);

    expect((await waitForSentPunch(rendered))?.direction).toBe('out');
  });

  it('asks before reversing a punch within 60 s', async () => {
    const rendered = await renderPunchScreen({ overview: buildPunchedInOverview(0.1) });
    await pressButton('Punch out');
    expect(rendered.api.getRequests(createPunch)).toEqual([]);

    await pressButton('Yes, punch out');

    expect((await waitForSentPunch(rendered))?.direction).toBe('out');
  });

  it('asks for the direction after an auto punch-out', async () => {
    const rendered = await renderPunchScreen({ overview: buildPunchedInOverview(13 * 60) });
    expect(screen.getByText('Leaving now, or starting a shift?')).toBeOnTheScreen();

    await pressButton('Leaving now');

    expect((await waitForSentPunch(rendered))?.direction).toBe('out');
  });

  it('asks for the direction when the status cannot be loaded', async () => {
    await renderPunchScreen({ api: new FakePunchServer().api.setNetworkError(getPunchStatus) });

    expect(screen.getByText('Leaving now, or starting a shift?')).toBeOnTheScreen();
  });
});

it('offers Retry when the sites cannot be loaded', async () => {
  const api = new FakePunchServer().api.setNetworkError(getPunchStatus);
  await renderPunchScreen({ api });
  api.setResponse(getPunchStatus, buildPunchOverview());

  await pressButton('Retry');

  expect(await screen.findByLabelText('Map of Riverside Plant')).toBeOnTheScreen();
});

it('queues the punch when the server does not answer', async () => {
  const { api, navigations } = await renderPunchScreen();
  api.setNetworkError(createPunch);

  await pressButton('Punch in');

  await waitFor(() =>
    expect(navigations).toMatchObject([{ params: { outcome: { status: 'queued' } } }]),
  );
});

it('says so when a punch can be neither sent nor saved', async () => {
  const { api, services } = await renderPunchScreen();
  api.setNetworkError(createPunch);
  services.keyValueStorage.writeError = new Error('disk full');

  await pressButton('Punch in');

  expect(await screen.findByText(/neither sent nor saved/)).toBeOnTheScreen();
});

it('reads no location in an organization without gates', async () => {
  const { api } = new FakePunchServer();
  api.setResponse(getPunchStatus, { ...buildPunchOverview(), sites: [] });

  const { services } = await renderScreen(PunchScreen, { api });

  expect(await screen.findByText('No gates yet')).toBeOnTheScreen();
  expect(services.location.fixRequestCount).toBe(0);
});
