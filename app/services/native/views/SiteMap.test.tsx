import { render } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import MapView, { Circle, Marker } from 'react-native-maps';

import { SiteMap } from './SiteMap';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: {} } }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: jest.fn(({ children }) => children),
  Circle: jest.fn(() => null),
  Marker: jest.fn(() => null),
}));

const site = { name: 'Riverside Plant', lat: 52.52, lng: 13.405, radiusM: 150 };
const getProps = (component) => jest.mocked(component).mock.lastCall?.[0];

function renderMap({ hasGoogleMapsKey = true, ...props } = {}) {
  Constants.expoConfig.extra = { hasGoogleMapsKey };
  render(<SiteMap label="Map" sites={[site]} {...props} />);
}

beforeEach(() => jest.clearAllMocks());

it('without a Google key mounts the tiled map on iOS only', () => {
  renderMap({ hasGoogleMapsKey: false });

  expect(MapView).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});

it('draws the geofence', () => {
  renderMap();

  const expected = { center: { latitude: 52.52, longitude: 13.405 }, radius: 150 };
  expect(getProps(Circle)).toMatchObject(expected);
});

it('marks the position without tracking it', () => {
  renderMap({ position: { lat: 52.521, lng: 13.406, accuracyM: 8 } });

  expect(getProps(Marker).coordinate).toEqual({ latitude: 52.521, longitude: 13.406 });
  expect(getProps(MapView).showsUserLocation).toBeUndefined();
});

it('limits the region to the globe for a position on another continent', () => {
  renderMap({ position: { lat: -41.3, lng: 174.8, accuracyM: 8 } });

  expect(getProps(MapView).initialRegion.longitudeDelta).toBeLessThanOrEqual(180);
});

it('reports the pressed point', () => {
  const onPress = jest.fn();
  renderMap({ onPress });

  getProps(MapView).onPress({ nativeEvent: { coordinate: { latitude: 1, longitude: 2 } } });

  expect(onPress).toHaveBeenCalledWith({ lat: 1, lng: 2 });
});
