import { distance } from 'fastest-levenshtein';

import { normalizeSearchText } from '../../../utils/search';

const MIN_SIMILARITY = 0.6;

// A recognizer splits and joins unfamiliar words freely, so spaces don't count.
function splitWords(text) {
  return normalizeSearchText(text).split(' ');
}

/** People shorten a name from its end: "Green Valley" for "Green Valley Agro". */
function listPrefixes(name) {
  const words = splitWords(name);
  return words.map((_, index) => words.slice(0, index + 1).join(''));
}

function measureSimilarity(first, second) {
  const maxLength = Math.max(first.length, second.length);
  const isComparable =
    Math.min(first.length, second.length) >= maxLength * MIN_SIMILARITY;
  return isComparable ? 1 - distance(first, second) / maxLength : 0;
}

/** Returns the name that is spelled most like one of `queries`, or null if none is close. */
export function findClosestName(queries, names) {
  const compactQueries = queries.map(query => splitWords(query).join(''));
  let closest = { name: null, similarity: MIN_SIMILARITY };
  for (const name of names) {
    const similarity = Math.max(
      ...listPrefixes(name).flatMap(prefix =>
        compactQueries.map(query => measureSimilarity(query, prefix)),
      ),
    );
    if (similarity > closest.similarity) {
      closest = { name, similarity };
    }
  }
  return closest.name;
}
