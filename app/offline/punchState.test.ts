import { buildAccessEvent } from '../../test/fixtures/attendance';
import { buildPunchOverview, buildQueuedPunch } from '../../test/fixtures/punch';
import type { Direction, PunchState } from '../api/generated';
import { applyStoredEvent, deriveLocalPunchState, getNextPunchTimeMs } from './punchState';

const toInstant = (time: string) => `2027-03-08T${time}:00.000Z`;
const buildEvent = (direction: Direction, time: string) =>
  buildAccessEvent({ direction, at: toInstant(time) });

const noPunchState = buildPunchOverview().state;
const punchedInState = buildPunchOverview({
  punchedIn: true,
  lastEvent: buildEvent('in', '06:00'),
  autoPunchOutAt: toInstant('18:00'),
}).state;

const scannedOutState = buildPunchOverview({ lastEvent: buildEvent('out', '12:00') }).state;
const autoOutState = buildPunchOverview({
  directionRequired: true,
  lastEvent: { ...buildEvent('out', '18:00'), source: 'auto' },
  autoPunchOutAt: toInstant('18:00'),
}).state;

function deriveState(time: string, serverState: PunchState, ...waiting: [Direction, string][]) {
  return deriveLocalPunchState({
    serverState,
    waitingPunches: waiting.map(([direction, at]) =>
      buildQueuedPunch({ direction, at: toInstant(at) }),
    ),
    autoPunchOutHours: 12,
    nowMs: Date.parse(toInstant(time)),
  });
}

describe('deriveLocalPunchState', () => {
  it('counts a waiting in as punched in, until the limit', () => {
    expect(deriveState('09:00', noPunchState, ['in', '08:00'])).toMatchObject({
      isPunchedIn: true,
      autoPunchOutAtMs: Date.parse(toInstant('20:00')),
    });
  });

  it('counts a waiting out as punched out', () => {
    expect(deriveState('17:05', punchedInState, ['out', '17:00']).isPunchedIn).toBe(false);
  });

  it('does not restart an open interval for a second in', () => {
    const actual = deriveState('10:00', punchedInState, ['in', '09:00']);

    expect(actual.lastPunch?.at).toBe(toInstant('06:00'));
  });

  it('ignores a waiting in that precedes the server’s last out', () => {
    expect(deriveState('12:05', scannedOutState, ['in', '08:00']).isPunchedIn).toBe(false);
  });

  it('ignores a waiting out that precedes the server’s last in', () => {
    expect(deriveState('06:05', punchedInState, ['out', '05:00']).isPunchedIn).toBe(true);
  });

  it('ignores a waiting in inside an interval that the server has closed automatically', () => {
    expect(deriveState('18:30', autoOutState, ['in', '09:00']).isPunchedIn).toBe(false);
  });

  it('lets an earlier waiting out supersede the auto punch-out', () => {
    expect(deriveState('18:30', autoOutState, ['out', '15:00'])).toMatchObject({
      isDirectionRequired: false,
      lastPunch: { origin: 'queue', at: toInstant('15:00') },
    });
  });

  it('starts a new interval for an in after the limit', () => {
    const actual = deriveState('19:30', punchedInState, ['in', '19:00']);

    expect(actual).toMatchObject({ isPunchedIn: true, lastPunch: { at: toInstant('19:00') } });
  });

  it('requires a direction after the limit, without a server update', () => {
    expect(deriveState('18:00', punchedInState)).toMatchObject({
      isPunchedIn: false,
      isDirectionRequired: true,
      lastPunch: { origin: 'auto', at: toInstant('18:00') },
    });
  });

  it('stops requiring a direction 4 h after the limit', () => {
    expect(deriveState('22:00', punchedInState).isDirectionRequired).toBe(false);
  });

  it('requires a direction when the server reports an auto punch-out', () => {
    const serverState = { ...punchedInState, punchedIn: false, directionRequired: true };

    expect(deriveState('19:00', serverState).isDirectionRequired).toBe(true);
  });
});

describe('getNextPunchTimeMs', () => {
  const toMs = (time: string) => Date.parse(toInstant(time));
  const lastOut = deriveState('12:30', scannedOutState).lastPunch;

  it('is the device time when that follows the last punch', () => {
    expect(getNextPunchTimeMs('in', lastOut, toMs('12:30'))).toBe(toMs('12:30'));
  });

  it('follows the last punch when the device clock is slow', () => {
    expect(getNextPunchTimeMs('in', lastOut, toMs('11:58'))).toBe(toMs('12:00') + 1);
  });

  it('is the device time when that is over an hour before the last punch', () => {
    expect(getNextPunchTimeMs('in', lastOut, toMs('00:00'))).toBe(toMs('00:00'));
  });

  it('lets an out precede an auto punch-out', () => {
    const autoOut = deriveState('18:01', autoOutState).lastPunch;

    expect(getNextPunchTimeMs('out', autoOut, toMs('17:58'))).toBe(toMs('17:58'));
  });
});

describe('applyStoredEvent', () => {
  it('adds the closed interval to the worked minutes', () => {
    const actual = applyStoredEvent(punchedInState, buildEvent('out', '15:00'));

    expect(actual).toMatchObject({ punchedIn: false, todayWorkedMinutes: 540 });
  });

  it('ignores an event that is older than the last one', () => {
    expect(applyStoredEvent(punchedInState, buildEvent('out', '05:00'))).toBe(punchedInState);
  });
});
