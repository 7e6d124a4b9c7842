import { act, fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';

import { FakeApi, ProblemResponse } from '../../../test/FakeApi';
import { fillField, pressOption } from '../../../test/fillField';
import { buildApprovalItem, buildCorrectionItem } from '../../../test/fixtures/approvals';
import { buildPendingVehicleLog } from '../../../test/fixtures/vehicles';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { renderScreen } from '../../../test/renderScreen';
import {
  decideApproval,
  decideApprovals,
  getApprovalCounts,
  listApprovals,
  type ApprovalItem,
} from '../../api/generated';
import { ApprovalsScreen } from './ApprovalsScreen';

const correction = buildCorrectionItem();
const secondRequest = buildApprovalItem({ id: 'request-nina', requesterName: 'Nina Petrov' });
const vehicle = buildApprovalItem({
  id: 'log',
  kind: 'vehicle',
  vehicle: buildPendingVehicleLog(),
});

/** Serves `initialItems`, and removes a request when it is decided. */
function createApi(initialItems: ApprovalItem[]) {
  let items = initialItems;
  const listKind = (kind?: string) => items.filter((item) => item.kind === kind);
  return new FakeApi()
    .setResponse(listApprovals, ({ query }) => ({ items: listKind(query.kind) }))
    .setResponse(getApprovalCounts, () => ({
      attendance: listKind('attendance').length,
      leave: listKind('leave').length,
      visitor: listKind('visitor').length,
      vehicle: listKind('vehicle').length,
      total: items.length,
    }))
    .setResponse(decideApproval, ({ path, body }) => {
      items = items.filter(({ id }) => id !== path.id);
      return buildApprovalItem({ id: path.id, status: body.decision });
    })
    .setResponse(decideApprovals, ({ body }) => ({
      items: body.ids.map((id) => ({ id, status: body.decision })),
    }));
}

function renderApprovals(...items: ApprovalItem[]) {
  return renderScreen(ApprovalsScreen, { api: createApi(items), user: { roles: ['supervisor'] } });
}

async function submitRejection(comment: string) {
  await fillField('Comment', comment);
  const sheet = within(screen.getByLabelText(/^Reject .*\?$/));
  await fireEventAsync.press(sheet.getByRole('button', { name: 'Reject' }));
}

describe('the tab', () => {
  it('is absent for an employee', async () => {
    const { api } = await renderApp({ api: createApi([correction]) });

    await screen.findByLabelText('More');

    expect(screen.queryByLabelText(/^Approvals/)).toBeNull();
    expect(api.getRequests(getApprovalCounts)).toEqual([]);
  });

  it('tells a supervisor how many requests wait', async () => {
    await renderApp({ api: createApi([correction, vehicle]), user: { roles: ['supervisor'] } });

    expect(await screen.findByLabelText('Approvals, 2 waiting')).toHaveTextContent(/2/);
  });
});

describe('the list', () => {
  it('counts and shows each kind', async () => {
    await renderApprovals(correction, secondRequest, vehicle);
    expect(await screen.findByRole('tab', { name: 'Attendance 2' })).toBeSelected();

    await pressOption('tab', 'Vehicles 1');

    expect(await screen.findByText('KA 05 MX 2291')).toBeOnTheScreen();
  });

  it('opens on the first kind that has a request', async () => {
    await renderApprovals(vehicle);

    expect(await screen.findByRole('tab', { name: 'Vehicles 1' })).toBeSelected();
  });

  it('stays on a kind after its last request is decided', async () => {
    await renderApprovals(correction, vehicle);

    await pressButton('Approve Daniel Kim');

    expect(await screen.findByText('Nothing yet')).toBeOnTheScreen();
    expect(await screen.findByRole('tab', { name: 'Attendance' })).toBeSelected();
  });

  it('says offline that approvals need a connection', async () => {
    const { services } = await renderApprovals(correction);
    const approveButton = await screen.findByRole('button', { name: 'Approve Daniel Kim' });

    await act(async () => services.network.setOnline(false));

    expect(screen.getByText(/Approvals need a connection/)).toBeOnTheScreen();
    expect(approveButton).toBeDisabled();
  });
});

describe('a single decision', () => {
  it('approves with one tap', async () => {
    const { api } = await renderApprovals(correction);

    await pressButton('Approve Daniel Kim');

    expect(await screen.findByText('Request approved')).toBeOnTheScreen();
    expect(api.getRequests(decideApproval)).toMatchObject([
      { path: { id: correction.id }, body: { kind: 'attendance', decision: 'approved' } },
    ]);
  });

  it('does not reject without a comment', async () => {
    const { api } = await renderApprovals(correction);

    await pressButton('Reject Daniel Kim');
    await submitRejection(' ');

    expect(await screen.findByText('Say why you are rejecting this')).toBeOnTheScreen();
    expect(api.getRequests(decideApproval)).toEqual([]);
  });

  it('rejects with a comment', async () => {
    const { api } = await renderApprovals(correction);

    await pressButton('Reject Daniel Kim');
    await submitRejection('You left at three');

    expect(await screen.findByText('Request rejected')).toBeOnTheScreen();
    expect(api.getRequests(decideApproval)[0]?.body.comment).toBe('You left at three');
  });

  it('keeps the comment when the rejection fails', async () => {
    const { api } = await renderApprovals(correction);
    api.setNetworkError(decideApproval);

    await pressButton('Reject Daniel Kim');
    await submitRejection('You left at three');

    expect(await screen.findByText(/No connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('You left at three');
  });

  it('shows who decided first', async () => {
    const { api } = await renderApprovals(correction);
    api.setProblem(decideApproval, {
      status: 409,
      userMessage: 'Already rejected by Mira Okafor.',
    });

    await pressButton('Approve Daniel Kim');

    expect(await screen.findByText('Already rejected by Mira Okafor.')).toBeOnTheScreen();
  });

  it('adds an approved vehicle to the register on request', async () => {
    const { api } = await renderApprovals(vehicle);

    await pressOption('checkbox', 'Add to known vehicles');
    await pressButton('Approve KA 05 MX 2291');

    await waitFor(() => expect(api.getRequests(decideApproval)[0]?.body.addToRegister).toBe(true));
  });
});

describe('a bulk decision', () => {
  it('approves only the selected requests', async () => {
    const { api } = await renderApprovals(correction, secondRequest);

    await pressButton('Select');
    await pressOption('checkbox', /Nina Petrov/);
    await pressButton('Approve selected');

    expect(await screen.findByText('1 request approved')).toBeOnTheScreen();
    expect(api.getRequests(decideApprovals)[0]?.body.ids).toEqual([secondRequest.id]);
  });

  it('rejects all with one comment', async () => {
    const { api } = await renderApprovals(correction, secondRequest);

    await pressButton('Select');
    await pressButton('Select all');
    await pressButton('Reject selected');
    await submitRejection('The plant was closed');

    expect(await screen.findByText('2 requests rejected')).toBeOnTheScreen();
    expect(api.getRequests(decideApprovals)[0]?.body.comment).toBe('The plant was closed');
  });

  it('names each request that could not be decided', async () => {
    const { api } = await renderApprovals(correction, secondRequest);
    const { problem } = new ProblemResponse({ userMessage: 'Already rejected by Mira Okafor.' });
    api.setResponse(decideApprovals, {
      items: [
        { id: correction.id, status: 'approved' },
        { id: secondRequest.id, problem },
      ],
    });

    await pressButton('Select');
    await pressButton('Select all');
    await pressButton('Approve selected');

    expect(await screen.findByText(`Nina Petrov: ${problem.userMessage}`)).toBeOnTheScreen();
  });
});
