import { findClosestName } from '../utils/closestName';

const NAMES = [
  'Green Valley Agro',
  'Kisan Seva Kendra',
  'Patil Krishi Bhandar',
  'Zinc sulphate',
  'राम एग्रो',
];

test.each([
  ['green wally aggro', 'Green Valley Agro'],
  ['Kisaan sewa', 'Kisan Seva Kendra'],
  ['Patel krushi', 'Patil Krishi Bhandar'],
  ['sink sulfate', 'Zinc sulphate'],
  ['greenvalley', 'Green Valley Agro'],
  ['राम ऐग्रो', 'राम एग्रो'],
])('%p is closest to %p', (query, expected) => {
  expect(findClosestName([query], NAMES)).toBe(expected);
});

test('an unrelated phrase has no closest name', () => {
  expect(findClosestName(['tractor insurance'], NAMES)).toBeNull();
});
