import { screen } from '@testing-library/react-native';

import { FakeApi } from '../../../test/FakeApi';
import { fillField } from '../../../test/fillField';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { importUsers, type UserImportReport, type UserImportRow } from '../../api/generated';
import { PeopleImportScreen } from './PeopleImportScreen';

const LIST = '\nName\tEmail\nIvy Chen\tivy@example.com\n';

const newRow: UserImportRow = {
  line: 3,
  status: 'new',
  fullName: 'Ivy Chen',
  email: 'ivy@example.com',
  roles: ['guard'],
  siteNames: ['Riverside Plant'],
  reportingHeadName: 'Ravi Menon',
  balances: [{ leaveTypeName: 'Annual', days: 7.5 }],
};
const faultyRow: UserImportRow = {
  line: 4,
  status: 'faulty',
  fullName: 'Leo Santos',
  email: '',
  userMessage: 'The email address is missing.',
};

function buildReport(rows: UserImportRow[], ignoredColumns: string[] = []): UserImportReport {
  const countRows = (status: string) => rows.filter((row) => row.status === status).length;
  return {
    rows,
    ignoredColumns,
    newCount: countRows('new'),
    unchangedCount: countRows('unchanged'),
    faultyCount: countRows('faulty'),
  };
}

async function previewList(report: UserImportReport) {
  return submitList(new FakeApi().setResponse(importUsers, report));
}

async function submitList(api: FakeApi, text = LIST) {
  const rendered = await renderScreen(PeopleImportScreen, { api, user: { roles: ['admin'] } });
  await fillField('People', text);
  await pressButton('Preview');
  return rendered;
}

it('asks for a list before previewing', async () => {
  await submitList(new FakeApi(), ' \n');

  expect(await screen.findByText('Paste your list first')).toBeOnTheScreen();
});

it('previews the text exactly as pasted, in a dry run', async () => {
  const { api } = await previewList(buildReport([newRow]));

  expect(
    await screen.findByText(/Riverside Plant · Reports to Ravi Menon · Annual 7.5 days/),
  ).toBeOnTheScreen();
  expect(api.getRequests(importUsers)).toMatchObject([{ body: LIST, query: { dryRun: 'true' } }]);
});

it('opens on the faulty rows, with line and cause', async () => {
  await previewList(buildReport([newRow, faultyRow]));

  expect(await screen.findByText('Line 4')).toBeOnTheScreen();
  expect(screen.getByText('The email address is missing.')).toBeOnTheScreen();
  expect(screen.queryByText('Ivy Chen')).toBeNull();
});

it('names the columns that it ignores', async () => {
  await previewList(buildReport([newRow], ['Team', 'Phone']));

  expect(await screen.findByText('Ignored columns: Team, Phone')).toBeOnTheScreen();
});

it('renders only a window of 10,000 rows', async () => {
  const rows = Array.from({ length: 10_000 }, (_, index) => ({ ...newRow, line: index + 2 }));

  await previewList(buildReport(rows));

  expect(await screen.findByRole('button', { name: 'Invite 10,000 people' })).toBeOnTheScreen();
  expect(screen.getAllByText('Ivy Chen').length).toBeLessThan(100);
});

it('goes back from the preview to the pasted text', async () => {
  await previewList(buildReport([newRow]));
  await screen.findByText('Ivy Chen');

  await pressButton('Back');

  expect(await screen.findByLabelText('People')).toHaveProp('value', LIST);
});

it('keeps the text when the list cannot be read', async () => {
  await submitList(new FakeApi().setProblem(importUsers, { userMessage: 'Add column names.' }));

  expect(await screen.findByText('Add column names.')).toBeOnTheScreen();
  expect(screen.getByLabelText('People')).toHaveProp('value', LIST);
});

it('offers no import when everyone is already added', async () => {
  await previewList(buildReport([{ ...newRow, status: 'unchanged' }]));

  expect(await screen.findByText('Everyone here is already added.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Invite/ })).toBeNull();
});

it('imports the previewed text and reports what was skipped', async () => {
  const { api } = await previewList(buildReport([newRow, faultyRow]));

  await pressButton('Invite 1 person');

  expect(await screen.findByText('1 person added')).toBeOnTheScreen();
  expect(screen.getByText('1 row skipped')).toBeOnTheScreen();
  expect(api.getRequests(importUsers)[1]).toEqual(
    expect.objectContaining({ body: LIST, query: {} }),
  );
});

it('stays on the preview when the import fails', async () => {
  const { api } = await previewList(buildReport([newRow]));
  await screen.findByText('Ivy Chen');
  api.setNetworkError(importUsers);

  await pressButton('Invite 1 person');

  expect(await screen.findByText(/No connection/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Invite 1 person' })).toBeEnabled();
});

it('reports success when an earlier attempt has added everyone', async () => {
  const { api } = await previewList(buildReport([newRow]));
  await screen.findByText('Ivy Chen');
  api.setResponse(importUsers, buildReport([{ ...newRow, status: 'unchanged' }]));

  await pressButton('Invite 1 person');

  expect(await screen.findByText('These people are already added')).toBeOnTheScreen();
});

it('closes without a question after the import', async () => {
  const { isClosed } = await previewList(buildReport([newRow]));
  await pressButton('Invite 1 person');

  await pressButton('Done');

  expect(isClosed()).toBe(true);
});
