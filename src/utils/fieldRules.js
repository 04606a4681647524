// Validation rules for react-hook-form fields. The server enforces the same limits.
import { parseDecimal } from './parseDecimal';

export const MAX_AMOUNT = 999_999_999_999.99;
export const MAX_UNIT_PRICE = 1_000_000;
export const MAX_ODOMETER_KM = 9_999_999;
const MAX_NAME_LENGTH = 120;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_BYTES = 72;
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

/** Counts code points after trimming, as the server does. */
export function countCharacters(text) {
  return Array.from(text.trim()).length;
}

export function validateMaxLength(text, maxLength) {
  return (
    countCharacters(text) <= maxLength || `Use at most ${maxLength} characters`
  );
}

/** An optional text of at most `maxLength` characters, after trimming. */
export function createOptionalTextRules(maxLength) {
  return { validate: text => validateMaxLength(text, maxLength) };
}

/** A required text of at most `maxLength` characters, after trimming. */
export function createTextRules(requiredMessage, maxLength = MAX_NAME_LENGTH) {
  return {
    validate: {
      required: text => text.trim() !== '' || requiredMessage,
      maxLength: text => validateMaxLength(text, maxLength),
    },
  };
}

export const EMAIL_RULES = {
  required: 'Enter an email address',
  validate: text =>
    EMAIL_PATTERN.test(text.trim()) || 'Enter a valid email address',
};

export const NEW_PASSWORD_RULES = {
  validate: {
    minLength: text =>
      Array.from(text).length >= MIN_PASSWORD_LENGTH ||
      `Use at least ${MIN_PASSWORD_LENGTH} characters`,
    maxLength: text =>
      new TextEncoder().encode(text).length <= MAX_PASSWORD_BYTES ||
      'This password is too long',
  },
};

/** A typed, non-negative number of at most `max`. It is optional without `requiredMessage`. */
export function createDecimalRules({
  requiredMessage,
  max,
  maxFractionDigits,
}) {
  return {
    validate: text => {
      const { value, error } = parseDecimal(text, { maxFractionDigits });
      if (value === null) {
        return error ?? requiredMessage ?? true;
      }
      return value <= max || 'This number is too large';
    },
  };
}
