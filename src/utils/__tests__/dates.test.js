import {
  addDays,
  countDaysBetween,
  formatDate,
  formatDateTime,
  formatDay,
  formatDayTime,
  formatRelativeTime,
  getToday,
  toCalendarDate,
} from '../dates';

const KOLKATA = 'Asia/Kolkata';

beforeEach(() => jest.useFakeTimers({ now: new Date('2026-03-09T19:00:00Z') }));
afterEach(() => jest.useRealTimers());

test('today is the company’s day, not the UTC day', () => {
  expect(getToday(KOLKATA)).toBe('2026-03-10');
});

test('a timestamp falls in the company’s year', () => {
  expect(toCalendarDate('2026-12-31T18:40:00Z', KOLKATA)).toBe('2027-01-01');
});

test('a calendar date passes through no time zone', () => {
  expect(formatDate('2026-04-01', 'America/Los_Angeles')).toBe('1 Apr 2026');
});

test('adds days across a year boundary', () => {
  expect(addDays('2026-03-10', -90)).toBe('2025-12-10');
});

test('counts days across a leap day', () => {
  expect(countDaysBetween('2028-02-28', '2028-03-01')).toBe(2);
});

test.each([
  ['2026-03-09T18:35:00Z', '10 Mar 2026, 00:05'],
  ['2026-03-09T06:35:00Z', '9 Mar 2026, 12:05'],
])('formats the time %s', (timestamp, expected) => {
  expect(formatDateTime(timestamp, KOLKATA)).toBe(expected);
});

test.each([
  ['2026-03-09T18:45:00Z', 'Today'],
  ['2026-03-09', 'Yesterday'],
  ['2026-01-08', '8 Jan'],
  ['2025-12-31', '31 Dec 2025'],
])('names the day of %s', (timestampOrDate, expected) => {
  expect(formatDay(timestampOrDate, KOLKATA)).toBe(expected);
});

test('formats a day and time just after midnight', () => {
  expect(formatDayTime('2026-03-09T18:35:00Z', KOLKATA)).toBe('10 Mar, 00:05');
});

test.each([
  ['2026-03-09T19:05:00Z', 'just now'],
  ['2026-03-09T18:55:00Z', '5 min ago'],
  ['2026-03-09T16:00:00Z', '3 h ago'],
  ['2026-03-08T16:00:00Z', '1 day ago'],
  ['2026-02-01T06:00:00Z', '1 Feb 2026'],
])('describes how long ago %s was', (timestamp, expected) => {
  expect(formatRelativeTime(timestamp, KOLKATA)).toBe(expected);
});
