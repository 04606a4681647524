import { shallowEqual, useSelector } from 'react-redux';

import { selectEntries } from '../../../store/slices/queueSlice';
import { selectIsOnline } from '../../../store/slices/syncSlice';

function selectSyncStatus(state) {
  const entries = selectEntries(state);
  const waitingEntries = entries.filter(entry => entry.status !== 'failed');
  return {
    isOnline: selectIsOnline(state),
    failedCount: entries.length - waitingEntries.length,
    waitingCount: waitingEntries.length,
    isRetrying: waitingEntries.some(entry => entry.error !== null),
  };
}

export function useSyncStatus() {
  return useSelector(selectSyncStatus, shallowEqual);
}
