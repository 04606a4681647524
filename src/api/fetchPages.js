export const PAGE_SIZE = 30;
export const MAX_PAGE_SIZE = 500;

/**
 * Fetches `itemCount` items of a list, and at least one page, in as few
 * requests as the API allows. Returns the first response with all the items, or
 * null if that response is null.
 *
 * @param {(params: {cursor?: string, limit: number}) => Promise<{items: object[], nextCursor: string|null}>} fetchPage
 */
export async function fetchPages(fetchPage, { cursor, itemCount = 0 }) {
  const limit = Math.min(Math.max(itemCount, PAGE_SIZE), MAX_PAGE_SIZE);
  const page = await fetchPage({ cursor, limit });
  if (!page?.nextCursor || itemCount <= MAX_PAGE_SIZE) {
    return page;
  }
  const { items, nextCursor } = await fetchPages(fetchPage, {
    cursor: page.nextCursor,
    itemCount: itemCount - limit,
  });
  return { ...page, items: [...page.items, ...items], nextCursor };
}
