import { screen } from '@testing-library/react-native';

import { FakeApi } from '../../../test/FakeApi';
import { fillField } from '../../../test/fillField';
import { buildLeaveRequest } from '../../../test/fixtures/leave';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { cancelLeaveRequest, getLeaveRequest } from '../../api/generated';
import { LeaveRequestScreen } from './LeaveRequestScreen';

const approved = buildLeaveRequest({
  status: 'approved',
  approval: { status: 'approved', waitingOn: [], approverName: 'Ravi Menon' },
});

async function renderRequest(request, role = 'employee') {
  const api = new FakeApi()
    .setResponse(getLeaveRequest, request)
    .setResponse(cancelLeaveRequest, request);
  await renderScreen(LeaveRequestScreen, {
    api,
    user: { roles: [role] },
    params: { requestId: request.id },
  });
  await screen.findByText('Annual · 2 days');
  return api;
}

it('shows who cancelled the leave and why', async () => {
  await renderRequest({
    ...approved,
    status: 'cancelled',
    cancelledByName: 'Mira Okafor',
    cancellationReason: 'Trip postponed',
  });

  expect(screen.getByText('Cancelled by Mira Okafor: “Trip postponed”')).toBeOnTheScreen();
});

it('lets its author cancel a pending request', async () => {
  await renderRequest(buildLeaveRequest());

  expect(screen.getByRole('button', { name: 'Cancel request' })).toBeOnTheScreen();
});

it('does not let its author cancel approved leave', async () => {
  await renderRequest(approved);

  expect(screen.queryByRole('button', { name: /Cancel/ })).toBeNull();
});

it('asks an admin for a reason', async () => {
  await renderRequest(approved, 'admin');

  await pressButton('Cancel leave');
  await pressButton('Yes, cancel it');

  expect(await screen.findByText('Say why you are cancelling this')).toBeOnTheScreen();
});

it('sends an admin’s reason', async () => {
  const api = await renderRequest(approved, 'admin');

  await pressButton('Cancel leave');
  await fillField('Reason', 'Trip postponed');
  await pressButton('Yes, cancel it');

  await screen.findByText('Leave cancelled');
  expect(api.getRequests(cancelLeaveRequest)[0].body).toEqual({ reason: 'Trip postponed' });
});
