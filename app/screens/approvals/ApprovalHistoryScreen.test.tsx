import { screen } from '@testing-library/react-native';

import { FakeApi } from '../../../test/FakeApi';
import { buildApprovalItem } from '../../../test/fixtures/approvals';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { listApprovals } from '../../api/generated';
import { ApprovalHistoryScreen } from './ApprovalHistoryScreen';

function renderHistory(api: FakeApi) {
  return renderScreen(ApprovalHistoryScreen, { api, params: { kind: 'attendance' } });
}

it('shows a decided request with its outcome and comment', async () => {
  const item = buildApprovalItem({
    status: 'rejected',
    approval: { status: 'rejected', waitingOn: [], approverName: 'Asha Rao', comment: 'Wrong day' },
  });

  const { api } = await renderHistory(new FakeApi().setResponse(listApprovals, { items: [item] }));

  expect(await screen.findByText('Rejected by Asha Rao: “Wrong day”')).toBeOnTheScreen();
  expect(api.getRequests(listApprovals)[0]?.query).toEqual({ kind: 'attendance', view: 'decided' });
});

it('retries after a failure', async () => {
  const { api } = await renderHistory(new FakeApi().setProblem(listApprovals, { status: 500 }));
  await screen.findByText('Couldn’t load this');
  api.setResponse(listApprovals, { items: [] });

  await pressButton('Retry');

  expect(await screen.findByText('Nothing yet')).toBeOnTheScreen();
});
