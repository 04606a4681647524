import { createSelector } from '@reduxjs/toolkit';

import { sumAmounts } from '../../utils/money';
import { selectResourcePages } from '../slices/resourcesSlice';
import { selectQueuedChanges } from './recordSelectors';

function addPendingAmount(balances, collection, sign) {
  const balance = balances.get(collection?.dealerId);
  if (balance && collection.status === 'pending') {
    const amounts = [balance.pendingAmount, sign * collection.amount];
    balances.set(balance.dealerId, {
      ...balance,
      pendingAmount: sumAmounts(amounts),
    });
  }
}

/** Returns a Map of the balances by dealer ID, with queued collections counted as pending. */
export const selectBalances = createSelector(
  [state => selectResourcePages(state, 'balances'), selectQueuedChanges],
  (pages, changes) => {
    const balances = new Map(
      pages
        .flatMap(page => page.data.items)
        .map(balance => [balance.dealerId, balance]),
    );
    changes
      .filter(change => change.entityType === 'collection')
      .forEach(({ previousRecord, record }) => {
        addPendingAmount(balances, previousRecord, -1);
        addPendingAmount(balances, record, 1);
      });
    return balances;
  },
);
