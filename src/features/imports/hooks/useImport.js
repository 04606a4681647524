import { useState } from 'react';

import { getErrorMessage } from '../../../api/errorMessages';
import { useApiMutation } from '../../../hooks/useApiMutation';
import { useServices } from '../../../services/ServicesContext';
import { WORKBOOK_TYPE } from '../../reports/hooks/useWorkbookShare';
import { LIMITS_TEXT } from '../utils/importTypes';

const MAX_FILE_BYTES = 10 * 1024 * 1024;
const UPLOAD_TIMEOUT_MS = 5 * 60_000;
// Android gives a CSV file any of these types, depending on the app that saved it.
const MIME_TYPES = [
  WORKBOOK_TYPE,
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
  'application/octet-stream',
];

// Sending the same file again can't resolve these.
const FILE_ERROR_MESSAGES = {
  too_large: `This file is too large. Split it into files of ${LIMITS_TEXT}.`,
  file_missing: "This file couldn't be opened. Choose it again.",
};

function describeFailure(error) {
  const fileMessage = FILE_ERROR_MESSAGES[error.code];
  return {
    message: fileMessage ?? getErrorMessage(error),
    canRetry: !fileMessage,
  };
}

/**
 * Takes one file from the picker through its preview to the import.
 * `step` is 'choosing', 'checking', 'failed', 'previewing' or 'imported'.
 */
export function useImport(resource) {
  const { documentPicker, fileStorage, haptics } = useServices();
  const { mutate, isPending: isSending } = useApiMutation();
  const [state, setState] = useState({ step: 'choosing' });

  /** @returns {Promise<import('../../../api/schema').components['schemas']['ImportResult']>} */
  async function sendFile(file, isDryRun) {
    return mutate({
      method: 'post',
      url: `/imports/${resource}`,
      params: { dryRun: isDryRun },
      data: await fileStorage.createFormData(file),
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: UPLOAD_TIMEOUT_MS,
    });
  }

  async function checkFile(file) {
    const setFailure = error =>
      setState({ step: 'failed', file, failure: describeFailure(error) });
    if (file.size > MAX_FILE_BYTES) {
      setFailure({ code: 'too_large' });
      return;
    }
    setState({ step: 'checking', file });
    try {
      const result = await sendFile(file, true);
      setState({ step: 'previewing', file, result });
    } catch (error) {
      setFailure(error);
    }
  }

  async function chooseFile() {
    try {
      const file = await documentPicker.pickDocument({ mimeTypes: MIME_TYPES });
      if (file) {
        await checkFile(file);
      }
    } catch {
      setState({
        ...state,
        failure: describeFailure({ code: 'file_missing' }),
      });
    }
  }

  // A repeated import changes nothing, so it is safe to confirm again after a lost response.
  async function confirmImport() {
    const { file } = state;
    try {
      const result = await sendFile(file, false);
      const isImported = result.errors.length === 0;
      setState({ step: isImported ? 'imported' : 'previewing', file, result });
      if (isImported) {
        haptics.notifySuccess();
      }
    } catch (error) {
      setState({ ...state, failure: describeFailure(error) });
    }
  }

  return {
    ...state,
    isSending,
    chooseFile,
    checkAgain: () => checkFile(state.file),
    confirmImport,
  };
}
