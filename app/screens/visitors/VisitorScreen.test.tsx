import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

import { FakeApi } from '../../../test/FakeApi';
import { fillField } from '../../../test/fillField';
import { buildPendingVisitor, buildVisitor } from '../../../test/fixtures/visitors';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import {
  cancelVisitor,
  createVisitorEvent,
  decideVisitor,
  getVisitor,
  getVisitorPhoto,
  type Visitor,
} from '../../api/generated';
import { setLiveStatus } from '../../store/liveStatusStore';
import { VisitorScreen } from './VisitorScreen';

async function renderVisit(visitor: Visitor, api = new FakeApi()) {
  api.setResponse(getVisitor, visitor);
  const rendered = await renderScreen(VisitorScreen, { api, params: { visitorId: visitor.id } });
  await screen.findByText(visitor.name);
  return rendered;
}

/** Returns a handler that stores `visitor`, as the server does, so that a refetch finds it. */
function storeVisit(api: FakeApi, visitor: Visitor) {
  return () => {
    api.setResponse(getVisitor, visitor);
    return visitor;
  };
}

it('shows the QR code and short code of an approved visit', async () => {
  await renderVisit(buildVisitor());

  expect(screen.getByLabelText('Pass QR code')).toBeOnTheScreen();
  expect(screen.getByText('K7MD-4QXP')).toBeOnTheScreen();
});

it('hides the pass once it has ended', async () => {
  await renderVisit(buildVisitor({ status: 'expired', passUrl: undefined }));

  expect(screen.queryByText('K7MD-4QXP')).toBeNull();
  expect(screen.queryByRole('button', { name: 'Share pass' })).toBeNull();
});

it('shares the link and the code', async () => {
  const { services } = await renderVisit(buildVisitor());

  await pressButton('Share pass');

  expect(services.system.sharedContents[0]?.message.split('\n')).toEqual([
    'Hello Yuki Mori, here is your visitor pass for Northfield Works.',
    'Riverside Plant, Mon, 8 Mar at 3:00 PM',
    'Show it at the gate, or give the code K7MD-4QXP.',
    'https://lintel.example.com/passes/token',
  ]);
});

it('shows the photo from memory', async () => {
  const api = new FakeApi().setResponse(
    getVisitorPhoto,
    Uint8Array.of(255, 216, 255).buffer as never,
  );

  await renderVisit(buildVisitor({ photoUrl: 'https://lintel.example.com/photo' }), api);

  expect(await screen.findByLabelText('Photo of Yuki Mori')).toHaveProp('source', {
    uri: 'data:image/jpeg;base64,/9j/',
  });
});

it('dials the number with a pause before its extension', async () => {
  const phone = '+49 (0)30 555-0142 ext. 12';
  const { services } = await renderVisit(buildVisitor({ phone }));

  fireEvent.press(screen.getByText(phone));

  expect(services.system.openedUrls).toEqual(['tel:+49305550142,12']);
});

it('shows the pass when the host approves', async () => {
  const { api } = await renderVisit(buildPendingVisitor({ canDecide: true }));
  api.setResponse(decideVisitor, storeVisit(api, buildVisitor()));

  await pressButton('Approve');

  expect(await screen.findByText('K7MD-4QXP')).toBeOnTheScreen();
  expect(api.getRequests(decideVisitor)[0]?.body).toEqual({ decision: 'approved' });
});

it('rejects with a comment', async () => {
  const { api } = await renderVisit(buildPendingVisitor({ canDecide: true }));
  const rejected = buildPendingVisitor({
    status: 'rejected',
    approval: { status: 'rejected', waitingOn: [], approverName: 'Asha Rao', comment: 'Away' },
  });
  api.setResponse(decideVisitor, storeVisit(api, rejected));

  await pressButton('Reject');
  await fillField('Comment', 'Away');
  await fireEventAsync.press(screen.getAllByRole('button', { name: 'Reject' }).at(-1)!);

  expect(await screen.findByText('Rejected by Asha Rao')).toBeOnTheScreen();
  expect(api.getRequests(decideVisitor)[0]?.body).toEqual({
    decision: 'rejected',
    comment: 'Away',
  });
});

it('says that a decision needs a connection', async () => {
  const { services } = await renderVisit(buildPendingVisitor({ canDecide: true }));

  act(() => services.network.setOnline(false));

  expect(await screen.findByText('Approvals need a connection.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
});

it('signals the host’s answer to a waiting guard', async () => {
  const { api, services } = await renderVisit(buildPendingVisitor());
  act(() => services.network.setOnline(false));
  const approval = { status: 'approved' as const, waitingOn: [], approverName: 'Asha Rao' };
  api.setResponse(getVisitor, buildVisitor({ walkIn: true, canCheckIn: true, approval }));

  act(() => services.network.setOnline(true));

  expect(await screen.findByText('Approved by Asha Rao')).toBeOnTheScreen();
  expect(services.haptics.playedFeedback).toEqual(['success']);
});

it('warns a waiting guard when the answer cannot arrive live', async () => {
  await renderVisit(buildPendingVisitor());

  act(() => setLiveStatus('interrupted'));

  expect(screen.getByText(/Not live right now/)).toBeOnTheScreen();
});

it('checks a visitor in without a scan', async () => {
  const { api } = await renderVisit(buildVisitor({ canCheckIn: true }));
  api.setResponse(createVisitorEvent, storeVisit(api, buildVisitor({ status: 'checkedIn' })));

  await pressButton('Check in');

  expect(await screen.findByText('Checked in')).toBeOnTheScreen();
  expect(api.getRequests(createVisitorEvent)[0]?.body.direction).toBe('in');
});

it('cancels the visit after a confirmation', async () => {
  const { api } = await renderVisit(buildVisitor());
  api.setResponse(
    cancelVisitor,
    storeVisit(api, buildVisitor({ status: 'cancelled', canCancel: false })),
  );

  await pressButton('Cancel this visit');
  await pressButton('Cancel visit');

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

it('shows why a cancellation was refused', async () => {
  const api = new FakeApi().setProblem(cancelVisitor, {
    status: 409,
    userMessage: 'This visitor is inside.',
  });
  await renderVisit(buildVisitor(), api);

  await pressButton('Cancel this visit');
  await pressButton('Cancel visit');

  expect(await screen.findByText('This visitor is inside.')).toBeOnTheScreen();
});
