import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { SiteArea } from '../../services';
import { createThemedStyles, FIXED_BOX_FONT_SCALE, radii, shadows, spacing } from '../../theme';
import { formatDistance } from '../../utils/geo';
import { Icon } from '../Icon';
import { Text } from '../Text';
import type { Projection } from './projection';

const SITE_LABEL_MAX_WIDTH = 200;
const SITE_LABEL_HEIGHT = 26;
/** Below this radius in pixels, a label on the outline would hide the circle. */
const MIN_RADIUS_UNDER_LABEL = 48;

interface SiteLabelProps {
  site: SiteArea;
  projection: Projection;
  mapWidth: number;
}

/** The site's name, at the southern edge of its circle. */
export function SiteLabel({ site, projection, mapWidth }: SiteLabelProps): ReactElement | null {
  const styles = useStyles();
  if (site.name === '') {
    return null;
  }
  const { x, y } = projection.toPixel(site);
  const radius = site.radiusM * projection.pixelsPerMeter;
  const gap = radius < MIN_RADIUS_UNDER_LABEL ? spacing.sm : -SITE_LABEL_HEIGHT / 2;
  const width = Math.min(SITE_LABEL_MAX_WIDTH, 2 * x, 2 * (mapWidth - x));
  return (
    <View style={[styles.siteAnchor, { left: x - width / 2, top: y + radius + gap, width }]}>
      <View style={styles.siteLabel}>
        <Icon name="business" size={12} color="onPrimary" />
        <Text
          variant="label"
          color="onPrimary"
          numberOfLines={1}
          maxFontSizeMultiplier={FIXED_BOX_FONT_SCALE}
          style={styles.siteName}
        >
          {site.name}
        </Text>
      </View>
    </View>
  );
}

interface ScaleBarProps {
  distanceM: number;
  width: number;
  bottomInset: number;
}

export function ScaleBar({ distanceM, width, bottomInset }: ScaleBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.scale, { bottom: bottomInset + spacing.md }]}>
      <Text variant="label" color="textSecondary" maxFontSizeMultiplier={FIXED_BOX_FONT_SCALE}>
        {formatDistance(distanceM)}
      </Text>
      <View style={[styles.scaleBar, { width }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  siteAnchor: { position: 'absolute', alignItems: 'center' },
  siteLabel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    height: SITE_LABEL_HEIGHT,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
    boxShadow: shadows.raised,
  },
  siteName: { flexShrink: 1 },
  scale: { position: 'absolute', left: spacing.lg },
  scaleBar: { height: 6, borderWidth: 2, borderTopWidth: 0, borderColor: colors.textSecondary },
}));
