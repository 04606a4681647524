import { addDays, formatDate, formatMonth } from '../../../utils/dates';

const MIN_TREND_MONTH_COUNT = 6;
const MAX_TREND_MONTH_COUNT = 24;
const APRIL = 4;

/** Returns the first date of the month that is `monthOffset` months after that of `date`. */
function getMonthStart(date, monthOffset = 0) {
  const [year, month] = date.split('-').map(Number);
  return new Date(Date.UTC(year, month - 1 + monthOffset))
    .toISOString()
    .slice(0, 10);
}

/** Returns the range of whole months that ends with the month of `date`, which may be 'YYYY-MM'. */
export function getMonthRange(date, monthCount = 1) {
  return {
    from: getMonthStart(date, 1 - monthCount),
    to: addDays(getMonthStart(date, 1), -1),
  };
}

/** Returns the preset periods. India's financial year starts in April. */
export function listPeriods(today, currency) {
  const isIndian = currency === 'INR';
  const firstMonth = isIndian ? APRIL : 1;
  const monthsThisYear = ((today.slice(5, 7) - firstMonth + 12) % 12) + 1;
  return [
    { value: 'thisMonth', label: 'This month', range: getMonthRange(today) },
    {
      value: 'lastMonth',
      label: 'Last month',
      range: getMonthRange(getMonthStart(today, -1)),
    },
    { value: 'quarter', label: '3 months', range: getMonthRange(today, 3) },
    {
      value: 'year',
      label: isIndian ? 'Financial year' : 'This year',
      range: getMonthRange(today, monthsThisYear),
    },
  ];
}

/** Returns the whole months to chart for `range`: enough to show a trend, and few enough to read. */
export function getTrendRange({ from, to }) {
  const shortest = getMonthRange(to, MIN_TREND_MONTH_COUNT);
  const longest = getMonthRange(to, MAX_TREND_MONTH_COUNT);
  const [, start] = [longest.from, getMonthStart(from), shortest.from].sort();
  return { from: start, to: shortest.to };
}

/** "Jan 2027", "Nov 2026 – Jan 2027", "9 Jan 2027" or "3 Jan 2027 – 9 Jan 2027" */
export function formatRange({ from, to }) {
  const isWholeMonths =
    from === getMonthStart(from) && to === getMonthRange(to).to;
  const format = isWholeMonths ? formatMonth : formatDate;
  return [...new Set([format(from), format(to)])].join(' – ');
}
