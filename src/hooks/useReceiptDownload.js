import { useCallback } from 'react';
import { useDispatch } from 'react-redux';

import { loadReceipt } from '../store/cache/receiptThunks';
import { useIsOnline } from './useIsOnline';
import { useLoader } from './useLoader';

/** The receipt at `receiptUrl` as a local file. A failed download is repeated on reconnect. */
export function useReceiptDownload(receiptUrl) {
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const load = useCallback(
    async loadedFile => loadedFile ?? dispatch(loadReceipt(receiptUrl)),
    [dispatch, receiptUrl],
  );
  const { result, error, isRefreshing, refresh } = useLoader(load, {
    revision: isOnline,
  });

  return {
    uri: result?.uri,
    error: isRefreshing ? null : error,
    retryDownload: refresh,
  };
}
