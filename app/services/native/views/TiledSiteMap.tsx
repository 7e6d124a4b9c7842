import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Circle, Marker, type LatLng, type Region } from 'react-native-maps';

import { useTheme } from '../../../theme';
import { getOffset } from '../../../utils/geo';
import { getMapBounds, type MapBounds } from '../../../utils/mapBounds';
import type { Coordinates } from '../../location';
import type { SiteMapProps } from '../../views';

const WORLD_REGION: Region = { latitude: 0, longitude: 0, latitudeDelta: 120, longitudeDelta: 180 };

function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

function toRegion({ center, widthM, heightM }: MapBounds): Region {
  const oneDegree = getOffset(center, { lat: center.lat + 1, lng: center.lng + 1 });
  // MapKit throws for a span that is larger than the globe.
  return {
    ...toLatLng(center),
    latitudeDelta: Math.min(heightM / oneDegree.northM, WORLD_REGION.latitudeDelta),
    longitudeDelta: Math.min(widthM / oneDegree.eastM, WORLD_REGION.longitudeDelta),
  };
}

/** Apple Maps or Google Maps. The pointer is a marker, since `showsUserLocation` keeps GPS on. */
export function TiledSiteMap(props: SiteMapProps): ReactElement {
  const { sites, position, label, onPress, bottomInset = 0, style } = props;
  const { colors, scheme } = useTheme();
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const bounds = getMapBounds(sites, position);
  const region = bounds ? toRegion(bounds) : WORLD_REGION;
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;

  // Depends on the values, so that a render with the same content does not undo the user's pan.
  useEffect(() => {
    if (isReady) {
      mapRef.current?.animateToRegion({ latitude, longitude, latitudeDelta, longitudeDelta });
    }
  }, [isReady, latitude, longitude, latitudeDelta, longitudeDelta]);

  return (
    <View accessible role="img" aria-label={label} style={[styles.frame, style]}>
      <MapView
        // Google Maps reads the color scheme only when it is created.
        key={scheme}
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        initialRegion={region}
        mapPadding={{ top: 0, right: 0, bottom: bottomInset, left: 0 }}
        userInterfaceStyle={scheme}
        pitchEnabled={false}
        rotateEnabled={false}
        toolbarEnabled={false}
        onMapReady={() => setIsReady(true)}
        onPress={({ nativeEvent: { coordinate } }) =>
          onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude })
        }
      >
        {sites.map((site, index) => (
          <Circle
            key={index}
            center={toLatLng(site)}
            radius={site.radiusM}
            fillColor={colors.mapArea}
            strokeColor={colors.mapOutline}
            strokeWidth={2}
          />
        ))}
        {position && (
          <>
            <Circle
              center={toLatLng(position)}
              radius={position.accuracyM}
              fillColor={colors.mapArea}
              strokeColor={colors.transparent}
            />
            <Marker coordinate={toLatLng(position)} pinColor={colors.primary} />
          </>
        )}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
