import type { PunchSite } from '../../../api/generated';
import type { Position } from '../../../services';
import { getDistanceM } from '../../../utils/geo';

export interface SiteProximity {
  site: PunchSite;
  /** From the edge of the site's circle; negative inside it. */
  distanceOutsideM: number;
  /** The server's rule: the distance is at most the radius plus the accuracy. */
  isInside: boolean;
}

/** Returns the site whose edge is nearest to `position`, or undefined when there is no site. */
export function findNearestSite(
  sites: readonly PunchSite[],
  position: Position,
): SiteProximity | undefined {
  const proximities = sites.map((site) => {
    const distanceOutsideM = getDistanceM(site, position) - site.radiusM;
    return { site, distanceOutsideM, isInside: distanceOutsideM <= position.accuracyM };
  });
  return proximities.sort((left, right) => left.distanceOutsideM - right.distanceOutsideM)[0];
}
