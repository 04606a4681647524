import { countDaysBetween } from '../../../utils/dates';
import { parseDecimal } from '../../../utils/parseDecimal';

/** Returns true, or what is wrong with the typed amount. */
export function validateAmount(text, { isRequired, maxAmount, maxAmountText }) {
  const { value, error } = parseDecimal(text);
  if (error) {
    return error;
  }
  if (value === null) {
    return !isRequired || 'Enter the amount';
  }
  if (value === 0) {
    return 'Enter an amount above 0';
  }
  return value <= maxAmount || `Enter ${maxAmountText} or less`;
}

/** Returns true, or why the calendar date is outside the days that end `today`. */
export function validateDate(date, { today, maxAgeDays = Infinity }) {
  const ageDays = countDaysBetween(date, today);
  if (ageDays < 0) {
    return "The date can't be in the future";
  }
  return ageDays <= maxAgeDays || `Choose one of the last ${maxAgeDays} days`;
}
