import { screen } from '@testing-library/react-native';

import { FakeApi } from '../../../test/FakeApi';
import { pressOption } from '../../../test/fillField';
import { buildCard, buildCardScan } from '../../../test/fixtures/cards';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { getCard, listCards, listCardScans, revokeCard, type Card } from '../../api/generated';
import { CardScreen } from './CardScreen';

function createApi(overrides: Partial<Card> = {}) {
  let card = buildCard(overrides);
  return new FakeApi()
    .setResponse(getCard, () => card)
    .setResponse(listCards, { items: [] })
    .setResponse(listCardScans, { items: [] })
    .setResponse(revokeCard, ({ body }) => {
      card = { ...card, status: 'revoked', revocationReason: body.reason };
      return card;
    });
}

function renderCard(api: FakeApi) {
  const params = { cardId: 'card-daniel' };
  return renderScreen(CardScreen, { api, params, user: { roles: ['admin'] } });
}

it('lists uses and denials', async () => {
  const api = createApi().setResponse(listCardScans, {
    items: [
      buildCardScan({ denialReason: 'cardCodeReused' }),
      buildCardScan({ direction: 'out' }),
      buildCardScan(),
      buildCardScan({ direction: 'in' }),
    ],
  });

  await renderCard(api);

  for (const title of ['Denied: code already used', 'Left', 'Verified', 'Entered']) {
    expect(await screen.findByText(title)).toBeOnTheScreen();
  }
});

it('loads the card and its history with one retry', async () => {
  const api = createApi().setNetworkError(getCard).setNetworkError(listCardScans);
  await renderCard(api);
  await screen.findByText('You’re offline');
  api.setResponse(getCard, buildCard()).setResponse(listCardScans, { items: [buildCardScan()] });

  await pressButton('Retry');

  expect(await screen.findByText('Verified')).toBeOnTheScreen();
});

it('says what each revocation reason does', async () => {
  await renderCard(createApi());

  await pressButton('Revoke');

  expect(screen.getByText('Also signs Daniel out everywhere')).toBeOnTheScreen();
  expect(screen.getByText('Also deactivates the account')).toBeOnTheScreen();
});

it('revokes with the chosen reason', async () => {
  const { api } = await renderCard(createApi());
  await pressButton('Revoke');
  await pressOption('radio', /Something else/);

  await pressButton('Revoke card');

  expect(await screen.findByRole('button', { name: 'Issue a new card' })).toBeOnTheScreen();
  expect(api.getRequests(revokeCard).map(({ body }) => body)).toEqual([{ reason: 'other' }]);
});

it('sends nothing when the admin keeps the card', async () => {
  const { api } = await renderCard(createApi());
  await pressButton('Revoke');

  await pressButton('Keep card');

  expect(api.getRequests(revokeCard)).toEqual([]);
});

it('shows a refused revocation in the sheet', async () => {
  const userMessage = 'Make someone else an admin first.';
  await renderCard(createApi().setProblem(revokeCard, { userMessage }));
  await pressButton('Revoke');

  await pressButton('Revoke card');

  expect(await screen.findByText(userMessage)).toBeOnTheScreen();
});

it('starts a replacement for the holder', async () => {
  const { navigations } = await renderCard(createApi());

  await pressButton('Replace');

  expect(navigations).toEqual([{ name: 'IssueCard', params: { userId: 'user-daniel' } }]);
});

it('leads from a replaced card to the current one', async () => {
  const api = createApi({ status: 'revoked', revocationReason: 'replaced' });
  api.setResponse(listCards, { items: [buildCard({ id: 'card-new' })] });
  const { navigations } = await renderCard(api);

  await pressButton('View current card');

  expect(navigations).toEqual([{ name: 'Card', params: { cardId: 'card-new' } }]);
});

it('offers no new card for a deactivated holder', async () => {
  await renderCard(createApi({ status: 'revoked', userActive: false }));

  await screen.findByText('Nothing yet');
  expect(screen.queryByRole('button', { name: 'Issue a new card' })).toBeNull();
});
