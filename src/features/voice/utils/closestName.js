import { distance } from 'fastest-levenshtein';

import { normalizeSearchText } from '../../../utils/search';

const MIN_SIMILARITY = 0.6;
const MAX_CANDIDATE_COUNT = 200;

// A recognizer splits and joins unfamiliar words freely, so spaces don't count.
function removeSpaces(text) {
  return normalizeSearchText(text).replaceAll(' ', '');
}

function getBigram(text, index) {
  return (text.charCodeAt(index) << 16) | text.charCodeAt(index + 1);
}

function listBigrams(text) {
  return Array.from({ length: text.length - 1 }, (_, index) =>
    getBigram(text, index),
  );
}

function countSharedBigrams(text, bigrams) {
  let count = 0;
  for (let index = 0; index < text.length - 1; index += 1) {
    count += bigrams.has(getBigram(text, index)) ? 1 : 0;
  }
  return count;
}

/** Returns the names whose start shares the most bigrams with `queries`, which costs far less than an edit distance. */
function listCandidates(queries, names) {
  const bigrams = new Set(queries.flatMap(listBigrams));
  const maxLength = Math.max(...queries.map(query => query.length));
  const namesByCount = [];
  for (const name of names) {
    const start = removeSpaces(name).slice(0, maxLength);
    (namesByCount[countSharedBigrams(start, bigrams)] ??= []).push(name);
  }
  const candidates = new Set(
    namesByCount.reverse().flat().slice(0, MAX_CANDIDATE_COUNT),
  );
  return names.filter(name => candidates.has(name));
}

/** People shorten a name from its end: "Green Valley" for "Green Valley Agro". */
function listPrefixes(name) {
  const words = normalizeSearchText(name).split(' ');
  return words.map((_, index) => words.slice(0, index + 1).join(''));
}

function measureSimilarity(first, second) {
  return 1 - distance(first, second) / Math.max(first.length, second.length);
}

/** Returns the first of the `names` spelled most like one of `queries`, or null if none is close. */
export function findClosestName(queries, names) {
  const compactQueries = queries.map(removeSpaces);
  let closest = { name: null, similarity: MIN_SIMILARITY };
  for (const name of listCandidates(compactQueries, names)) {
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
