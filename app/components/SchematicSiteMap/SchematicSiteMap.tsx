import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg from 'react-native-svg';

import type { SiteMapProps } from '../../services';
import { createThemedStyles } from '../../theme';
import { getMapBounds } from '../../utils/mapBounds';
import { getScaleFrame } from './labelLayout';
import { MapGrid } from './MapGrid';
import { ScaleBar, SiteLabel } from './MapLabels';
import { ApproachLine, PositionPointer, SiteCircle } from './MapShapes';
import { createProjection, getScaleDistanceM, type Projection, type Size } from './projection';

const EMPTY_GRID_STEP = 80;

interface MapLayersProps extends Pick<SiteMapProps, 'sites' | 'position' | 'bottomInset'> {
  size: Size;
  projection: Projection;
}

function MapLayers(props: MapLayersProps): ReactElement {
  const { sites, position, bottomInset = 0, size, projection } = props;
  const scaleFrame = getScaleFrame(size, bottomInset);
  const scaleDistanceM = getScaleDistanceM(projection.pixelsPerMeter, scaleFrame.width);
  const scaleWidth = scaleDistanceM * projection.pixelsPerMeter;
  const [firstSite] = sites;
  return (
    <>
      <Svg {...size}>
        {/* The grid is fixed to the ground, so it shifts when the site is moved. */}
        <MapGrid size={size} origin={projection.toPixel({ lat: 0, lng: 0 })} step={scaleWidth} />
        {sites.map((site, index) => (
          <SiteCircle key={index} site={site} projection={projection} />
        ))}
        {firstSite && position && (
          <ApproachLine site={firstSite} position={position} projection={projection} />
        )}
      </Svg>
      {sites.map((site, index) => (
        <SiteLabel
          key={index}
          site={site}
          projection={projection}
          mapWidth={size.width}
          scaleFrame={scaleFrame}
        />
      ))}
      {position && (
        <Svg {...size} style={StyleSheet.absoluteFill}>
          <PositionPointer position={position} projection={projection} />
        </Svg>
      )}
      <ScaleBar distanceM={scaleDistanceM} width={scaleWidth} frame={scaleFrame} />
    </>
  );
}

/** A true-to-scale map without tiles, which needs neither an API key nor a connection. */
export function SchematicSiteMap({
  label,
  onPress,
  style,
  ...content
}: SiteMapProps): ReactElement {
  const styles = useStyles();
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const bounds = getMapBounds(content.sites, content.position);
  const projection =
    bounds && size.width > 0 && size.height > 0 ? createProjection(bounds, size) : null;

  function handleRelease({ nativeEvent }: GestureResponderEvent): void {
    if (projection) {
      onPress?.(projection.toCoordinates({ x: nativeEvent.locationX, y: nativeEvent.locationY }));
    }
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.map, style]}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
      onStartShouldSetResponder={() => onPress !== undefined}
      onResponderRelease={handleRelease}
    >
      <View style={styles.layers}>
        {projection ? (
          <MapLayers {...content} size={size} projection={projection} />
        ) : (
          <Svg {...size}>
            <MapGrid
              size={size}
              origin={{ x: size.width / 2, y: size.height / 2 }}
              step={EMPTY_GRID_STEP}
            />
          </Svg>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  map: { overflow: 'hidden', backgroundColor: colors.mapBackground },
  // A touch must target the map itself, since its location is relative to the target.
  layers: { position: 'absolute', inset: 0, pointerEvents: 'none' },
}));
