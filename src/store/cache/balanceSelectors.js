import { createSelector } from '@reduxjs/toolkit';

import { selectResourcePages } from '../slices/resourcesSlice';
import { applyCollectionChange } from './pendingAmounts';
import { selectQueuedChanges } from './recordSelectors';

const selectCachedBalances = createSelector(
  [state => selectResourcePages(state, 'balances')],
  pages =>
    new Map(
      pages
        .flatMap(page => page.data.items)
        .map(balance => [balance.dealerId, balance]),
    ),
);

/** Returns a Map of the balances by dealer ID, with queued collections counted as pending. */
export const selectBalances = createSelector(
  [selectCachedBalances, selectQueuedChanges],
  (cachedBalances, queuedChanges) => {
    const changes = queuedChanges.filter(
      ({ entityType, record }) =>
        entityType === 'collection' && cachedBalances.has(record?.dealerId),
    );
    if (changes.length === 0) {
      return cachedBalances;
    }
    const balances = new Map(cachedBalances);
    for (const change of changes) {
      const { dealerId } = change.record;
      balances.set(
        dealerId,
        applyCollectionChange(balances.get(dealerId), change),
      );
    }
    return balances;
  },
);
