import Big from 'big.js';

const CURRENCY_MARK = /^(?:[₹$€£]|rs\.?|inr)\s*|\s*\/-$/gi;
// Devanagari to Malayalam. Each script's zero is at an offset of 0x66 in a block of 0x80.
const INDIC_DIGIT = /[०-९০-৯੦-੯૦-૯୦-୯௦-௯౦-౯೦-೯൦-൯]/g;
const DECIMAL_NUMBER = /^([\d,]*)(?:\.([\d,]*))?$/;
const GROUPED_INTEGER =
  /^(?:[1-9]\d{0,2}(?:,\d{3})+|[1-9]\d?(?:,\d{2})+,\d{3})$/;
// A JSON number holds 15 significant digits exactly.
const MAX_SIGNIFICANT_DIGITS = 15;

function toAsciiDigit(digit) {
  return String((digit.charCodeAt(0) % 0x80) - 0x66);
}

function createFailure(error) {
  return { value: null, error };
}

/**
 * Parses a typed, non-negative amount or quantity. A comma is accepted only
 * where it is a valid group separator, since "12,50" may mean 12.50 or 1,250.
 *
 * @returns {{value: number|null, error: string|null}} Both are null for blank text.
 */
export function parseDecimal(text, { maxFractionDigits = 2 } = {}) {
  const trimmedText = String(text ?? '')
    .normalize('NFKC')
    .trim();
  if (trimmedText === '') {
    return { value: null, error: null };
  }

  const digits = trimmedText
    .replace(CURRENCY_MARK, '')
    .replace(INDIC_DIGIT, toAsciiDigit);
  if (digits.startsWith('-')) {
    return createFailure('Enter a number without a minus sign');
  }
  const match = DECIMAL_NUMBER.exec(digits);
  if (!match || !/\d/.test(digits)) {
    return createFailure('Enter a number');
  }

  const [, integerPart, fractionPart = ''] = match;
  const hasMisplacedComma =
    fractionPart.includes(',') ||
    (integerPart.includes(',') && !GROUPED_INTEGER.test(integerPart));
  if (hasMisplacedComma) {
    return createFailure('Check the comma. For decimals use a dot, like 12.50');
  }

  const value = Big(`0${integerPart.replace(/,/g, '')}.${fractionPart}0`);
  if (!value.round(maxFractionDigits).eq(value)) {
    return createFailure(
      maxFractionDigits === 0
        ? 'Enter a whole number'
        : `Use at most ${maxFractionDigits} decimal places`,
    );
  }
  if (value.toFixed().replace('.', '').length > MAX_SIGNIFICANT_DIGITS) {
    return createFailure('This number is too large');
  }
  return { value: value.toNumber(), error: null };
}
