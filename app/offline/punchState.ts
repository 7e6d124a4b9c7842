import { differenceInMinutes, hoursToMilliseconds } from 'date-fns';

import type { AccessEvent, AccessMethod, Direction, PunchState } from '../api/generated';
import type { QueuedPunch } from './punchQueue';

/** For this long after an auto punch-out, the next punch has no default direction. */
const DIRECTION_REQUIRED_MS = hoursToMilliseconds(4);

// A clock that is further behind has been reset, and its punch is better rejected than moved.
const MAX_TIME_ADJUSTMENT_MS = hoursToMilliseconds(1);

export interface LastPunch {
  direction: Direction;
  at: string;
  method: AccessMethod;
  gateName?: string;
  siteId?: string;
  siteName?: string;
  origin: 'server' | 'queue' | 'auto';
}

/** The server's punch state, advanced by the waiting punches and by the time since. */
export interface LocalPunchState {
  isPunchedIn: boolean;
  isDirectionRequired: boolean;
  /** While `isPunchedIn`, the punch that opened the interval. */
  lastPunch?: LastPunch;
  /** Set while `isPunchedIn`. */
  autoPunchOutAtMs?: number;
  /** When the state will change without another punch. */
  expiresAtMs?: number;
}

interface PunchStateInputs {
  serverState: PunchState | undefined;
  waitingPunches: QueuedPunch[];
  autoPunchOutHours: number;
  nowMs: number;
}

export function deriveLocalPunchState(inputs: PunchStateInputs): LocalPunchState {
  const { serverState, nowMs } = inputs;
  const limitMs = hoursToMilliseconds(inputs.autoPunchOutHours);
  const lastPunch = findLastPunch(inputs, limitMs);
  if (!lastPunch || (lastPunch.direction === 'out' && lastPunch.origin !== 'auto')) {
    return { isPunchedIn: false, isDirectionRequired: false, lastPunch };
  }

  let closesAtMs = Date.parse(lastPunch.at) + (lastPunch.origin === 'auto' ? 0 : limitMs);
  if (lastPunch.origin !== 'queue' && serverState?.autoPunchOutAt) {
    closesAtMs = Date.parse(serverState.autoPunchOutAt);
  }

  const wasOpen = lastPunch.origin === 'queue' || serverState?.punchedIn === true;
  if (wasOpen && nowMs < closesAtMs) {
    return {
      isPunchedIn: true,
      isDirectionRequired: false,
      lastPunch,
      autoPunchOutAtMs: closesAtMs,
      expiresAtMs: closesAtMs,
    };
  }

  // An `in` that the server no longer counts, such as one voided by a review.
  const wasAutoClosed = wasOpen || serverState?.directionRequired === true;
  if (!wasAutoClosed && lastPunch.origin !== 'auto') {
    return { isPunchedIn: false, isDirectionRequired: false };
  }

  const isDirectionRequired = wasAutoClosed && nowMs < closesAtMs + DIRECTION_REQUIRED_MS;
  return {
    isPunchedIn: false,
    isDirectionRequired,
    lastPunch: {
      ...lastPunch,
      direction: 'out',
      at: new Date(closesAtMs).toISOString(),
      origin: 'auto',
    },
    expiresAtMs: isDirectionRequired ? closesAtMs + DIRECTION_REQUIRED_MS : undefined,
  };
}

function findLastPunch(
  { serverState, waitingPunches }: PunchStateInputs,
  limitMs: number,
): LastPunch | undefined {
  const event = serverState?.lastEvent;
  let lastPunch: LastPunch | undefined = event && {
    ...event,
    origin: event.source === 'auto' ? 'auto' : 'server',
  };
  let isOpen = serverState?.punchedIn ?? false;

  for (const { input, gateName, siteId, siteName } of waitingPunches) {
    const { direction, at, method } = input;
    if (lastPunch && !canSupersedeAutoOut(direction, lastPunch)) {
      const elapsedMs = Date.parse(at) - Date.parse(lastPunch.at);
      // The server reads punches in time order, so a later one, such as a guard's scan, decides.
      if (elapsedMs < 0) continue;
      // As on the server, an `in` during an open interval does not restart it.
      if (direction === 'in' && isOpen && elapsedMs < limitMs) continue;
    }

    lastPunch = { direction, at, method, gateName, siteId, siteName, origin: 'queue' };
    isOpen = direction === 'in';
  }
  return lastPunch;
}

function canSupersedeAutoOut(direction: Direction, lastPunch: LastPunch): boolean {
  return direction === 'out' && lastPunch.origin === 'auto';
}

/**
 * Returns the time of a new punch: the device's, or the instant after `lastPunch` when a slow clock
 * would sort the punch before it. The server would discard such an `in` as a duplicate.
 */
export function getNextPunchTimeMs(
  direction: Direction,
  lastPunch: LastPunch | undefined,
  deviceNowMs: number,
): number {
  if (!lastPunch || canSupersedeAutoOut(direction, lastPunch)) return deviceNowMs;

  const earliestMs = Date.parse(lastPunch.at) + 1;
  const isAdjustable = earliestMs - deviceNowMs <= MAX_TIME_ADJUSTMENT_MS;
  return isAdjustable ? Math.max(deviceNowMs, earliestMs) : deviceNowMs;
}

/** A waiting punch carries the device's time, and every other one the server's. */
export function getPunchAgeMs(
  punch: LastPunch,
  deviceNowMs: number,
  serverClockOffsetMs: number,
): number {
  const offsetMs = punch.origin === 'queue' ? 0 : serverClockOffsetMs;
  return Math.max(0, deviceNowMs + offsetMs - Date.parse(punch.at));
}

/** Advances `state` by a stored event, so it stays right when the refetch after a punch fails. */
export function applyStoredEvent(state: PunchState, event: AccessEvent): PunchState {
  const { lastEvent } = state;
  const isOutdated =
    lastEvent !== undefined &&
    lastEvent.source !== 'auto' &&
    Date.parse(event.at) <= Date.parse(lastEvent.at);
  if (isOutdated) return state;

  const closedMinutes =
    lastEvent && state.punchedIn && event.direction === 'out'
      ? differenceInMinutes(event.at, lastEvent.at)
      : 0;
  const earlierMinutes = lastEvent?.workDate === event.workDate ? state.todayWorkedMinutes : 0;
  return {
    punchedIn: event.direction === 'in',
    directionRequired: false,
    lastEvent: event,
    todayWorkedMinutes: earlierMinutes + closedMinutes,
  };
}
