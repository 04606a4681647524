// Refreshes the cached figures that the server computes from records.
import { recordTypes } from '../recordTypes';
import { balanceReceived, selectResourcePages } from '../slices/resourcesSlice';
import { selectPermissions, selectUser } from '../slices/sessionSlice';
import { selectBalances } from './balanceSelectors';
import { refreshProfile, refreshResource } from './refreshThunks';

// Beyond this, one request for all balances costs less than one for each.
const MAX_SINGLE_REQUEST_COUNT = 5;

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

// Approving a vehicle expense moves the vehicle's odometer.
function refreshOdometers(records) {
  return (dispatch, getState) => {
    const vehicleIds = records
      .filter(record => record.vehicleId && record.status === 'approved')
      .map(record => record.vehicleId);
    if (vehicleIds.length > 0) {
      dispatch(refreshResource('vehicles'));
    }
    if (vehicleIds.includes(selectUser(getState())?.vehicleId)) {
      dispatch(refreshProfile());
    }
  };
}

// A decision marks the admins' notifications of that submission as read.
function refreshUnreadCount() {
  return (dispatch, getState) => {
    const [page] = selectResourcePages(getState(), 'notifications');
    if (selectPermissions(getState()).isAdmin && page?.data.unreadCount > 0) {
      dispatch(refreshResource('notifications'));
    }
  };
}

/** Refreshes whatever a change to `records` can affect. A null stands for one that is gone. */
export function refreshDerivedData(entityType, records) {
  return dispatch => {
    const knownRecords = records.filter(Boolean);
    const dealerIds = knownRecords
      .filter(recordTypes[entityType].affectsBalance)
      .map(record => record.dealerId);
    dispatch(refreshResource('dashboard'));
    if (entityType === 'order') {
      dispatch(refreshResource('productionTotals'));
    }
    dispatch(refreshBalances(dealerIds));
    dispatch(refreshOdometers(knownRecords));
    dispatch(refreshUnreadCount());
  };
}
