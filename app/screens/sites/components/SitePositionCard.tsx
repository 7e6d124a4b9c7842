import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import {
  Banner,
  Button,
  Column,
  EmptyState,
  ErrorBanner,
  MapCard,
  Text,
} from '../../../components';
import { useServices } from '../../../context/ServicesContext';
import { useOpenSettingsAction } from '../../../hooks/useOpenSettingsAction';
import type { Coordinates, SiteArea } from '../../../services';

interface SitePositionCardProps {
  /** Null until the site has a position. */
  area: SiteArea | null;
  onMove: (coordinates: Coordinates) => void;
}

export function SitePositionCard({ area, onMove }: SitePositionCardProps): ReactElement {
  const { location } = useServices();
  const settingsAction = useOpenSettingsAction();
  const locating = useMutation({
    mutationFn: async () => {
      if ((await location.requestPermission()) !== 'precise') return 'denied';
      const fix = await location.getFix();
      if (!fix) return 'noFix';
      onMove(fix);
      return 'located';
    },
  });

  const controls = (
    <Column style={{ alignSelf: 'stretch' }}>
      {locating.data === 'denied' && (
        <Banner
          tone="warning"
          message="Allow precise location to place the site where you stand."
          action={settingsAction}
        />
      )}
      {locating.data === 'noFix' && (
        <Banner
          tone="warning"
          message="Couldn’t find your location. Check that location is on, or try near a window."
        />
      )}
      <ErrorBanner error={locating.error} />
      <Button
        compact
        variant="secondary"
        icon="locate-outline"
        label="Use my location"
        loading={locating.isPending}
        onPress={locating.mutate}
      />
    </Column>
  );

  if (!area) {
    return (
      <EmptyState
        icon="location-outline"
        tone="info"
        title="Where is this site?"
        message="Start from your location or its coordinates, then fine-tune it on the map."
      >
        {controls}
      </EmptyState>
    );
  }
  return (
    <MapCard
      sites={[area]}
      label={`Map of the site area, ${area.radiusM} m radius`}
      onPress={onMove}
    >
      <Text variant="caption" color="textSecondary">
        Tap the map to move the site area.
      </Text>
      {controls}
    </MapCard>
  );
}
