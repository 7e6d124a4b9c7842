import { screen } from '@testing-library/react-native';

import { FakeApi } from '../../../test/FakeApi';
import { fillField } from '../../../test/fillField';
import {
  buildAccessEvent,
  buildAttendanceDay,
  buildTimeline,
} from '../../../test/fixtures/attendance';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { createMarks, getAttendanceTimeline } from '../../api/generated';
import { AttendanceDayScreen } from './AttendanceDayScreen';

const date = '2027-01-20';
const outEvent = buildAccessEvent({
  id: 'event-out',
  direction: 'out',
  at: '2027-01-20T17:31:00Z',
});

function renderDay(overrides: Parameters<typeof buildTimeline>[0], userId?: string) {
  const api = new FakeApi().setResponse(getAttendanceTimeline, buildTimeline(overrides));
  return renderScreen(AttendanceDayScreen, { api, params: { date, userId } });
}

it('shows the time, gate and method of a punch', async () => {
  await renderDay({ events: [buildAccessEvent()] });

  expect(await screen.findByText('9:02 AM · Main gate · NFC tag')).toBeOnTheScreen();
});

it.each([
  ['Made offline', buildAccessEvent({ offlineQueued: true })],
  [
    'Location unverified',
    buildAccessEvent({ locationStatus: 'unverified', reviewReasons: ['locationUnverified'] }),
  ],
  ['Not counted', buildAccessEvent({ voided: true })],
  ['Punched out automatically', buildAccessEvent({ direction: 'out', source: 'auto' })],
])('labels an event "%s"', async (expected, event) => {
  await renderDay({ events: [event] });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('moves the map to the pressed punch', async () => {
  await renderDay({ events: [buildAccessEvent(), outEvent] });

  await pressButton('Punched out');

  expect(screen.getByRole('img', { name: 'Map: Position at 5:31 PM' })).toBeOnTheScreen();
});

it('maps a punch at latitude and longitude zero', async () => {
  await renderDay({ events: [buildAccessEvent({ lat: 0, lng: 0 })] });

  expect(await screen.findByRole('img', { name: /^Map/ })).toBeOnTheScreen();
});

it('prefills a correction with the in, but not with an automatic out', async () => {
  const { navigations } = await renderDay({ day: buildAttendanceDay({ status: 'autoOut' }) });

  await pressButton('Request correction');

  expect(navigations).toEqual([{ name: 'CorrectionForm', params: { date, inTime: '09:02' } }]);
});

it('marks a member who has no record', async () => {
  const { api } = await renderDay({ userId: 'user-daniel', userName: 'Daniel Kim' }, 'user-daniel');
  api.setResponse(createMarks, ({ body }) => ({ items: body.marks }));

  await pressButton('Mark present');
  await fillField('Reason', 'Forgot his phone');
  await pressButton('Save');

  await screen.findByText('Daniel Kim marked present');
  expect(api.getRequests(createMarks)[0].body.marks).toEqual([
    { id: expect.any(String), userId: 'user-daniel', date, reason: 'Forgot his phone' },
  ]);
});

it.each([
  ['the user’s own day', {}, 'user-asha'],
  ['a member’s day with punches', { day: buildAttendanceDay() }, 'user-daniel'],
])('does not offer a mark for %s', async (_, timeline, userId) => {
  await renderDay(timeline, userId);

  await screen.findByRole('button', { name: /correct/i });
  expect(screen.queryByRole('button', { name: 'Mark present' })).toBeNull();
});
