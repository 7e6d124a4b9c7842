import {
  createFormatter,
  formatAge,
  formatCount,
  formatDateRange,
  formatDuration,
  joinDetails,
} from './format';

const kolkata = createFormatter({ timeZone: 'Asia/Kolkata', uses24HourClock: false });
const berlin = createFormatter({ timeZone: 'Europe/Berlin', uses24HourClock: true });

beforeAll(() => jest.useFakeTimers({ now: new Date('2027-01-21T20:00:00Z') }));

it('takes today from the organization’s zone', () => {
  expect([berlin.getToday(), kolkata.getToday()]).toEqual(['2027-01-21', '2027-01-22']);
});

it.each([
  ['2027-01-21T03:28:00Z', '8:58\u00a0AM'],
  ['2027-01-21T06:30:00Z', '12:00\u00a0PM'],
  ['2027-01-21T18:35:00Z', '12:05\u00a0AM'],
])('formats %s on the 12-hour clock as %s', (instant, expected) => {
  expect(kolkata.formatTime(instant)).toBe(expected);
});

it.each([
  ['2027-03-28T00:59:00Z', '01:59'],
  ['2027-03-28T01:00:00Z', '03:00'],
  ['2027-10-31T00:30:00Z', '02:30'],
  ['2027-10-31T01:30:00Z', '02:30'],
])('formats %s around a DST change as %s', (instant, expected) => {
  expect(berlin.formatTime(instant)).toBe(expected);
});

it('applies a negative offset that has minutes', () => {
  const formatter = createFormatter({ timeZone: 'America/St_Johns', uses24HourClock: true });

  expect(formatter.formatTime('2027-01-21T12:00:00Z')).toBe('08:30');
});

it('converts a date and a wall time to an instant', () => {
  expect(kolkata.toInstant('2027-01-21', '08:58')).toBe('2027-01-21T03:28:00.000Z');
});

it.each([
  ['2027-01-21T09:30:00Z', '2027-01-21T11:00:00Z', '3:00 – 4:30\u00a0PM'],
  ['2027-01-21T03:32:00Z', '2027-01-21T12:01:00Z', '9:02\u00a0AM – 5:31\u00a0PM'],
  ['2027-01-21T16:30:00Z', '2027-01-22T07:00:00Z', '10:00\u00a0PM – 12:30\u00a0PM'],
])('formats the range from %s to %s as %s', (start, end, expected) => {
  expect(kolkata.formatTimeRange(start, end)).toBe(expected);
});

it.each([
  ['2027-01-20', 'Yesterday'],
  ['2027-01-21', 'Today'],
  ['2027-01-22', 'Tomorrow'],
  ['2027-01-12', 'Tue, 12\u00a0Jan'],
  ['2028-01-04', '4\u00a0Jan\u00a02028'],
])('names the date %s %s', (date, expected) => {
  expect(berlin.formatRelativeDate(date)).toBe(expected);
});

it.each([
  ['2027-01-29', '2027-01-29', 'Fri, 29\u00a0Jan'],
  ['2027-02-04', '2027-02-05', '4 – 5\u00a0Feb'],
  ['2027-01-29', '2027-02-02', '29\u00a0Jan – 2\u00a0Feb'],
  ['2027-12-29', '2028-01-04', '29\u00a0Dec\u00a02027 – 4\u00a0Jan\u00a02028'],
])('formats the dates %s to %s as %s', (startDate, endDate, expected) => {
  expect(formatDateRange(startDate, endDate)).toBe(expected);
});

it.each([
  [-1, '0m'],
  [45, '45m'],
  [480, '8h'],
  [5770, '96h 10m'],
])('formats %d minutes as %s', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

it.each([
  ['2027-01-21T20:05:00Z', 'now'],
  ['2027-01-21T19:58:00Z', '2 min'],
  ['2027-01-21T17:30:00Z', '2 h'],
  ['2027-01-18T19:00:00Z', '3 d'],
])('formats the age of %s as %s', (instant, expected) => {
  expect(formatAge(instant)).toBe(expected);
});

it.each([
  [0.5, '0.5 days'],
  [1, '1 day'],
  [1200, '1,200 days'],
])('formats a count of %d as %s', (count, expected) => {
  expect(formatCount(count, 'day')).toBe(expected);
});

it('joins only the details that are present', () => {
  expect(joinDetails('Main gate', undefined, false, '', 'QR')).toBe('Main gate · QR');
});

describe('on a phone that lacks the name of the zone', () => {
  function createFormatterForMissingZone(timeZone: string) {
    const { DateTimeFormat } = Intl;
    jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locales, options) => {
      if (options?.timeZone === timeZone) throw new RangeError('Invalid timezone name!');
      return new DateTimeFormat(locales, options);
    });
    return createFormatter({ timeZone, uses24HourClock: true });
  }

  afterEach(() => jest.restoreAllMocks());

  it('follows daylight saving time through an older name', () => {
    const { formatTime } = createFormatterForMissingZone('Europe/Kyiv');

    expect(formatTime('2027-07-01T06:00:00Z')).toBe('09:00');
  });

  it('converts a wall time through an older name', () => {
    const { toInstant } = createFormatterForMissingZone('Asia/Kathmandu');

    expect(toInstant('2027-07-01', '09:00')).toBe('2027-07-01T03:15:00.000Z');
  });

  it('uses the standard offset of a zone that has no other name', () => {
    const { formatTime } = createFormatterForMissingZone('America/Ciudad_Juarez');

    expect(formatTime('2027-01-21T16:00:00Z')).toBe('09:00');
  });
});
