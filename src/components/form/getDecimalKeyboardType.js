import { Platform } from 'react-native';

/**
 * Returns a `keyboardType` that can type "12.50". The iOS decimal pad has only the digits and
 * the separator of the phone's region, such as a comma.
 */
export function getDecimalKeyboardType() {
  const needsPunctuation =
    Platform.OS === 'ios' && new Intl.NumberFormat().format(1.5) !== '1.5';
  return needsPunctuation ? 'numbers-and-punctuation' : 'decimal-pad';
}
