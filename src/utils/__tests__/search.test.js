import vectors from '../../../server/api/vectors/search.json';
import { buildSearchText, normalizeSearchText } from '../search';

test.each(vectors.normalization)('$name', ({ input, expected }) => {
  expect(normalizeSearchText(input)).toBe(expected);
});

test.each(vectors.matching)('$name', ({ text, query, isMatch }) => {
  const actual = buildSearchText([text]).includes(normalizeSearchText(query));

  expect(actual).toBe(isMatch);
});

test('does not match across two parts', () => {
  expect(buildSearchText(['Green Agro', 'Urea'])).not.toContain('agro urea');
});
