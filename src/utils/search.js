/** Normalizes text and queries as the server does: NFKC, lower case, collapsed whitespace. */
export function normalizeSearchText(text) {
  return text.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();
}

/** Joins `parts` with line feeds, so that no normalized query matches across two of them. */
export function buildSearchText(parts) {
  return parts.filter(Boolean).map(normalizeSearchText).join('\n');
}
