import { z } from 'zod';

import type { Coordinates } from '../../services';
import { createNumberSchema, createTextSchema } from '../../utils/formSchemas';

export const DEFAULT_RADIUS_M = 150;

// "12.9716, 77.5946" from Google Maps, or "33.8688° S, 151.2093° E" from Apple Maps.
const COORDINATES_PATTERN =
  /^\(?([+-]?\d+(?:\.\d+)?)°? ?([NS])?[,; ]+([+-]?\d+(?:\.\d+)?)°? ?([EW])?\)?$/;

export function parseCoordinates(text: string): Coordinates | null {
  const match = COORDINATES_PATTERN.exec(text.trim().toUpperCase());
  if (!match) return null;
  const [, latText, latHemisphere, lngText, lngHemisphere] = match;
  const lat = Number(latText) * (latHemisphere === 'S' ? -1 : 1);
  const lng = Number(lngText) * (lngHemisphere === 'W' ? -1 : 1);
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

/** Five decimals are accurate to about a meter. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

export const radiusSchema = createNumberSchema({ min: 10, max: 5000 });

export const siteFormSchema = z.object({
  name: createTextSchema(120, 'Enter a name'),
  coordinates: z
    .string()
    .transform(parseCoordinates)
    .pipe(
      z.object(
        { lat: z.number(), lng: z.number() },
        'Use your location, or enter coordinates like 12.9716, 77.5946',
      ),
    ),
  radiusM: radiusSchema,
});
