import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../../../test/createFakeServices';
import { createPunchQueue } from '../../../../test/createPunchQueue';
import { FakeApi } from '../../../../test/FakeApi';
import {
  buildAccessEvent,
  buildAttendanceDay,
  buildTimeline,
} from '../../../../test/fixtures/attendance';
import { buildQueuedPunch } from '../../../../test/fixtures/punch';
import { renderScreen } from '../../../../test/renderScreen';
import { getAttendanceTimeline, type QueuedPunchInput } from '../../../api/generated';
import { RejectedPunchCard } from './RejectedPunchCard';

function buildRejectedPunch(input: Partial<QueuedPunchInput>) {
  return { ...buildQueuedPunch(input), rejectionMessage: 'Unknown gate' };
}

const nightIn = buildRejectedPunch({ id: 'in', at: '2027-01-20T22:00:00Z' });
const nightOut = buildRejectedPunch({ id: 'out', direction: 'out', at: '2027-01-21T06:10:00Z' });
const expected = { date: '2027-01-20', inTime: '22:00', outTime: '06:10' };

function pressRequestCorrection() {
  fireEvent.press(screen.getByRole('button', { name: 'Request correction' }));
}

it.each([nightIn, nightOut])(
  'prefills a night shift with both ends rejected from its $input.direction',
  async (punch) => {
    const services = createFakeServices();
    const queue = createPunchQueue(services);
    await queue.submitPunch(nightIn, { isOnline: false });
    await queue.submitPunch(nightOut, { isOnline: false });
    const { navigations } = await renderScreen(() => <RejectedPunchCard punch={punch} />, {
      services,
    });

    pressRequestCorrection();

    expect(navigations[0]?.params).toEqual(expected);
  },
);

it('prefills a rejected out with the night shift that is open on the server', async () => {
  const openShift = buildTimeline({
    day: buildAttendanceDay({ openSince: nightIn.input.at }),
    events: [buildAccessEvent({ at: nightIn.input.at })],
  });
  const api = new FakeApi().setResponse(getAttendanceTimeline, ({ path }) =>
    path.date === openShift.date ? openShift : buildTimeline(),
  );
  const { navigations } = await renderScreen(() => <RejectedPunchCard punch={nightOut} />, { api });

  // Nothing on the card shows that the timelines have loaded.
  await waitFor(() => {
    pressRequestCorrection();
    expect(navigations.at(-1)?.params).toEqual(expected);
  });
});
