import { shallowEqual, useSelector } from 'react-redux';

import {
  selectEntries,
  selectFailedCount,
} from '../../../store/slices/queueSlice';
import { selectIsOnline } from '../../../store/slices/syncSlice';

function selectSyncStatus(state) {
  const entries = selectEntries(state);
  const waitingEntries = entries.filter(entry => entry.status !== 'failed');
  return {
    isOnline: selectIsOnline(state),
    failedCount: selectFailedCount(state),
    waitingCount: waitingEntries.length,
    isRetrying: waitingEntries.some(entry => entry.error !== null),
  };
}

export function useSyncStatus() {
  return useSelector(selectSyncStatus, shallowEqual);
}
