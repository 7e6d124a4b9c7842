import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';

import type { Direction, PunchOverview, PunchSite } from '../api/generated';
import { getPunchStatusOptions } from '../api/generated/@tanstack/react-query.gen';
import { persistedQueryOptions } from '../api/queries';
import { deriveLocalPunchState, type LocalPunchState } from '../offline/punchState';
import { useCurrentUser } from './useCurrentUser';
import { useIsForeground } from './useIsForeground';
import { usePunchQueue } from './usePunchQueue';

const NO_SITES: PunchSite[] = [];

export interface OwnPunchStatus extends LocalPunchState {
  /** False when the status has never loaded and no punch is waiting. */
  isKnown: boolean;
  /** Undefined when the user has to choose, as after an auto punch-out. */
  nextDirection: Direction | undefined;
  sites: PunchSite[];
  query: UseQueryResult<PunchOverview, unknown>;
}

/** Returns the user's own punch state as the phone knows it, including waiting punches. */
export function usePunchStatus(): OwnPunchStatus {
  const { organization, serverClockOffsetMs } = useCurrentUser();
  const { autoPunchOutHours } = organization;
  const { waitingPunches } = usePunchQueue();
  const isForeground = useIsForeground();
  const query = useQuery({ ...getPunchStatusOptions(), ...persistedQueryOptions });
  const serverState = query.data?.state;
  const [nowMs, setNowMs] = useState(() => Date.now() + serverClockOffsetMs);

  const state = useMemo(
    () => deriveLocalPunchState({ serverState, waitingPunches, autoPunchOutHours, nowMs }),
    [serverState, waitingPunches, autoPunchOutHours, nowMs],
  );

  // Timers pause while the phone sleeps, so this one is set again on each return to the foreground.
  const { expiresAtMs } = state;
  useEffect(() => {
    if (expiresAtMs === undefined || !isForeground) return;
    const delayMs = expiresAtMs - (Date.now() + serverClockOffsetMs);
    const timer = setTimeout(() => setNowMs(expiresAtMs), Math.max(0, delayMs));
    return () => clearTimeout(timer);
  }, [expiresAtMs, isForeground, serverClockOffsetMs]);

  const isKnown = serverState !== undefined || state.lastPunch !== undefined;
  const flippedDirection = state.isPunchedIn ? 'out' : 'in';
  const nextDirection = isKnown && !state.isDirectionRequired ? flippedDirection : undefined;

  return { ...state, isKnown, nextDirection, sites: query.data?.sites ?? NO_SITES, query };
}
