import { addOffset, formatDistance, getDistanceM, getOffset } from './geo';

const berlin = { lat: 52.52, lng: 13.405 };

describe('getDistanceM', () => {
  it('measures one degree of the equator', () => {
    expect(getDistanceM({ lat: 0, lng: 0 }, { lat: 0, lng: 1 })).toBeCloseTo(111_195, 0);
  });

  it('takes the short way across the antimeridian', () => {
    expect(getDistanceM({ lat: 0, lng: 179.999 }, { lat: 0, lng: -179.999 })).toBeCloseTo(222, 0);
  });
});

describe('getOffset', () => {
  it('agrees with the haversine distance within a meter over 2 km', () => {
    const point = { lat: 52.532, lng: 13.427 };

    const { eastM, northM } = getOffset(berlin, point);

    expect(Math.hypot(eastM, northM)).toBeCloseTo(getDistanceM(berlin, point), 0);
  });

  it('puts a point just across the antimeridian to the east', () => {
    const actual = getOffset({ lat: 0, lng: 179.999 }, { lat: 0, lng: -179.999 });

    expect(actual.eastM).toBeCloseTo(222, 0);
  });

  it('is inverted by addOffset', () => {
    const actual = getOffset(berlin, addOffset(berlin, { eastM: -120, northM: 45 }));

    expect(actual).toEqual({ eastM: expect.closeTo(-120), northM: expect.closeTo(45) });
  });
});

describe('formatDistance', () => {
  it.each([
    [94.6, '95 m'],
    [999.6, '1 km'],
    [1860, '1.9 km'],
    [240_400, '240 km'],
  ])('formats %d as %s', (distanceM, expected) => {
    expect(formatDistance(distanceM)).toBe(expected);
  });
});
