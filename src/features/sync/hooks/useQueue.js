import { useSelector } from 'react-redux';

import {
  selectEntries,
  selectUploadProgress,
} from '../../../store/slices/queueSlice';
import { selectCachedRecord } from '../../../store/slices/recordsSlice';
import { selectSession } from '../../../store/slices/sessionSlice';
import { selectUpdateTime } from '../../../store/slices/syncSlice';

export function useEntries() {
  return useSelector(selectEntries);
}

export function useUploadProgress(entryId) {
  return useSelector(state => selectUploadProgress(state, entryId));
}

/** Returns `{user, entries}` of a disabled user who has just been refused, or null. */
export function useLockedQueue() {
  return useSelector(state => selectSession(state).lockedQueue);
}

export function useLastUpdateTime() {
  return useSelector(state => selectUpdateTime(state, 'order'));
}

/** The server's copy of an entry's record, or null. */
export function useCachedRecord({ entityType, recordId }) {
  return useSelector(state => selectCachedRecord(state, entityType, recordId));
}
