import { screen, waitFor } from '@testing-library/react-native';

import { FakeApi } from '../../../test/FakeApi';
import { fillField, pressOption } from '../../../test/fillField';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { listAuditEntries, listDirectory } from '../../api/generated';
import { AuditLogScreen } from './AuditLogScreen';

async function renderLog() {
  const api = new FakeApi()
    .setResponse(listDirectory, { items: [{ id: 'user-omar', fullName: 'Omar Haddad' }] })
    .setResponse(listAuditEntries, {
      items: [
        {
          id: 'entry',
          at: '2026-01-12T11:14:00Z',
          category: 'people',
          action: 'userDeactivated',
          summary: 'Deactivated Daniel Kim',
          actorName: 'Mira Okafor',
        },
      ],
    });
  await renderScreen(AuditLogScreen, { api, user: { roles: ['admin'] } });
  return { getLastQuery: () => api.getRequests(listAuditEntries).at(-1)?.query };
}

it('shows who acted and when', async () => {
  await renderLog();

  expect(await screen.findByText('Mira Okafor · 11:14 AM')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: /12 Jan/ })).toBeOnTheScreen();
});

it('filters by category', async () => {
  const { getLastQuery } = await renderLog();

  await pressOption('radio', 'Denied scans');

  await waitFor(() => expect(getLastQuery()).toEqual({ category: 'deniedScans' }));
});

it('filters by person', async () => {
  const { getLastQuery } = await renderLog();

  await pressButton('Filter by person');
  await pressOption('radio', 'Omar Haddad');

  await waitFor(() => expect(getLastQuery()).toEqual({ actorId: 'user-omar' }));
});

it('filters by date', async () => {
  const { getLastQuery } = await renderLog();

  await fillField('Date', '2026-01-12');

  await waitFor(() => expect(getLastQuery()).toEqual({ from: '2026-01-12', to: '2026-01-12' }));
});

it('clears the date filter', async () => {
  const { getLastQuery } = await renderLog();
  await fillField('Date', '2026-01-12');

  await pressButton('Clear');

  await waitFor(() => expect(getLastQuery()).toEqual({}));
});
