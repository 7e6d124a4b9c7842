import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Banner, Icon, Row, Text, type IconName } from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useOpenSettingsAction } from '../../../hooks/useOpenSettingsAction';
import {
  createThemedStyles,
  radii,
  shadows,
  spacing,
  useTheme,
  type ColorName,
} from '../../../theme';
import { formatDistance } from '../../../utils/geo';
import type { PunchLocationState } from '../hooks/usePunchLocation';
import type { SiteProximity } from '../utils/geofence';

/** With a worse accuracy, the server records a punch outside the circle as location-unverified. */
const MAX_VERIFIED_ACCURACY_M = 100;

interface LocationStatusProps {
  location: PunchLocationState;
  nearest: SiteProximity | undefined;
}

/** Says, before the punch, whether the phone is inside a site, or why that is unknown. */
export function LocationStatus({ location, nearest }: LocationStatusProps): ReactElement | null {
  const { geofenceRequired } = useCurrentUser().organization;
  const settingsAction = useOpenSettingsAction();
  const fallbackHint = `You can still punch by gate tag or QR code.${geofenceRequired ? ' It will go to review.' : ''}`;

  if (location.status === 'locating') return <LocationChip text="Finding your location…" />;
  if (location.status === 'denied') {
    return (
      <Banner
        tone="warning"
        icon="location-outline"
        title="Location isn’t allowed"
        message={fallbackHint}
        action={settingsAction}
      />
    );
  }
  if (!location.fix) {
    return (
      <Banner
        tone="warning"
        icon="location-outline"
        title="Can’t find your location"
        message={`Check that location is switched on. ${fallbackHint}`}
      />
    );
  }
  if (location.isApproximate) {
    return (
      <Banner
        tone="warning"
        icon="location-outline"
        title="Your location is approximate"
        message="Allow precise location, so that your punch can be verified."
        action={settingsAction}
      />
    );
  }
  if (!nearest) return null;

  const { site, distanceOutsideM, isInside } = nearest;
  const accuracy = `±${formatDistance(location.fix.accuracyM)}`;
  if (!isInside) {
    const text = `${formatDistance(distanceOutsideM)} outside ${site.name}`;
    return (
      <LocationChip
        icon="alert-circle"
        color={geofenceRequired ? 'danger' : 'warning'}
        text={text}
      />
    );
  }
  if (distanceOutsideM > 0 && location.fix.accuracyM > MAX_VERIFIED_ACCURACY_M) {
    return (
      <LocationChip icon="help-circle" color="warning" text={`Near ${site.name} · ${accuracy}`} />
    );
  }
  return (
    <LocationChip
      icon="checkmark-circle"
      color="success"
      text={`Inside ${site.name} · ${accuracy}`}
    />
  );
}

interface LocationChipProps {
  text: string;
  /** A spinner is shown when this is omitted. */
  icon?: IconName;
  color?: ColorName;
}

function LocationChip({ text, icon, color }: LocationChipProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Row gap="sm" aria-live="polite" style={styles.chip}>
      {icon ? (
        <Icon name={icon} color={color} size={16} />
      ) : (
        <ActivityIndicator aria-hidden color={colors.info} />
      )}
      <Text variant="captionStrong" style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  text: { flexShrink: 1 },
}));
