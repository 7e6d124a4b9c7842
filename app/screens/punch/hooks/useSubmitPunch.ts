import { onlineManager } from '@tanstack/react-query';

import type { Direction, PunchSite } from '../../../api/generated';
import { useAccount } from '../../../context/AccountContext';
import { useServices } from '../../../context/ServicesContext';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { usePunchStatus } from '../../../hooks/usePunchStatus';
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

/** Returns a function that records a punch at the current time and position. It never rejects. */
export function useSubmitPunch(
  sites: readonly PunchSite[],
  location: PunchLocationState,
): SubmitPunch {
  const { random } = useServices();
  const { punchQueue } = useAccount();
  const { geofenceRequired } = useCurrentUser().organization;
  const { lastPunch } = usePunchStatus();

  return async (direction, proof) => {
    const id = random.createUuid();
    const details = { id, atMs: Date.now(), direction, proof, sites, lastPunch };
    // A fix can take 10 s, in which the app may be killed.
    const [fix] = await Promise.all([
      location.getRecentFix(),
      punchQueue.writeDraft(createQueuedPunch({ ...details, fix: null })),
    ]);
    const isOnline = onlineManager.isOnline();

    // The only verdict that the phone gives itself. Online, the server's sites are more current.
    const isOutside = fix !== null && findNearestSite(sites, fix)?.isInside === false;
    if (!isOnline && geofenceRequired && isOutside) {
      await punchQueue.removeDraft(id);
      return { status: 'rejected', refusal: OUTSIDE_GEOFENCE };
    }

    try {
      return await punchQueue.submitPunch(createQueuedPunch({ ...details, fix }), { isOnline });
    } catch {
      return { status: 'rejected', refusal: NOT_SAVED };
    }
  };
}
