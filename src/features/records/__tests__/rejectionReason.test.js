import { validateRejectionReason } from '../utils/rejectionReason';

test.each([
  ['5 characters', 'Stock'],
  ['300 characters outside the BMP', '🌾'.repeat(300)],
])('a reason of %s is valid', (_description, reason) => {
  expect(validateRejectionReason(reason)).toBe(true);
});

test.each([
  ['only spaces', '      ', 'Choose or type a reason'],
  ['4 characters after trimming', '  Late  ', 'Use at least 5 characters'],
  ['301 characters', 'a'.repeat(301), 'Use at most 300 characters'],
])('a reason of %s is refused', (_description, reason, expected) => {
  expect(validateRejectionReason(reason)).toBe(expected);
});
