import { useCallback } from 'react';

import { useFileDownload } from '../../../hooks/useFileDownload';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useLoader } from '../../../hooks/useLoader';

/** Downloads the receipt at `receiptUrl`, and tries again on reconnect if that failed. */
export function useReceiptDownload(receiptUrl) {
  const downloadFile = useFileDownload();
  const isOnline = useIsOnline();

  // Images are cached by URI, so a replaced receipt needs another file name.
  const load = useCallback(
    async downloadedFile =>
      downloadedFile ??
      downloadFile({
        path: receiptUrl,
        name: `${receiptUrl.replace(/\W/g, '')}.jpg`,
        type: 'image/jpeg',
      }),
    [downloadFile, receiptUrl],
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
