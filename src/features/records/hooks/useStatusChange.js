import { getErrorMessage } from '../../../api/errorMessages';
import {
  getStatusLabel,
  showErrorToast,
  showSuccessToast,
} from '../../../components';
import { useRecordTransition } from '../../../hooks/useRecordTransition';
import { useServices } from '../../../services/ServicesContext';
import { RECORD_TYPES } from '../utils/recordTypes';

const ERROR_DETAILS = {
  offline: 'Connect, then try again.',
  stale_record: 'Check its latest status.',
};

/**
 * Returns a function that sends one transition and tells the user how it went.
 * It resolves to 'changed', 'stale' (someone else was first) or 'failed'.
 */
export function useStatusChange() {
  const { transitionRecord } = useRecordTransition();
  const { haptics } = useServices();

  return async function changeStatus(entityType, record, transition) {
    try {
      await transitionRecord(entityType, record, transition);
    } catch (error) {
      showErrorToast(getErrorMessage(error), ERROR_DETAILS[error.code]);
      return error.code === 'stale_record' ? 'stale' : 'failed';
    }

    if (transition.to === 'rejected') {
      haptics.notifyWarning();
    } else {
      haptics.notifySuccess();
    }
    const statusText = getStatusLabel(transition.to).toLowerCase();
    showSuccessToast(
      `${RECORD_TYPES[entityType].label} ${statusText}`,
      record.number,
    );
    return 'changed';
  };
}
