import { recordTypes } from '../recordTypes';
import { balanceReceived } from '../slices/resourcesSlice';
import { selectBalances } from './balanceSelectors';
import { refreshResource } from './refreshThunks';

// Beyond this, one request for all balances costs less than one for each.
const MAX_SINGLE_REQUEST_COUNT = 5;

/** Returns the IDs of the dealers whose balance `records` count towards. */
export function findAffectedDealerIds(entityType, records) {
  return records
    .filter(record => record && recordTypes[entityType].affectsBalance(record))
    .map(record => record.dealerId);
}

function refreshBalance(dealerId) {
  return (dispatch, getState, { api, runCoalesced }) =>
    runCoalesced(`balance:${dealerId}`, async () => {
      if (selectBalances(getState()).has(dealerId)) {
        const url = `/dealers/${dealerId}/balance`;
        dispatch(balanceReceived(await api.request({ url })));
      }
    });
}

/** Refreshes the month's summary, and those balances of `dealerIds` that the user may read. Never rejects. */
export function refreshBalances(dealerIds) {
  return dispatch => {
    const uniqueIds = [...new Set(dealerIds)];
    if (uniqueIds.length > 0) {
      dispatch(refreshResource('summary'));
    }
    const refreshAll = () => dispatch(refreshResource('balances'));
    return uniqueIds.length > MAX_SINGLE_REQUEST_COUNT
      ? refreshAll()
      : Promise.all(uniqueIds.map(id => dispatch(refreshBalance(id)))).catch(
          refreshAll,
        );
  };
}
