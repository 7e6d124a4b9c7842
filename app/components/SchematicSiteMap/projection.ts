import type { Coordinates } from '../../services';
import { addOffset, getOffset } from '../../utils/geo';
import type { MapBounds } from '../../utils/mapBounds';

export interface Size {
  width: number;
  height: number;
}

export interface Pixel {
  x: number;
  y: number;
}

/** Converts between the ground and a view, north up, with one scale on both axes. */
export interface Projection {
  pixelsPerMeter: number;
  toPixel(coordinates: Coordinates): Pixel;
  toCoordinates(pixel: Pixel): Coordinates;
}

export function createProjection(bounds: MapBounds, { width, height }: Size): Projection {
  const pixelsPerMeter = Math.min(width / bounds.widthM, height / bounds.heightM);
  return {
    pixelsPerMeter,
    toPixel(coordinates) {
      const { eastM, northM } = getOffset(bounds.center, coordinates);
      return { x: width / 2 + eastM * pixelsPerMeter, y: height / 2 - northM * pixelsPerMeter };
    },
    toCoordinates: ({ x, y }) =>
      addOffset(bounds.center, {
        eastM: (x - width / 2) / pixelsPerMeter,
        northM: (height / 2 - y) / pixelsPerMeter,
      }),
  };
}

/** Returns the longest distance of the series 1, 2, 5, 10, ... meters that fits `maxWidth`. */
export function getScaleDistanceM(pixelsPerMeter: number, maxWidth: number): number {
  const maxDistanceM = maxWidth / pixelsPerMeter;
  const magnitude = 10 ** Math.floor(Math.log10(maxDistanceM));
  const multiplier = [5, 2].find((candidate) => candidate * magnitude <= maxDistanceM) ?? 1;
  return multiplier * magnitude;
}
