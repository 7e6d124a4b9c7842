import { screen, waitFor } from '@testing-library/react-native';

import { FakeApi } from '../../../test/FakeApi';
import { fillField, pressOption } from '../../../test/fillField';
import { buildUser } from '../../../test/fixtures/account';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { listUsers } from '../../api/generated';
import { PeopleScreen } from './PeopleScreen';

function renderPeople() {
  const daniel = buildUser({ id: 'user-daniel', fullName: 'Daniel Kim', status: 'invited' });
  const api = new FakeApi().setResponse(listUsers, ({ query }) => ({
    items: query.search ? [] : [daniel],
  }));
  return renderScreen(PeopleScreen, { api, user: { roles: ['admin'] } });
}

it('labels a person who has not signed in', async () => {
  await renderPeople();

  expect(await screen.findByRole('button', { name: 'Daniel Kim' })).toHaveTextContent(/Invited/);
});

it('opens a person', async () => {
  const { navigations } = await renderPeople();

  await pressButton('Daniel Kim');

  expect(navigations).toEqual([{ name: 'Person', params: { userId: 'user-daniel' } }]);
});

it.each([
  ['Guards', { roles: 'guard' }],
  ['Deactivated', { status: 'deactivated' }],
])('filters by %s', async (label, expected) => {
  const { api } = await renderPeople();

  await pressOption('radio', label);

  await waitFor(() => expect(api.getRequests(listUsers).at(-1)?.query).toEqual(expected));
});

it('says when a search has no matches', async () => {
  await renderPeople();

  await fillField('Search', 'zed');

  expect(await screen.findByText(/Nothing matches “zed”/)).toBeOnTheScreen();
});

it('renders only a window of 10,000 people', async () => {
  const items = Array.from({ length: 10_000 }, (_, index) =>
    buildUser({ id: `user-${index}`, fullName: `Person ${index}` }),
  );
  const api = new FakeApi().setResponse(listUsers, { items });

  await renderScreen(PeopleScreen, { api, user: { roles: ['admin'] } });

  const renderedNames = await screen.findAllByText(/^Person \d+$/);
  expect(renderedNames.length).toBeLessThan(50);
});
