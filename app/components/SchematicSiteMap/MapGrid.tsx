import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { useTheme } from '../../theme';
import type { Pixel, Size } from './projection';

const SUBDIVISION_COUNT = 4;

interface MapGridProps {
  size: Size;
  /** A point at which two major lines cross. */
  origin: Pixel;
  /** The distance between major lines, in pixels. */
  step: number;
}

function getLineOffsets(origin: number, step: number, length: number): number[] {
  const lineCount = Math.ceil(length / step) + 1;
  return Array.from({ length: lineCount }, (_, index) => (origin % step) + index * step);
}

function buildGridPath({ size, origin, step }: MapGridProps): string {
  const columns = getLineOffsets(origin.x, step, size.width).map((x) => `M${x} 0V${size.height}`);
  const rows = getLineOffsets(origin.y, step, size.height).map((y) => `M0 ${y}H${size.width}`);
  return [...columns, ...rows].join('');
}

export function MapGrid({ size, origin, step }: MapGridProps): ReactElement {
  const { colors } = useTheme();
  return (
    <G stroke={colors.mapGrid}>
      <Path d={buildGridPath({ size, origin, step: step / SUBDIVISION_COUNT })} opacity={0.35} />
      <Path d={buildGridPath({ size, origin, step })} strokeWidth={2} />
    </G>
  );
}
