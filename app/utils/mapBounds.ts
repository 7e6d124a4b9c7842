import { addOffset, getOffset } from './geo';

interface MapCircle {
  lat: number;
  lng: number;
  radiusM: number;
}

export interface MapBounds {
  center: { lat: number; lng: number };
  widthM: number;
  heightM: number;
}

/** Limits the zoom for a single position with a small accuracy radius. */
const MIN_RADIUS_M = 25;
/** Leaves a margin for the controls that screens lay over the map. */
const MARGIN_FACTOR = 1.6;

/** Returns the area that shows every circle with a margin, or null when there is none. */
export function getMapBounds(
  sites: readonly MapCircle[],
  position?: { lat: number; lng: number; accuracyM: number } | null,
): MapBounds | null {
  const circles = position ? [...sites, { ...position, radiusM: position.accuracyM }] : sites;
  const [origin] = circles;
  if (origin === undefined) {
    return null;
  }
  const projected = circles.map((circle) => ({
    ...getOffset(origin, circle),
    radiusM: Math.max(circle.radiusM, MIN_RADIUS_M),
  }));
  const west = Math.min(...projected.map(({ eastM, radiusM }) => eastM - radiusM));
  const east = Math.max(...projected.map(({ eastM, radiusM }) => eastM + radiusM));
  const south = Math.min(...projected.map(({ northM, radiusM }) => northM - radiusM));
  const north = Math.max(...projected.map(({ northM, radiusM }) => northM + radiusM));

  return {
    center: addOffset(origin, { eastM: (west + east) / 2, northM: (south + north) / 2 }),
    widthM: (east - west) * MARGIN_FACTOR,
    heightM: (north - south) * MARGIN_FACTOR,
  };
}
