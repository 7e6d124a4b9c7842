import type { ReactElement } from 'react';
import { Circle, G, Line } from 'react-native-svg';

import type { Position, SiteArea } from '../../services';
import { useTheme } from '../../theme';
import type { Projection } from './projection';

const POINTER_RADIUS = 11;

interface SiteProps {
  site: SiteArea;
  projection: Projection;
}

interface PositionProps {
  position: Position;
  projection: Projection;
}

export function SiteCircle({ site, projection }: SiteProps): ReactElement {
  const { colors } = useTheme();
  const { x, y } = projection.toPixel(site);
  const radius = site.radiusM * projection.pixelsPerMeter;
  return (
    <Circle
      cx={x}
      cy={y}
      r={radius}
      fill={colors.mapArea}
      stroke={colors.mapOutline}
      strokeWidth={2}
    />
  );
}

/** The shortest line from a position outside the site to its edge. */
export function ApproachLine(props: SiteProps & PositionProps): ReactElement | null {
  const { site, position, projection } = props;
  const { colors } = useTheme();
  const start = projection.toPixel(position);
  const center = projection.toPixel(site);
  const distance = Math.hypot(center.x - start.x, center.y - start.y);
  const outsideFraction = 1 - (site.radiusM * projection.pixelsPerMeter) / distance;
  if (outsideFraction <= 0) {
    return null;
  }
  return (
    <Line
      x1={start.x}
      y1={start.y}
      x2={start.x + (center.x - start.x) * outsideFraction}
      y2={start.y + (center.y - start.y) * outsideFraction}
      stroke={colors.mapOutline}
      strokeWidth={3}
      strokeDasharray="0.1 7"
      strokeLinecap="round"
    />
  );
}

export function PositionPointer({ position, projection }: PositionProps): ReactElement {
  const { colors } = useTheme();
  const { x, y } = projection.toPixel(position);
  const accuracyRadius = position.accuracyM * projection.pixelsPerMeter;
  return (
    <G>
      <Circle cx={x} cy={y} r={accuracyRadius} fill={colors.mapArea} />
      <Circle cx={x} cy={y + 1} r={POINTER_RADIUS + 2} fill={colors.primaryDeep} opacity={0.16} />
      <Circle cx={x} cy={y} r={POINTER_RADIUS} fill={colors.onPrimary} />
      <Circle cx={x} cy={y} r={POINTER_RADIUS - 3.5} fill={colors.primary} />
    </G>
  );
}
