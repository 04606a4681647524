import { useSelector } from 'react-redux';

import {
  selectEntries,
  selectUploadProgress,
} from '../../../store/slices/queueSlice';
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
