// A calendar date is 'YYYY-MM-DD' and has no time zone. A timestamp is a Date,
// epoch milliseconds or an RFC 3339 string, and is shown in the given time zone.
import { weakMapMemoize } from '@reduxjs/toolkit';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;
const CALENDAR_DATE = /^\d{4}-\d{2}-\d{2}$/;
const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(
  ' ',
);

// Constructing a formatter costs far more than using one.
const getFormatter = weakMapMemoize(
  timeZone =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hour12: false,
    }),
);

// Only the digits are read, because the separators differ between Hermes on
// iOS, Hermes on Android and V8. Some of them print midnight as hour 24.
function getLocalTime(timestamp, timeZone) {
  const [month, day, year, hour, minute] = getFormatter(timeZone)
    .format(new Date(timestamp))
    .match(/\d+/g);
  const paddedHour = String(Number(hour) % 24).padStart(2, '0');
  return { date: `${year}-${month}-${day}`, time: `${paddedHour}:${minute}` };
}

/** Returns the calendar date of a timestamp in `timeZone`. A calendar date is returned unchanged. */
export function toCalendarDate(timestampOrDate, timeZone) {
  return CALENDAR_DATE.test(timestampOrDate)
    ? timestampOrDate
    : getLocalTime(timestampOrDate, timeZone).date;
}

export function getToday(timeZone) {
  return toCalendarDate(Date.now(), timeZone);
}

export function addDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * DAY_MS)
    .toISOString()
    .slice(0, 10);
}

export function countDaysBetween(fromDate, toDate) {
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}

/** Formats 'YYYY-MM', or the month of a calendar date: "Mar 2026". */
export function formatMonth(month) {
  const [year, monthNumber] = month.split('-');
  return `${MONTH_NAMES[monthNumber - 1]} ${year}`;
}

/** "9 Mar 2026" */
export function formatDate(timestampOrDate, timeZone) {
  const date = toCalendarDate(timestampOrDate, timeZone);
  return `${Number(date.slice(8))} ${formatMonth(date)}`;
}

/** "9 Mar 2026, 14:05" */
export function formatDateTime(timestamp, timeZone) {
  const { date, time } = getLocalTime(timestamp, timeZone);
  return `${formatDate(date)}, ${time}`;
}

function formatShortDate(date, today) {
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  return isThisYear ? formatDate(date).slice(0, -5) : formatDate(date);
}

/** "Today", "Yesterday", "8 Jan", or "8 Jan 2025" in another year. */
export function formatDay(timestampOrDate, timeZone) {
  const date = toCalendarDate(timestampOrDate, timeZone);
  const today = getToday(timeZone);
  const dayNames = { 0: 'Today', 1: 'Yesterday' };
  return (
    dayNames[countDaysBetween(date, today)] ?? formatShortDate(date, today)
  );
}

/** "8 Jan, 14:05" */
export function formatDayTime(timestamp, timeZone) {
  const { date, time } = getLocalTime(timestamp, timeZone);
  return `${formatShortDate(date, getToday(timeZone))}, ${time}`;
}

function getElapsedMs(timestamp) {
  return Date.now() - new Date(timestamp).getTime();
}

/** "20 min", "5 h", "2 days" */
export function formatElapsedTime(sinceTimestamp) {
  const elapsedMs = getElapsedMs(sinceTimestamp);
  if (elapsedMs < HOUR_MS) {
    return `${Math.max(1, Math.floor(elapsedMs / MINUTE_MS))} min`;
  }
  if (elapsedMs < DAY_MS) {
    return `${Math.floor(elapsedMs / HOUR_MS)} h`;
  }
  const dayCount = Math.floor(elapsedMs / DAY_MS);
  return dayCount === 1 ? '1 day' : `${dayCount} days`;
}

/** "just now", "5 min ago", "3 h ago", "4 days ago", then the date. */
export function formatRelativeTime(timestamp, timeZone) {
  const elapsedMs = getElapsedMs(timestamp);
  if (elapsedMs < MINUTE_MS) {
    return 'just now';
  }
  return elapsedMs < 7 * DAY_MS
    ? `${formatElapsedTime(timestamp)} ago`
    : formatDate(timestamp, timeZone);
}
