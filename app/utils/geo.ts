interface Point {
  lat: number;
  lng: number;
}

/** A displacement on the ground, in meters. */
export interface Offset {
  eastM: number;
  northM: number;
}

const EARTH_RADIUS_M = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;
const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Returns the haversine distance, as the server computes it for the geofence. */
export function getDistanceM(from: Point, to: Point): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Maps an angle between -540 and 540 degrees to the range -180 to 180. */
function wrapLongitude(degrees: number): number {
  return ((degrees + 540) % 360) - 180;
}

/** Projects `point` onto the plane around `origin`, which is true to scale near `origin`. */
export function getOffset(origin: Point, point: Point): Offset {
  const metersPerDegreeLng = METERS_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  return {
    eastM: wrapLongitude(point.lng - origin.lng) * metersPerDegreeLng,
    northM: (point.lat - origin.lat) * METERS_PER_DEGREE,
  };
}

/** The inverse of getOffset. */
export function addOffset(origin: Point, { eastM, northM }: Offset): Point {
  const metersPerDegreeLng = METERS_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  return {
    lat: origin.lat + northM / METERS_PER_DEGREE,
    lng: wrapLongitude(origin.lng + eastM / metersPerDegreeLng),
  };
}

/** Formats as "95 m", "1.9 km" or "240 km". */
export function formatDistance(distanceM: number): string {
  if (Math.round(distanceM) < 1000) {
    return `${Math.round(distanceM)} m`;
  }
  const distanceKm = distanceM / 1000;
  return `${Number(distanceKm.toFixed(distanceKm < 10 ? 1 : 0))} km`;
}
