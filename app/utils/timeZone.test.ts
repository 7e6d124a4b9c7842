import { formatTimeZone } from './timeZone';

it.each([
  ['America/New_York', 'New York, United States'],
  ['UTC', 'UTC'],
])('formats the zone %s as "%s"', (name, expected) => {
  expect(formatTimeZone(name)).toBe(expected);
});
