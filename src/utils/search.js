// Matches no single space, so that most texts need no replacement.
const IRREGULAR_WHITESPACE = /\s{2,}|[^\S ]/g;

/** Normalizes text and queries as the server does: NFKC, lower case, collapsed whitespace. */
export function normalizeSearchText(text) {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(IRREGULAR_WHITESPACE, ' ')
    .trim();
}

/** Joins `parts` with line feeds, so that no normalized query matches across two of them. */
export function buildSearchText(parts) {
  return parts.filter(Boolean).map(normalizeSearchText).join('\n');
}
