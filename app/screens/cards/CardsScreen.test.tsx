import { screen } from '@testing-library/react-native';

import { FakeApi } from '../../../test/FakeApi';
import { fillField, pressOption } from '../../../test/fillField';
import { buildCard } from '../../../test/fixtures/cards';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { getCardCounts, listCards, listUsersWithoutCard } from '../../api/generated';
import { CardsScreen } from './CardsScreen';

const activeCard = buildCard();
const revokedCard = buildCard({
  id: 'card-paul',
  userName: 'Paul Weiss',
  status: 'revoked',
  revokedAt: '2026-03-09T11:14:00Z',
});

function renderCards(cards = [activeCard, revokedCard]) {
  const api = new FakeApi()
    .setResponse(getCardCounts, {
      activeCount: 388,
      missingCount: 12,
      revokedCount: 1,
      expiredCount: 0,
    })
    .setResponse(listCards, ({ query }) => ({
      items: cards.filter(
        ({ status, userName }) => status === query.status && userName.includes(query.search ?? ''),
      ),
    }))
    .setResponse(listUsersWithoutCard, {
      items: [{ id: 'user-ivy', fullName: 'Ivy Chen', email: 'ivy@example.com' }],
    });
  return renderScreen(CardsScreen, { api, user: { roles: ['admin'] } });
}

it('opens a card from the list of active ones', async () => {
  const { navigations } = await renderCards();

  await pressButton(/Daniel Kim/);

  expect(navigations).toEqual([{ name: 'Card', params: { cardId: activeCard.id } }]);
});

it('filters by status', async () => {
  await renderCards();

  await pressOption('tab', 'Revoked');

  expect(await screen.findByText('•••• 7740 · Revoked 9 Mar 2026')).toBeOnTheScreen();
  expect(screen.queryByText('Daniel Kim')).toBeNull();
});

it('says so when a search matches nobody', async () => {
  await renderCards();

  await fillField('Search', 'Zed');

  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});

it('starts a card for a person who has none', async () => {
  const { navigations } = await renderCards();
  await pressOption('tab', 'No card 12');

  await pressButton('Issue a card to Ivy Chen');

  expect(navigations).toEqual([{ name: 'IssueCard', params: { userId: 'user-ivy' } }]);
});

it('offers to issue cards to everyone while there are none', async () => {
  const { navigations } = await renderCards([]);

  await pressButton('Issue cards');

  expect(navigations).toEqual([{ name: 'IssueCard', params: { recipients: 'everyone' } }]);
});
