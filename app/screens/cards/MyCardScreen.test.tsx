import { act, screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns';

import { createFakeServices } from '../../../test/createFakeServices';
import { emitAppState } from '../../../test/emitAppState';
import { FakeApi } from '../../../test/FakeApi';
import { buildOrganization, buildUser } from '../../../test/fixtures/account';
import { buildMyCard } from '../../../test/fixtures/cards';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { getMe, getMyCard, type MyCard } from '../../api/generated';
import { MyCardScreen } from './MyCardScreen';

// The time step that starts here has the RFC 6238 code 68084774, and the next one 67062674.
const VECTOR_STEP_START_MS = 1111111080_000;

function createApi(overrides: Partial<MyCard> = {}) {
  return new FakeApi().setResponse(getMyCard, buildMyCard(overrides));
}

/** The phone's clock is years ahead of this server's. */
function createApiAtVectorTime() {
  return createApi().setResponse(getMe, {
    user: buildUser(),
    organization: buildOrganization(),
    serverTime: new Date(VECTOR_STEP_START_MS).toISOString(),
  });
}

function advancePhoneClock(durationMs: number) {
  const getRealNow = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => getRealNow() + durationMs);
}

const realNow = Date.now;
afterEach(() => {
  Date.now = realNow;
});

it('shows the holder, number, status and expiry', async () => {
  await renderScreen(MyCardScreen, { api: createApi() });

  expect(await screen.findByRole('img', { name: 'QR code of your card' })).toBeOnTheScreen();
  for (const text of ['Asha Rao', '4821 0937 5512', 'Active', 'Expires 4 Jan 2099']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('computes the code with the server clock', async () => {
  await renderScreen(MyCardScreen, { api: createApiAtVectorTime() });

  expect(await screen.findByText('6808 4774')).toBeOnTheScreen();
});

it('shows the next code after 30 seconds', async () => {
  await renderScreen(MyCardScreen, { api: createApiAtVectorTime() });
  await screen.findByText('6808 4774');

  advancePhoneClock(30_000);

  expect(await screen.findByText('6706 2674')).toBeOnTheScreen();
});

it('shows the code after an offline restart', async () => {
  const { services } = await renderScreen(MyCardScreen, { api: createApiAtVectorTime() });
  await screen.findByText('6808 4774');
  await screen.unmountAsync();
  services.network.setOnline(false);

  await renderScreen(MyCardScreen, { services });

  expect(await screen.findByText('6808 4774')).toBeOnTheScreen();
});

it('fetches the secret again on Retry when secure storage has lost it', async () => {
  const { services } = await renderScreen(MyCardScreen, { api: createApi() });
  await screen.findByRole('img', { name: 'QR code of your card' });
  await screen.unmountAsync();
  services.secureStorage.items.delete('cardSecret.user-asha');
  const api = new FakeApi().setNetworkError(getMyCard);
  await renderScreen(MyCardScreen, { api, services });
  await screen.findByText('Couldn’t load this');
  api.setResponse(getMyCard, buildMyCard());

  await pressButton('Retry');

  expect(await screen.findByRole('img', { name: 'QR code of your card' })).toBeOnTheScreen();
});

it('says what to do without a card', async () => {
  const api = new FakeApi().setProblem(getMyCard, { status: 404, errorCode: 'cardNotFound' });

  await renderScreen(MyCardScreen, { api });

  expect(await screen.findByText('No card yet')).toBeOnTheScreen();
});

it('warns when the card expires within 14 days', async () => {
  const api = createApi({ expiresAt: addDays(Date.now(), 13).toISOString() });

  await renderScreen(MyCardScreen, { api });

  expect(await screen.findByText(/expires soon/)).toBeOnTheScreen();
});

it.each<[string, Partial<MyCard>]>([
  ['This card was revoked', { status: 'revoked', totpSecret: undefined }],
  ['This card has expired', { status: 'expired', totpSecret: undefined }],
  ['This card has expired', { status: 'active', expiresAt: '2020-01-04T23:59:59Z' }],
])('shows "%s" and no code for %j', async (expected, overrides) => {
  await renderScreen(MyCardScreen, { api: createApi(overrides) });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
  expect(screen.queryByRole('img', { name: 'QR code of your card' })).toBeNull();
});

describe('Present by NFC', () => {
  async function presentCard() {
    const { services } = await renderScreen(MyCardScreen, { api: createApiAtVectorTime() });
    await pressButton('Present by NFC');
    return services.cardEmulation;
  }

  it('is hidden on a phone that cannot emulate a card', async () => {
    const services = createFakeServices();
    services.cardEmulation.available = false;

    await renderScreen(MyCardScreen, { api: createApi(), services });

    await screen.findByRole('img', { name: 'QR code of your card' });
    expect(screen.queryByRole('button', { name: 'Present by NFC' })).toBeNull();
  });

  it('presents the card number and the current code', async () => {
    const emulation = await presentCard();

    expect(emulation.presentedText).toBe('lintel:card:482109375512:68084774');
  });

  it('follows the code as it rotates', async () => {
    const emulation = await presentCard();

    advancePhoneClock(30_000);

    await waitFor(() => expect(emulation.presentedText).toBe('lintel:card:482109375512:67062674'));
  });

  it('confirms that a reader took the card', async () => {
    const emulation = await presentCard();

    act(() => emulation.emitRead());

    expect(screen.getByText(/Card read/)).toBeOnTheScreen();
  });

  it.each([
    ['on Done', () => pressButton('Done')],
    ['in the background', () => emitAppState('background')],
    ['when the screen closes', () => screen.unmountAsync()],
  ])('stops %s', async (_, interrupt) => {
    const emulation = await presentCard();

    await interrupt();

    expect(emulation.presentedText).toBeNull();
  });
});
