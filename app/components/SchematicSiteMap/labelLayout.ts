import { spacing } from '../../theme';
import type { Pixel, Size } from './projection';

export const SITE_LABEL_HEIGHT = 26;
const SITE_LABEL_MIN_WIDTH = 140;
const SITE_LABEL_MAX_WIDTH = 200;
/** Below this radius in pixels, a label on the outline would hide the circle. */
const MIN_RADIUS_UNDER_LABEL = 48;
const SCALE_HEIGHT = 26;
const SCALE_MAX_WIDTH = 100;

/** A rectangle in pixels from the map's top left corner. */
export interface Frame extends Size {
  left: number;
  top: number;
}

/** Returns the corner that the scale bar may fill, within the left quarter of the map. */
export function getScaleFrame(mapSize: Size, bottomInset: number): Frame {
  return {
    left: spacing.lg,
    top: mapSize.height - bottomInset - spacing.md - SCALE_HEIGHT,
    width: Math.min(SCALE_MAX_WIDTH, mapSize.width / 4 - spacing.lg),
    height: SCALE_HEIGHT,
  };
}

/** Returns the frame for a label at the southern edge of `circle`, clear of `scaleFrame`. */
export function getSiteLabelFrame(
  circle: Pixel & { radius: number },
  mapWidth: number,
  scaleFrame: Frame,
): Frame {
  const gap = circle.radius < MIN_RADIUS_UNDER_LABEL ? spacing.sm : -SITE_LABEL_HEIGHT / 2;
  const top = circle.y + circle.radius + gap;
  const isBesideScale = top + SITE_LABEL_HEIGHT + spacing.xs > scaleFrame.top;
  const minLeft = isBesideScale ? scaleFrame.left + scaleFrame.width + spacing.sm : 0;
  const centerX = Math.max(circle.x, minLeft + SITE_LABEL_MIN_WIDTH / 2);
  const width = Math.min(SITE_LABEL_MAX_WIDTH, 2 * (centerX - minLeft), 2 * (mapWidth - centerX));
  return { left: centerX - width / 2, top, width, height: SITE_LABEL_HEIGHT };
}
