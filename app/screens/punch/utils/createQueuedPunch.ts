import type { Direction, PunchSite } from '../../../api/generated';
import type { QueuedPunch } from '../../../offline/punchQueue';
import { getNextPunchTimeMs, type LastPunch } from '../../../offline/punchState';
import type { LocationFix } from '../../../services';
import { findGate, type GateProof } from './gateProof';
import { findNearestSite } from './geofence';

interface PunchDetails {
  id: string;
  atMs: number;
  direction: Direction;
  proof: GateProof;
  fix: LocationFix | null;
  sites: readonly PunchSite[];
  lastPunch: LastPunch | undefined;
}

export function createQueuedPunch({
  id,
  atMs,
  direction,
  proof,
  fix,
  sites,
  lastPunch,
}: PunchDetails): QueuedPunch {
  const match = findGate(sites, proof);
  const nearest = fix ? findNearestSite(sites, fix) : undefined;
  const site = match?.site ?? (nearest?.isInside ? nearest.site : undefined);

  const location = fix && {
    lat: fix.lat,
    lng: fix.lng,
    accuracyM: fix.accuracyM,
    mocked: fix.isMocked,
    // A fix from long after the punch, when the app was suspended, is as unusable as an old one.
    ageSeconds: Math.round(Math.abs(atMs - fix.timestampMs) / 1000),
  };

  const at = new Date(getNextPunchTimeMs(direction, lastPunch, atMs)).toISOString();
  return {
    input: { id, at, direction, location, ...proof },
    gateName: match?.gate.name,
    siteId: site?.id,
    siteName: site?.name,
  };
}
