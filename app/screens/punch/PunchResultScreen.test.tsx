import { screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/createFakeServices';
import { createPunchQueue } from '../../../test/createPunchQueue';
import { FakeApi } from '../../../test/FakeApi';
import {
  buildAccessEvent,
  buildAttendanceDay,
  buildTimeline,
} from '../../../test/fixtures/attendance';
import { buildPunchOverview, buildQueuedPunch } from '../../../test/fixtures/punch';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { getAttendanceTimeline, getPunchStatus } from '../../api/generated';
import type { PunchOutcome } from '../../offline/punchQueue';
import { PunchResultScreen } from './PunchResultScreen';

function renderResult(outcome: PunchOutcome, services = createFakeServices()) {
  const api = new FakeApi().setResponse(
    getPunchStatus,
    buildPunchOverview({ todayWorkedMinutes: 509 }),
  );
  return renderScreen(PunchResultScreen, { api, params: { outcome }, services });
}

it('confirms the time, gate and method', async () => {
  await renderResult({ status: 'accepted', event: buildAccessEvent() });

  for (const expected of ['You’re punched in', '9:02 AM', 'Main gate', 'NFC tag']) {
    expect(screen.getByText(expected)).toBeOnTheScreen();
  }
});

it('shows the hours of the day after a punch out', async () => {
  await renderResult({ status: 'accepted', event: buildAccessEvent({ direction: 'out' }) });

  expect(await screen.findByText('8h 29m')).toBeOnTheScreen();
});

it('names the punch that counts for a duplicate', async () => {
  await renderResult({ status: 'duplicate', event: buildAccessEvent() });

  expect(screen.getByText('Already punched in at 9:02 AM')).toBeOnTheScreen();
});

it('labels an unverified punch and says that it goes to review', async () => {
  const event = buildAccessEvent({
    locationStatus: 'unverified',
    reviewReasons: ['locationUnverified'],
  });

  await renderResult({ status: 'accepted', event });

  expect(screen.getByText('Location unverified')).toBeOnTheScreen();
  expect(screen.getByText(/for review/)).toBeOnTheScreen();
});

it('leads from an out without an in to a prefilled correction', async () => {
  const event = buildAccessEvent({ direction: 'out', at: '2027-01-20T17:05:00Z', missingIn: true });
  const { navigations } = await renderResult({ status: 'accepted', event });

  await pressButton('Request correction');

  expect(navigations).toEqual([
    { name: 'CorrectionForm', params: { date: '2027-01-20', outTime: '17:05' } },
  ]);
});

it('prefills both times for the late exit of an automatically closed shift', async () => {
  const event = buildAccessEvent({ direction: 'out', at: '2027-01-20T21:40:00Z', missingIn: true });
  const api = new FakeApi().setResponse(
    getAttendanceTimeline,
    buildTimeline({
      day: buildAttendanceDay({ status: 'autoOut' }),
      events: [buildAccessEvent({ at: '2027-01-20T09:02:00Z' }), event],
    }),
  );
  const params = { outcome: { status: 'accepted', event } };
  const { navigations } = await renderScreen(PunchResultScreen, { api, params });
  await screen.findByText('Your shift was already closed automatically');

  await pressButton('Request correction');

  expect(navigations[0]?.params).toEqual({ date: '2027-01-20', inTime: '09:02', outTime: '21:40' });
});

it('warns when a queued QR code names no known gate', async () => {
  const services = createFakeServices();
  const punch = { input: buildQueuedPunch({ qrPayload: 'https://example.com' }).input };
  await createPunchQueue(services).submitPunch(punch, { isOnline: false });

  await renderResult({ status: 'queued', punch }, services);

  expect(screen.getByText(/doesn’t know that code/)).toBeOnTheScreen();
});

it('asks for the notification permission that the reminders need', async () => {
  const services = createFakeServices();
  services.localNotifications.permission = 'undetermined';

  await renderResult({ status: 'accepted', event: buildAccessEvent() }, services);

  await waitFor(() => expect(services.localNotifications.permission).toBe('granted'));
});
