import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { FakeApi } from '../../../../test/FakeApi';
import { buildAccessEvent } from '../../../../test/fixtures/attendance';
import { pressButton } from '../../../../test/pressButton';
import { CARD_PAYLOAD, cardVerdict, renderScanner } from '../../../../test/renderScanner';
import { scanCard, type CardVerdict } from '../../../api/generated';

function setGrant(api: FakeApi, overrides: Partial<CardVerdict> = {}) {
  return api.setResponse(scanCard, ({ body }) => ({ ...cardVerdict, id: body.id, ...overrides }));
}

function setDenial(api: FakeApi) {
  const denial = {
    errorCode: 'cardRevoked',
    userMessage: 'This card was revoked',
    verdict: cardVerdict,
  };
  return api.setProblem(scanCard, denial);
}

async function scanCardWith(api: FakeApi) {
  const scanner = await renderScanner({ api });
  await scanner.scanCode(CARD_PAYLOAD);
  return scanner;
}

const event = buildAccessEvent({ direction: 'in', at: '2026-03-09T11:20:00Z' });

it.each<[string, Partial<CardVerdict>]>([
  ['Punched in at 11:20 AM', { event, punchStatus: 'accepted' }],
  ['Already punched in at 11:20 AM', { event, punchStatus: 'duplicate' }],
  ['Card is valid, no punch recorded', {}],
])('grants access with "%s"', async (expected, overrides) => {
  await scanCardWith(setGrant(new FakeApi(), overrides));

  expect(await screen.findByText('Access granted')).toBeOnTheScreen();
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('shows the reason and the holder of a denied card', async () => {
  await scanCardWith(setDenial(new FakeApi()));

  for (const text of ['Access denied', 'This card was revoked', 'Daniel Kim', '•••• 7740']) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

it.each([
  ['Access granted', 'success', setGrant],
  ['Access denied', 'error', setDenial],
])('announces "%s" and plays the %s haptic once', async (title, feedback, setVerdict) => {
  const { services } = await scanCardWith(setVerdict(new FakeApi()));

  await screen.findByText(title);

  expect(services.haptics.playedFeedback).toEqual([feedback]);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringContaining(title),
  );
});

it('never grants offline', async () => {
  const { services, scanCode } = await renderScanner();
  await screen.findByText('Main gate');
  await act(async () => services.network.setOnline(false));

  await scanCode(CARD_PAYLOAD);

  expect(await screen.findByRole('heading', { name: "Can't verify offline" })).toBeOnTheScreen();
});

it('does not take a 200 response about another scan for a grant', async () => {
  await scanCardWith(setGrant(new FakeApi(), { id: 'another-scan' }));

  expect(await screen.findByText('Couldn’t verify')).toBeOnTheScreen();
});

it('retries a lost response with the same id', async () => {
  const { api } = await scanCardWith(new FakeApi().setNetworkError(scanCard));
  await screen.findByText("Can't verify offline");
  setGrant(api);

  await pressButton('Retry');

  await screen.findByText('Access granted');
  const [first, second] = api.getRequests(scanCard);
  expect(second?.body).toEqual(first?.body);
});

it('denies a repeated grant whose card has been revoked since', async () => {
  const holder = { ...cardVerdict.holder, cardRevokedAt: '2026-03-09T11:21:00Z' };

  await scanCardWith(setGrant(new FakeApi(), { holder }));

  expect(await screen.findByText('Access denied')).toBeOnTheScreen();
});

it('stops showing a grant after 30 s', async () => {
  await scanCardWith(new FakeApi());
  await screen.findByText('Access granted');

  const nowSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 30_000);

  expect(await screen.findByRole('heading', { name: 'Previous scan' })).toBeOnTheScreen();
  nowSpy.mockRestore();
});

it('gives a second scan of the same code a new id, so that it cannot repeat a grant', async () => {
  const { api, scanCode } = await scanCardWith(new FakeApi());
  await pressButton('Scan next');

  await scanCode(CARD_PAYLOAD);

  await screen.findByText('Access granted');
  const ids = api.getRequests(scanCard).map(({ body }) => body.id);
  expect(new Set(ids).size).toBe(2);
});

it.each([
  ['Leaving now', 'out'],
  ['Starting a shift', 'in'],
])('sends "%s" when the server requires a direction', async (answer, expected) => {
  const problem = { status: 409, errorCode: 'directionRequired' };
  const { api } = await scanCardWith(new FakeApi().setProblem(scanCard, problem));
  await screen.findByText('Leaving now, or starting a shift?');
  setGrant(api);

  await pressButton(answer);

  await screen.findByText('Access granted');
  expect(api.getRequests(scanCard)[1]?.body.direction).toBe(expected);
});
