import { weakMapMemoize } from '@reduxjs/toolkit';

export const getCreationTime = weakMapMemoize(record =>
  Date.parse(record.createdAt),
);

/** Sorts records as the server's lists do. */
export function compareNewestFirst(a, b) {
  return getCreationTime(b) - getCreationTime(a) || (a.id < b.id ? 1 : -1);
}
