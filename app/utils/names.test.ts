import { getInitials } from './names';

it.each([
  ['Asha Rao', 'AR'],
  [' maria  de la cruz ', 'MC'],
  ['Sukarno', 'S'],
  ['𠮷田 花子', '𠮷花'],
])('abbreviates "%s" as %s', (fullName, expected) => {
  expect(getInitials(fullName)).toBe(expected);
});
