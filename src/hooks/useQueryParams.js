import { useMemo } from 'react';

import { toQueryParams } from '../api/createApiClient';

const SEARCH_DELAY_MS = 250;
const MAX_SEARCH_LENGTH = 200;

/** Returns `filters` as query parameters with a stable identity, and how long to wait for more typing. */
export function useQueryParams(filters) {
  const q = filters?.q?.trim().slice(0, MAX_SEARCH_LENGTH);
  const json = JSON.stringify(toQueryParams({ ...filters, q }));
  return {
    params: useMemo(() => JSON.parse(json), [json]),
    delayMs: q ? SEARCH_DELAY_MS : 0,
  };
}
