import { getMonthEnd, listWeeks } from './month';

it('starts the first week on Monday', () => {
  expect(listWeeks('2027-01-01')[0]).toEqual([
    null,
    null,
    null,
    null,
    '2027-01-01',
    '2027-01-02',
    '2027-01-03',
  ]);
});

it.each([
  ['2027-02-01', 4],
  ['2027-01-01', 5],
  ['2027-08-01', 6],
])('gives the month of %s %d weeks', (monthStart, expected) => {
  expect(listWeeks(monthStart)).toHaveLength(expected);
});

it('ends February of a leap year on the 29th', () => {
  expect(getMonthEnd('2028-02-01')).toBe('2028-02-29');
});
