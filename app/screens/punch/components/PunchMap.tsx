import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner, Column, IconButton, PunchQueueBanner } from '../../../components';
import { useServices } from '../../../context/ServicesContext';
import type { OwnPunchStatus } from '../../../hooks/usePunchStatus';
import { radii, spacing } from '../../../theme';
import type { PunchLocationState } from '../hooks/usePunchLocation';
import { findNearestSite } from '../utils/geofence';
import { LocationStatus } from './LocationStatus';

interface PunchMapProps {
  status: OwnPunchStatus;
  location: PunchLocationState;
}

export function PunchMap({ status, location }: PunchMapProps): ReactElement {
  const { sites, lastPunch, query } = status;
  const { SiteMap } = useServices().views;
  const nearest = location.fix ? findNearestSite(sites, location.fix) : undefined;
  const site = nearest?.site ?? sites.find(({ id }) => id === lastPunch?.siteId) ?? sites[0];
  const shownSites = useMemo(() => (site ? [site] : []), [site]);

  return (
    <View style={styles.container}>
      <SiteMap
        label={site ? `Map of ${site.name}` : 'Map'}
        sites={shownSites}
        position={location.fix}
        bottomInset={radii.sheet}
        style={styles.map}
      />
      <Column gap="sm" style={styles.notices}>
        {!query.data && (
          <Banner
            tone="warning"
            message="Couldn’t load your sites. You can still punch."
            action={{ label: 'Retry', onPress: () => void query.refetch() }}
          />
        )}
        <LocationStatus location={location} nearest={nearest} />
        <PunchQueueBanner />
      </Column>
      {location.status !== 'denied' && (
        <View style={styles.locateButton}>
          <IconButton
            icon="locate-outline"
            label="Update my location"
            variant="floating"
            onPress={location.refreshLocation}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, minHeight: 140 },
  // The map continues under the rounded corners of the panel.
  map: { position: 'absolute', top: 0, left: 0, right: 0, bottom: -radii.sheet },
  notices: { margin: spacing.lg, marginTop: spacing.md, pointerEvents: 'box-none' },
  locateButton: { position: 'absolute', right: spacing.lg, bottom: spacing.md },
});
