import { useNavigation } from '@react-navigation/native';

import { getErrorMessage } from '../../../api/errorMessages';
import {
  Button,
  ButtonRow,
  showErrorToast,
  showSuccessToast,
  useCloseScreen,
  useConfirm,
} from '../../../components';
import { useRecordWrites } from '../../../hooks/useRecordWrites';
import { useRecordType } from '../hooks/useRecordType';
import { SubmitDraftButton } from './SubmitDraftButton';

const EDIT_LABELS = { draft: 'Edit draft', rejected: 'Edit and resubmit' };

/**
 * `submitInput` is the request body that submits `record`, if it is a complete draft.
 *
 * @param {object} props
 * @param {import('../utils/recordTypes').WorkflowRecord} props.record
 */
export function CreatorButtons({ entityType, record, submitInput }) {
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const confirm = useConfirm();
  const { deleteRecord } = useRecordWrites(entityType);
  const { noun, formRoute } = useRecordType(entityType);

  async function deleteAfterConfirmation() {
    const isConfirmed = await confirm({
      title: `Delete this ${noun}?`,
      message: "This can't be undone.",
      confirmLabel: `Delete ${noun}`,
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await deleteRecord(record.id);
      showSuccessToast('Draft deleted');
      closeScreen();
    } catch (error) {
      showErrorToast(getErrorMessage(error));
    }
  }

  return (
    <>
      <ButtonRow>
        {record.allowedActions.includes('delete') && (
          <Button
            label="Delete"
            icon="trash-outline"
            variant="danger"
            onPress={deleteAfterConfirmation}
          />
        )}
        <Button
          label={EDIT_LABELS[record.status] ?? 'Edit'}
          icon="create-outline"
          variant={submitInput ? 'secondary' : 'primary'}
          onPress={() => navigation.navigate(formRoute, { id: record.id })}
        />
      </ButtonRow>
      {submitInput && (
        <SubmitDraftButton
          entityType={entityType}
          recordId={record.id}
          input={submitInput}
        />
      )}
    </>
  );
}
