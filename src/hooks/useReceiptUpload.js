import { useDispatch, useSelector } from 'react-redux';

import { useServices } from '../services/ServicesContext';
import { findRecordEntries } from '../store/queue/entries';
import {
  discardEntry,
  retryEntry,
  suspendEntry,
} from '../store/queue/recoveryThunks';
import { attachReceipt } from '../store/queue/writeThunks';
import {
  selectEntries,
  selectUploadProgress,
} from '../store/slices/queueSlice';
import { syncNow } from '../store/sync/lifecycleThunks';

function getUploadStatus(entry, progress) {
  if (entry.status === 'failed') {
    return 'failed';
  }
  return progress === null ? 'waiting' : 'uploading';
}

/** The queued receipt of an expense. `upload` is null when there is none. */
export function useReceiptUpload(expenseId) {
  const dispatch = useDispatch();
  const { fileStorage } = useServices();
  const entry = useSelector(state =>
    findRecordEntries(selectEntries(state), expenseId, 'receipt').at(-1),
  );
  const progress = useSelector(state => selectUploadProgress(state, entry?.id));

  async function discardUpload() {
    if (entry.status === 'sending') {
      await dispatch(suspendEntry(entry));
    }
    await dispatch(discardEntry(entry.id));
  }

  return {
    upload: entry
      ? {
          status: getUploadStatus(entry, progress),
          progress: progress ?? 0,
          error: entry.error,
          uri: fileStorage.getFileUri(entry.file),
        }
      : null,
    attachReceipt: file => dispatch(attachReceipt(expenseId, file)),
    retryUpload: () =>
      dispatch(entry.status === 'failed' ? retryEntry(entry.id) : syncNow()),
    discardUpload,
  };
}
