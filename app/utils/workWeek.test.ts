import { formatWorkWeek } from './workWeek';

it.each([
  [[2, 3, 4, 5, 6], 'Tue – Sat'],
  [[5, 1, 3], 'Mon, Wed, Fri'],
  [[6, 7], 'Sat, Sun'],
  [[1, 2, 3, 4, 5, 6, 7], 'Every day'],
])('formats %j as %s', (workWeek, expected) => {
  expect(formatWorkWeek(workWeek)).toBe(expected);
});
