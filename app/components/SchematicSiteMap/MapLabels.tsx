import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { SiteArea } from '../../services';
import { createThemedStyles, FIXED_BOX_FONT_SCALE, radii, shadows, spacing } from '../../theme';
import { formatDistance } from '../../utils/geo';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { getSiteLabelFrame, SITE_LABEL_HEIGHT, type Frame } from './labelLayout';
import type { Projection } from './projection';

interface SiteLabelProps {
  site: SiteArea;
  projection: Projection;
  mapWidth: number;
  scaleFrame: Frame;
}

/** The site's name, at the southern edge of its circle. */
export function SiteLabel({
  site,
  projection,
  mapWidth,
  scaleFrame,
}: SiteLabelProps): ReactElement | null {
  const styles = useStyles();
  if (site.name === '') {
    return null;
  }
  const circle = { ...projection.toPixel(site), radius: site.radiusM * projection.pixelsPerMeter };
  return (
    <View style={[styles.siteAnchor, getSiteLabelFrame(circle, mapWidth, scaleFrame)]}>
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
  frame: Frame;
}

export function ScaleBar({ distanceM, width, frame }: ScaleBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.scale, frame]}>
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
  scale: { position: 'absolute', justifyContent: 'flex-end' },
  scaleBar: { height: 6, borderWidth: 2, borderTopWidth: 0, borderColor: colors.textSecondary },
}));
