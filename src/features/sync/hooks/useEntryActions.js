import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { getErrorMessage } from '../../../api/errorMessages';
import {
  showErrorToast,
  showSuccessToast,
  useConfirm,
} from '../../../components';
import { useSession } from '../../../hooks/useSession';
import {
  acceptCurrentPrices,
  discardEntry,
  retryEntry,
  suspendEntry,
} from '../../../store/queue/recoveryThunks';
import { getSaveMessage, RECORD_TYPES } from '../../records/utils/recordTypes';
import { getDiscardQuestion } from '../utils/entryText';
import { useCachedRecord, useEntries } from './useQueue';

function showError(error) {
  showErrorToast(getErrorMessage(error));
}

/** @param {import('../../../store/queue/entries').QueueEntry} entry */
export function useEntryActions(entry) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { user } = useSession();
  const entries = useEntries();
  const isOnServer = useCachedRecord(entry) !== null;
  const { detailRoute, formRoute } = RECORD_TYPES[entry.entityType];
  const params = { id: entry.recordId };

  async function confirmDiscard() {
    const isConfirmed = await confirm({
      ...getDiscardQuestion(entry, { entries, role: user.role, isOnServer }),
      confirmLabel: 'Discard',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(discardEntry(entry.id)).catch(showError);
    }
  }

  function acceptPrices() {
    return dispatch(acceptCurrentPrices(entry)).then(
      ({ isQueued }) =>
        showSuccessToast(
          getSaveMessage('Order', {
            isQueued,
            isSubmitted: entry.body.shouldSubmit,
          }),
        ),
      showError,
    );
  }

  return {
    openRecord: () => navigation.navigate(detailRoute, params),
    editRecord: () => navigation.navigate(formRoute, params),
    retryEntry: () => dispatch(retryEntry(entry.id)).catch(showError),
    suspendEntry: () => dispatch(suspendEntry(entry)).catch(showError),
    confirmDiscard,
    acceptPrices,
  };
}
