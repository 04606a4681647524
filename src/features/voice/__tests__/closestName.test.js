import { distance } from 'fastest-levenshtein';

import { findClosestName } from '../utils/closestName';

jest.mock('fastest-levenshtein', () => ({
  distance: jest.fn(jest.requireActual('fastest-levenshtein').distance),
}));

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

test('the closest of 12,000 names takes under 1,000 edit distances', () => {
  const otherNames = Array.from(
    { length: 12_000 },
    (_, index) => `Godavari Agro ${index}`,
  );
  distance.mockClear();

  const actual = findClosestName(
    ['green wally aggro'],
    [...otherNames, ...NAMES],
  );

  expect(actual).toBe('Green Valley Agro');
  expect(distance.mock.calls.length).toBeLessThan(1000);
});
