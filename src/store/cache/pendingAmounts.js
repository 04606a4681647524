import { sumAmounts } from '../../utils/money';

function getPendingAmount(collection, dealerId) {
  const isPending =
    collection?.dealerId === dealerId && collection.status === 'pending';
  return isPending ? collection.amount : 0;
}

/** Returns `balance` with the collection `record` counted in place of `previousRecord`. Either may be null. */
export function applyCollectionChange(balance, { previousRecord, record }) {
  const pendingAmount = sumAmounts([
    balance.pendingAmount,
    -getPendingAmount(previousRecord, balance.dealerId),
    getPendingAmount(record, balance.dealerId),
  ]);
  return { ...balance, pendingAmount };
}
