import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { FakeApi } from '../../test/FakeApi';
import { pressButton } from '../../test/pressButton';
import { renderScreen } from '../../test/renderScreen';
import { listDirectory } from '../api/generated';
import { listDirectoryInfiniteOptions } from '../api/generated/@tanstack/react-query.gen';
import { usePagedQuery } from '../hooks/usePagedQuery';
import { ListRow } from './ListRow';
import { PagedList } from './PagedList';
import { EmptyState } from './States';

const firstPage = {
  items: [
    { id: '1', fullName: 'Asha Rao' },
    { id: '2', fullName: 'Arun Das' },
  ],
  nextCursor: 'second',
};
const secondPage = { items: [{ id: '3', fullName: 'Daniel Kim' }] };

function DirectoryList() {
  return (
    <PagedList
      query={usePagedQuery(listDirectoryInfiniteOptions())}
      getKey={({ id }) => id}
      getSectionTitle={({ fullName }) => fullName[0]}
      renderItem={({ fullName }) => <ListRow title={fullName} />}
      empty={<EmptyState icon="people-outline" message="No people" />}
    />
  );
}

function createApi() {
  return new FakeApi().setResponse(listDirectory, ({ query }) =>
    query.cursor === 'second' ? secondPage : firstPage,
  );
}

async function renderLoadedList() {
  const phone = await renderScreen(DirectoryList, { api: createApi() });
  await screen.findByText('Asha Rao');
  return phone;
}

function scrollToEnd() {
  return fireEventAsync(screen.UNSAFE_getByType(FlatList), 'endReached');
}

it('shows a skeleton while the first page loads', async () => {
  const api = new FakeApi().setResponse(listDirectory, () => new Promise(() => undefined));

  await renderScreen(DirectoryList, { api });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('shows the empty state for a list without items', async () => {
  await renderScreen(DirectoryList, {
    api: new FakeApi().setResponse(listDirectory, { items: [] }),
  });

  expect(await screen.findByText('No people')).toBeOnTheScreen();
});

it('loads the list on Retry after a failure', async () => {
  const api = new FakeApi().setProblem(listDirectory, { status: 500, userMessage: 'Try later' });
  await renderScreen(DirectoryList, { api });
  await screen.findByText('Try later');
  api.setResponse(listDirectory, secondPage);

  await pressButton('Retry');

  expect(await screen.findByText('Daniel Kim')).toBeOnTheScreen();
});

it('gives consecutive items of a section one heading', async () => {
  await renderLoadedList();

  expect(screen.getAllByRole('heading', { name: 'A' })).toHaveLength(1);
});

it('appends the next page at the end of the list', async () => {
  await renderLoadedList();

  await scrollToEnd();

  expect(await screen.findByText('Daniel Kim')).toBeOnTheScreen();
});

it('renders no earlier item again when a page is appended', async () => {
  const renderItem = jest.fn(({ fullName }: { fullName: string }) => <ListRow title={fullName} />);
  function StableList() {
    const query = usePagedQuery(listDirectoryInfiniteOptions());
    return (
      <PagedList query={query} getKey={({ id }) => id} renderItem={renderItem} empty={<></>} />
    );
  }
  await renderScreen(StableList, { api: createApi() });
  await screen.findByText('Asha Rao');
  renderItem.mockClear();

  await scrollToEnd();
  await screen.findByText('Daniel Kim');

  expect(renderItem.mock.calls).toEqual([secondPage.items]);
});

it('retries a next page that failed', async () => {
  const { api } = await renderLoadedList();
  api.isReachable = false;
  await scrollToEnd();
  await screen.findByText(/No connection/);
  api.isReachable = true;

  await pressButton('Retry');

  expect(await screen.findByText('Daniel Kim')).toBeOnTheScreen();
});

it('keeps the items and gives their age when the phone goes offline', async () => {
  const { services } = await renderLoadedList();

  await act(async () => services.network.setOnline(false));

  expect(await screen.findByText('You’re offline. Updated just now.')).toBeOnTheScreen();
  expect(screen.getByText('Asha Rao')).toBeOnTheScreen();
});
