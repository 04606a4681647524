import { useEffect, useRef, useState } from 'react';

import { getErrorMessage } from '../../../api/errorMessages';
import { showErrorToast } from '../../../components';
import { useFileDownload } from '../../../hooks/useFileDownload';
import { useServices } from '../../../services/ServicesContext';

export const WORKBOOK_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const TOO_MANY_ROWS_STATUS = 422;

function describeFailure(error) {
  const canRetry = error.status !== TOO_MANY_ROWS_STATUS;
  const errorMessage = canRetry
    ? getErrorMessage(error)
    : 'There are too many rows for one file. Choose a shorter period.';
  return { errorMessage, canRetry };
}

/**
 * Downloads a workbook and opens the share sheet. `transfer` is null when idle.
 * Its `progress` is null until the server has built the file.
 */
export function useWorkbookShare() {
  const downloadFile = useFileDownload();
  const { sharing } = useServices();
  const [transfer, setTransfer] = useState(null);
  const controllerRef = useRef(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function download(request) {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const updateTransfer = next => !signal.aborted && setTransfer(next);

    updateTransfer({ progress: null });
    try {
      const file = await downloadFile({
        ...request,
        type: WORKBOOK_TYPE,
        signal,
        onProgress: ({ loadedBytes, totalBytes }) =>
          updateTransfer({ progress: totalBytes && loadedBytes / totalBytes }),
      });
      updateTransfer(null);
      return signal.aborted ? null : file;
    } catch (error) {
      updateTransfer(describeFailure(error));
      return null;
    }
  }

  /** @param {{path: string, params?: object, name: string}} request */
  async function shareWorkbook(request) {
    const file = await download(request);
    try {
      if (file) {
        await sharing.shareFile(file, { title: request.name });
      }
    } catch {
      showErrorToast("Couldn't share the file. Please try again.");
    }
  }

  function cancelTransfer() {
    controllerRef.current?.abort();
    setTransfer(null);
  }

  return { transfer, shareWorkbook, cancelTransfer };
}
