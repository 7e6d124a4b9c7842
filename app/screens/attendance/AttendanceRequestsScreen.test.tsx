import { screen } from '@testing-library/react-native';

import { FakeApi } from '../../../test/FakeApi';
import { buildAttendanceRequest } from '../../../test/fixtures/attendance';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { listAttendanceRequests, withdrawAttendanceRequest } from '../../api/generated';
import { AttendanceRequestsScreen } from './AttendanceRequestsScreen';

function renderRequests(items = [buildAttendanceRequest()]) {
  const api = new FakeApi().setResponse(listAttendanceRequests, { items });
  return renderScreen(AttendanceRequestsScreen, { api });
}

it('says whom a pending request waits on', async () => {
  await renderRequests();

  expect(await screen.findByText('Waiting on Mira Okafor')).toBeOnTheScreen();
});

it('shows the comment of a rejection', async () => {
  await renderRequests([
    buildAttendanceRequest({
      status: 'rejected',
      approval: {
        status: 'rejected',
        waitingOn: [],
        approverName: 'Mira Okafor',
        comment: 'Wrong day',
      },
    }),
  ]);

  expect(await screen.findByText(/Wrong day/)).toBeOnTheScreen();
});

it('shows a request as withdrawn after the confirmation', async () => {
  const { api } = await renderRequests();
  await pressButton('Withdraw');
  const withdrawnRequest = buildAttendanceRequest({ status: 'cancelled', canWithdraw: false });
  api
    .setResponse(withdrawAttendanceRequest, withdrawnRequest)
    .setResponse(listAttendanceRequests, { items: [withdrawnRequest] });

  await pressButton('Withdraw correction');

  expect(await screen.findByText('Withdrawn')).toBeOnTheScreen();
});

it('labels a cancelled punch review as cancelled, not withdrawn', async () => {
  const review = buildAttendanceRequest({
    kind: 'punchReview',
    status: 'cancelled',
    approval: { status: 'cancelled', waitingOn: [] },
  });
  await renderRequests([review]);

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

it('offers a correction when there are no requests', async () => {
  const { navigations } = await renderRequests([]);

  await pressButton('Request correction');

  expect(navigations).toEqual([{ name: 'CorrectionForm', params: {} }]);
});
