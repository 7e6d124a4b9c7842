import { onlineManager } from '@tanstack/react-query';

import type { Direction, PunchSite } from '../../../api/generated';
import { useAccount } from '../../../context/AccountContext';
import { useServices } from '../../../context/ServicesContext';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import type { PunchOutcome, Refusal } from '../../../offline/punchQueue';
import { createQueuedPunch } from '../utils/createQueuedPunch';
import type { GateProof } from '../utils/gateProof';
import { findNearestSite } from '../utils/geofence';
import type { PunchLocationState } from './usePunchLocation';

const OUTSIDE_GEOFENCE: Refusal = {
  errorCode: 'outsideGeofence',
  userMessage: 'Outside site area',
};

const NOT_SAVED: Refusal = {
  errorCode: 'notSaved',
  userMessage:
    'It could be neither sent nor saved on this phone. Free up some storage or find a connection.',
};

type SubmitPunch = (direction: Direction, proof: GateProof) => Promise<PunchOutcome>;

/** Returns a function that records a punch at the current time and place. It never rejects. */
export function useSubmitPunch(
  sites: readonly PunchSite[],
  location: PunchLocationState,
): SubmitPunch {
  const { random } = useServices();
  const { punchQueue } = useAccount();
  const { geofenceRequired } = useCurrentUser().organization;

  return async (direction, proof) => {
    const atMs = Date.now();
    const fix = await location.getRecentFix();
    const isOnline = onlineManager.isOnline();

    // The only verdict that the phone gives itself. Online, the server's sites are more current.
    const isOutside = fix !== null && findNearestSite(sites, fix)?.isInside === false;
    if (!isOnline && geofenceRequired && isOutside) {
      return { status: 'rejected', refusal: OUTSIDE_GEOFENCE };
    }

    const punch = createQueuedPunch({
      id: random.createUuid(),
      atMs,
      direction,
      proof,
      fix,
      sites,
    });
    try {
      return await punchQueue.submitPunch(punch, { isOnline });
    } catch {
      return { status: 'rejected', refusal: NOT_SAVED };
    }
  };
}
