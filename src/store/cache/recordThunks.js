import { createOfflineError } from '../../api/errors';
import { writeAcknowledged } from '../actions';
import { getRecordPath, recordTypes } from '../recordTypes';
import {
  recordsReceived,
  selectCachedRecord,
  selectSequence,
} from '../slices/recordsSlice';
import { selectIsOnline } from '../slices/syncSlice';
import { refreshDerivedData } from './derivedDataThunks';
import { refreshResource } from './refreshThunks';

/** Fetches one page of a list into the cache. Returns it with its `etag`, or null if `etag` is still current. */
export function fetchRecordPage(entityType, params, etag) {
  return async (dispatch, getState, { api }) => {
    const startSequence = selectSequence(getState());
    const { path } = recordTypes[entityType];
    const response = await api.getIfChanged(path, { params, etag });
    if (!response) {
      return null;
    }
    const records = response.data.items;
    dispatch(recordsReceived({ entityType, startSequence, records }));
    return { ...response.data, etag: response.etag };
  };
}

/** Fetches one record into the cache, or removes it if the user can no longer see it. */
export function fetchRecord(entityType, id) {
  return async (dispatch, getState, { api }) => {
    const request = { entityType, startSequence: selectSequence(getState()) };
    try {
      const record = await api.request({ url: getRecordPath(entityType, id) });
      dispatch(recordsReceived({ ...request, records: [record] }));
    } catch (error) {
      if (error.status !== 404) {
        throw error;
      }
      dispatch(recordsReceived({ ...request, missingIds: [id] }));
    }
  };
}

/** Caches the server's response to a write by this phone. `record` is null once it is gone. */
export function acknowledgeWrite({ entityType, id, record, entryId }) {
  return (dispatch, getState) => {
    const previousRecord = selectCachedRecord(getState(), entityType, id);
    const isOutdated = record && previousRecord?.version > record.version;
    dispatch(
      writeAcknowledged({
        entityType,
        id,
        entryId,
        previousRecord,
        record: isOutdated ? previousRecord : record,
      }),
    );
    dispatch(refreshDerivedData(entityType, [previousRecord, record]));
  };
}

/**
 * Changes a record's status. It is never queued, since the decision may be out
 * of date by the time a connection returns.
 *
 * @param {import('../../api/schema').components['schemas']['TransitionRequest']} transition
 */
export function transitionRecord(entityType, { id, version }, transition) {
  return async (dispatch, getState, { api }) => {
    if (!selectIsOnline(getState())) {
      throw createOfflineError();
    }
    try {
      const record = await api.request({
        method: 'POST',
        url: `${getRecordPath(entityType, id)}/transition`,
        data: { ...transition, version },
      });
      dispatch(acknowledgeWrite({ entityType, id, record }));
      return record;
    } catch (error) {
      if ([403, 404, 409].includes(error.status)) {
        dispatch(refreshResource('dashboard'));
        // The refusal is reported even if this request fails too.
        await dispatch(fetchRecord(entityType, id)).catch(() => {});
      }
      throw error;
    }
  };
}
