// A change event names only a type and an ID, so the data is fetched.
import {
  refreshBalances,
  refreshDerivedData,
} from '../cache/derivedDataThunks';
import { selectItemsById } from '../cache/masterDataSelectors';
import { fetchRecord } from '../cache/recordThunks';
import { refreshProfile, refreshResource } from '../cache/refreshThunks';
import { recordTypes } from '../recordTypes';
import { selectCachedRecord } from '../slices/recordsSlice';
import { changesReported } from '../slices/syncSlice';
import { refreshWorkingSet } from '../sync/refreshWorkingSet';

// Beyond this, refreshing the working set costs less than a request per record.
const MAX_SINGLE_REQUEST_COUNT = 20;

function applyRecordChanges(entityType, ids) {
  return async (dispatch, getState) => {
    const getRecords = () =>
      ids.map(id => selectCachedRecord(getState(), entityType, id));
    const previousRecords = getRecords();
    await Promise.all(ids.map(id => dispatch(fetchRecord(entityType, id))));
    dispatch(
      refreshDerivedData(entityType, [...previousRecords, ...getRecords()]),
    );
  };
}

function applyDealerChanges(ids) {
  return async (dispatch, getState) => {
    const previousDealers = selectItemsById(getState(), 'dealers');
    await dispatch(refreshResource('dealers'));
    const dealers = selectItemsById(getState(), 'dealers');
    const hasChanged = field =>
      ids.some(
        id => dealers.get(id)?.[field] !== previousDealers.get(id)?.[field],
      );
    // A dealer's rep decides who sees its records and its balance, and each record carries its name.
    const areRecordsStale = hasChanged('repId') || hasChanged('name');
    await dispatch(
      areRecordsStale ? refreshWorkingSet() : refreshBalances(ids),
    );
  };
}

function applyChangesOfType(entityType, ids) {
  return async dispatch => {
    if (entityType in recordTypes) {
      await dispatch(applyRecordChanges(entityType, ids));
    } else if (entityType === 'dealer') {
      await dispatch(applyDealerChanges(ids));
    } else if (entityType === 'product') {
      await dispatch(refreshResource('products'));
    } else if (entityType === 'vehicle') {
      dispatch(refreshResource('vehicles'));
      await dispatch(refreshProfile());
    }
  };
}

/** Brings the cache and the open screens up to date with the changed `idsByType`. */
export function applyChanges(idsByType) {
  return async dispatch => {
    if (Object.values(idsByType).flat().length > MAX_SINGLE_REQUEST_COUNT) {
      await dispatch(refreshWorkingSet());
      return;
    }
    dispatch(changesReported(Object.keys(idsByType)));
    await Promise.all(
      Object.entries(idsByType).map(([entityType, ids]) =>
        dispatch(applyChangesOfType(entityType, ids)),
      ),
    );
  };
}
