import { formatPeriod, getPresetPeriod, periodSchema } from './period';

it.each([
  ['thisMonth', '2028-02-10', '2028-02-01', '2028-02-29'],
  ['lastMonth', '2027-03-31', '2027-02-01', '2027-02-28'],
  ['lastMonth', '2027-01-01', '2026-12-01', '2026-12-31'],
  ['lastWeek', '2027-03-08', '2027-03-01', '2027-03-07'],
  ['lastWeek', '2027-03-14', '2027-03-01', '2027-03-07'],
] as const)('%s on %s is %s to %s', (preset, today, from, to) => {
  expect(getPresetPeriod(preset, today)).toEqual({ from, to });
});

it.each([
  ['2028-01-01', true],
  ['2028-12-31', true],
  ['2029-01-01', false],
  ['2027-12-31', false],
])('the validity of 2028-01-01 to %s is %s', (to, expected) => {
  expect(periodSchema.safeParse({ from: '2028-01-01', to }).success).toBe(expected);
});

it.each([
  ['2027-01-01', '1 – 31\u00a0Jan 2027'],
  ['2026-12-26', '26\u00a0Dec\u00a02026 – 31\u00a0Jan\u00a02027'],
])('formats %s to 2027-01-31 as "%s"', (from, expected) => {
  expect(formatPeriod({ from, to: '2027-01-31' })).toBe(expected);
});
