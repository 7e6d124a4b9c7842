import { fireEvent, render, screen } from '@testing-library/react-native';

import { addOffset, getOffset } from '../../utils/geo';
import { getMapBounds } from '../../utils/mapBounds';
import { createProjection, getScaleDistanceM } from './projection';
import { SchematicSiteMap } from './SchematicSiteMap';

const site = { name: 'Riverside Plant', lat: 52.52, lng: 13.405, radiusM: 150 };
// With its margin the site spans 480 m, so one pixel is one meter.
const size = { width: 480, height: 480 };

function renderMap(props) {
  const onPress = jest.fn();
  render(<SchematicSiteMap label="Map" sites={[site]} onPress={onPress} {...props} />);
  const map = screen.getByRole('img', { name: 'Map' });
  fireEvent(map, 'layout', { nativeEvent: { layout: size } });
  return { map, onPress };
}

describe('SchematicSiteMap', () => {
  it('names the site', () => {
    renderMap();

    expect(screen.getByText('Riverside Plant')).toBeOnTheScreen();
  });

  it('shows the length of the scale bar', () => {
    renderMap();

    expect(screen.getByText('100 m')).toBeOnTheScreen();
  });

  it('reports the ground position of a press', () => {
    const { map, onPress } = renderMap();

    fireEvent(map, 'responderRelease', { nativeEvent: { locationX: 340, locationY: 190 } });

    const actual = getOffset(site, onPress.mock.calls[0][0]);
    expect(actual).toEqual({ eastM: expect.closeTo(100), northM: expect.closeTo(50) });
  });

  it('ignores a press while it has no site or position', () => {
    const { map, onPress } = renderMap({ sites: [] });

    fireEvent(map, 'responderRelease', { nativeEvent: { locationX: 340, locationY: 190 } });

    expect(onPress).not.toHaveBeenCalled();
  });
});

describe('projection', () => {
  it('keeps a position 2 km away inside the view', () => {
    const position = { ...addOffset(site, { eastM: 2000, northM: 0 }), accuracyM: 10 };

    const actual = createProjection(getMapBounds([site], position), size).toPixel(position);

    expect(actual.x).toBeLessThan(size.width);
  });

  it('uses one scale on both axes of a view that is not square', () => {
    const projection = createProjection(getMapBounds([site]), { width: 240, height: 600 });

    const actual = projection.toPixel(addOffset(site, { eastM: 100, northM: 100 }));

    expect(actual).toEqual({ x: expect.closeTo(120 + 50), y: expect.closeTo(300 - 50) });
  });

  it.each([
    [1, 100],
    [1.1, 50],
    [0.4, 200],
    [0.015, 5000],
  ])('at %d pixels per meter has a scale bar of %d m', (pixelsPerMeter, expected) => {
    expect(getScaleDistanceM(pixelsPerMeter, 100)).toBe(expected);
  });
});
