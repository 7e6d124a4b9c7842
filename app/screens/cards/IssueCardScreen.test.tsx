import { screen, waitFor } from '@testing-library/react-native';

import { FakeApi } from '../../../test/FakeApi';
import { fillField, pressOption } from '../../../test/fillField';
import { buildUser } from '../../../test/fixtures/account';
import { buildCard } from '../../../test/fixtures/cards';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import {
  getCardCounts,
  getUser,
  issueCard,
  issueMissingCards,
  listCards,
  listDirectory,
  type Card,
} from '../../api/generated';
import { IssueCardScreen } from './IssueCardScreen';

const daniel = { id: 'user-daniel', fullName: 'Daniel Kim' };

function renderForm(params?: object, activeCards: Card[] = []) {
  const api = new FakeApi()
    .setResponse(getCardCounts, {
      activeCount: 0,
      missingCount: 12,
      revokedCount: 0,
      expiredCount: 0,
    })
    .setResponse(getUser, buildUser(daniel))
    .setResponse(listDirectory, { items: [daniel] })
    .setResponse(listCards, { items: activeCards })
    .setResponse(issueCard, buildCard())
    .setResponse(issueMissingCards, { issuedCount: 12 });
  return renderScreen(IssueCardScreen, { api, params, user: { roles: ['admin'] } });
}

it('issues a card to the chosen person with the chosen expiry', async () => {
  const { api, isClosed } = await renderForm();
  await pressButton(/Person/);
  await pressOption('radio', /Daniel Kim/);
  await fillField('Valid until', '2030-06-30');

  await pressButton('Issue card');

  await waitFor(() => expect(isClosed()).toBe(true));
  expect(api.getRequests(issueCard)[0]?.body).toMatchObject({
    userId: daniel.id,
    expiryDate: '2030-06-30',
  });
});

it('asks for a person before sending', async () => {
  const { api } = await renderForm();

  await pressButton('Issue card');

  expect(await screen.findByText('Choose who gets the card')).toBeOnTheScreen();
  expect(api.getRequests(issueCard)).toEqual([]);
});

it('issues cards to everyone without one', async () => {
  const { api, isClosed } = await renderForm();
  await pressOption('radio', /Everyone without a card/);

  await pressButton('Issue cards');

  await waitFor(() => expect(isClosed()).toBe(true));
  expect(api.getRequests(issueMissingCards)).toHaveLength(1);
});

it('warns that the active card will stop working', async () => {
  await renderForm({ userId: daniel.id }, [buildCard()]);

  expect(await screen.findByText(/replaces card •••• 7740/)).toBeOnTheScreen();
});

it('retries with the same id after a lost response', async () => {
  const { api, isClosed } = await renderForm({ userId: daniel.id });
  api.setNetworkError(issueCard);
  await pressButton('Issue card');
  await screen.findByText(/No connection/);
  api.setResponse(issueCard, buildCard());

  await pressButton('Issue card');

  await waitFor(() => expect(isClosed()).toBe(true));
  const [first, second] = api.getRequests(issueCard);
  expect(second?.body).toEqual(first?.body);
});
