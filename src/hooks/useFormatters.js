import { useMemo } from 'react';

import {
  formatDate,
  formatDateTime,
  formatDay,
  formatDayTime,
  formatElapsedTime,
  formatRelativeTime,
  getToday,
} from '../utils/dates';
import {
  formatCount,
  formatMoney,
  formatQuantity,
  getCurrencySymbol,
} from '../utils/money';
import { useCompany } from './useCompany';

export function createFormatters({ currency, timeZone }) {
  return {
    currencySymbol: getCurrencySymbol(currency),
    formatMoney: amount => formatMoney(amount, currency),
    /** Omits ".00", for lists and summaries. */
    formatTrimmedMoney: amount =>
      formatMoney(amount, currency, { shouldOmitZeroFraction: true }),
    formatCount: (count, noun) => formatCount(count, noun, currency),
    formatQuantity: qty => formatQuantity(qty, currency),
    formatDate: timestampOrDate => formatDate(timestampOrDate, timeZone),
    formatDateTime: timestamp => formatDateTime(timestamp, timeZone),
    formatRelativeTime: timestamp => formatRelativeTime(timestamp, timeZone),
    formatDay: timestampOrDate => formatDay(timestampOrDate, timeZone),
    formatDayTime: timestamp => formatDayTime(timestamp, timeZone),
    formatElapsedTime,
    getToday: () => getToday(timeZone),
  };
}

/** The formatting functions, bound to the company's currency and time zone. */
export function useFormatters() {
  const { currency, timeZone } = useCompany();
  return useMemo(
    () => createFormatters({ currency, timeZone }),
    [currency, timeZone],
  );
}
