import { useNavigation } from '@react-navigation/native';

import { getErrorMessage, getFieldErrors } from '../../../api/errorMessages';
import { Button, showErrorToast, showSuccessToast } from '../../../components';
import { useRecordWrites } from '../../../hooks/useRecordWrites';
import { useServices } from '../../../services/ServicesContext';
import { useRecordType } from '../hooks/useRecordType';
import { getSaveMessage } from '../utils/recordTypes';

const BUSINESS_RULE_STATUS = 422;

/** Submits the draft `recordId` with the request body `input`. A broken rule opens its form. */
export function SubmitDraftButton({ entityType, recordId, input }) {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { saveRecord } = useRecordWrites(entityType);
  const { noun, label, formRoute } = useRecordType(entityType);

  function showRefusal(error) {
    const [fieldMessage] = Object.values(getFieldErrors(error));
    haptics.notifyWarning();
    if (error.code === 'price_changed' && navigation.isFocused()) {
      const { priceChanges } = error;
      navigation.navigate(formRoute, { id: recordId, priceChanges });
      return;
    }
    showErrorToast(fieldMessage ?? getErrorMessage(error));
    if (error.status === BUSINESS_RULE_STATUS && navigation.isFocused()) {
      navigation.navigate(formRoute, { id: recordId });
    }
  }

  async function submitDraft() {
    try {
      const { isQueued } = await saveRecord(recordId, input);
      haptics.notifySuccess();
      showSuccessToast(getSaveMessage(label, { isQueued, isSubmitted: true }));
    } catch (error) {
      showRefusal(error);
    }
  }

  return <Button label={`Submit ${noun}`} onPress={submitDraft} />;
}
