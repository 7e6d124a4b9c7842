import { parseCoordinates } from './siteForm';

it.each([
  ['12.9716, 77.5946', { lat: 12.9716, lng: 77.5946 }],
  [' (-33.86,151.2) ', { lat: -33.86, lng: 151.2 }],
  ['33.86° S, 70.6° W', { lat: -33.86, lng: -70.6 }],
  ['0 0', { lat: 0, lng: 0 }],
])('parses the coordinates "%s"', (text, expected) => {
  expect(parseCoordinates(text)).toEqual(expected);
});

it.each(['', '12.9716', '91, 0', '0, 181', 'Main Street'])(
  'rejects the coordinates "%s"',
  (text) => {
    expect(parseCoordinates(text)).toBeNull();
  },
);
