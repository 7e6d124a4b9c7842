import { screen } from '@testing-library/react-native';

import { FakeApi } from '../../../test/FakeApi';
import { buildLeaveBalances, buildLeaveRequest } from '../../../test/fixtures/leave';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { cancelLeaveRequest, listLeaveBalances, listLeaveRequests } from '../../api/generated';
import { LeaveScreen } from './LeaveScreen';

function createApi({ balances = buildLeaveBalances(), requests = [buildLeaveRequest()] } = {}) {
  return new FakeApi()
    .setResponse(listLeaveBalances, ({ query }) => ({ ...balances, year: Number(query.year) }))
    .setResponse(listLeaveRequests, { items: requests });
}

function renderReportsLeave(role) {
  const api = createApi({
    balances: buildLeaveBalances({ userName: 'Daniel Kim' }),
    requests: [buildLeaveRequest({ userId: 'user-daniel' })],
  });
  return renderScreen(LeaveScreen, {
    api,
    user: { roles: [role] },
    params: { userId: 'user-daniel' },
  });
}

it('shows the days left out of the adjusted allowance', async () => {
  await renderScreen(LeaveScreen, { api: createApi() });

  expect(await screen.findByText('19.5 of 22 days left')).toBeOnTheScreen();
});

it('steps to next year and no further', async () => {
  await renderScreen(LeaveScreen, { api: createApi() });

  await pressButton('Next year');

  await screen.findByText(`Your balance for ${new Date().getUTCFullYear() + 1}`);
  expect(screen.getByRole('button', { name: 'Next year' })).toBeDisabled();
});

it('names the approver of a pending request', async () => {
  await renderScreen(LeaveScreen, { api: createApi() });

  expect(await screen.findByText('4 – 5 Feb · with Ravi Menon')).toBeOnTheScreen();
});

it('says how to fix a request that nobody can approve', async () => {
  const requests = [buildLeaveRequest({ approval: { status: 'pending', waitingOn: [] } })];

  await renderScreen(LeaveScreen, { api: createApi({ requests }) });

  expect(await screen.findByText('No one can approve this yet')).toBeOnTheScreen();
});

it('shows a request as cancelled after the confirmation', async () => {
  const cancelled = buildLeaveRequest({ status: 'cancelled' });
  const api = createApi().setResponse(cancelLeaveRequest, cancelled);
  await renderScreen(LeaveScreen, { api });

  await pressButton('Cancel request');
  api.setResponse(listLeaveRequests, { items: [cancelled] });
  await pressButton('Yes, cancel it');

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

it('shows an empty history', async () => {
  await renderScreen(LeaveScreen, { api: createApi({ requests: [] }) });

  expect(await screen.findByText('Nothing yet')).toBeOnTheScreen();
});

it('offers no application while there is no leave type', async () => {
  const api = createApi({ balances: buildLeaveBalances({ items: [] }), requests: [] });

  await renderScreen(LeaveScreen, { api });

  await screen.findByText('Leave isn’t set up yet');
  expect(screen.queryByRole('button', { name: 'Apply for leave' })).toBeNull();
});

it('reloads balances and requests with one Retry', async () => {
  const problem = { status: 403, errorCode: 'forbidden', userMessage: 'Not allowed.' };
  const api = new FakeApi()
    .setProblem(listLeaveBalances, problem)
    .setProblem(listLeaveRequests, problem);
  await renderScreen(LeaveScreen, { api });
  await screen.findByText('Not allowed.');

  api.setResponse(listLeaveBalances, buildLeaveBalances());
  api.setResponse(listLeaveRequests, { items: [buildLeaveRequest()] });
  await pressButton('Retry');

  expect(await screen.findByText('Annual · 2 days')).toBeOnTheScreen();
});

it('is read-only for a supervisor', async () => {
  await renderReportsLeave('supervisor');

  await screen.findByText('Annual · 2 days');
  expect(screen.queryByRole('button', { name: /Apply|Cancel request|Adjust balance/ })).toBeNull();
});

it('lets an admin adjust the balance of the person shown', async () => {
  const { navigations } = await renderReportsLeave('admin');

  await pressButton('Adjust balance');

  const person = { id: 'user-daniel', fullName: 'Daniel Kim' };
  expect(navigations).toMatchObject([{ name: 'LeaveAdjustmentForm', params: { person } }]);
});
