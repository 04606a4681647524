import { useNavigation } from '@react-navigation/native';

import { getErrorMessage } from '../../../api/errorMessages';
import {
  Button,
  ButtonRow,
  showErrorToast,
  showSuccessToast,
  useConfirm,
} from '../../../components';
import { useRecordWrites } from '../../../hooks/useRecordWrites';
import { useRecordType } from '../hooks/useRecordType';

const EDIT_LABELS = { draft: 'Edit draft', rejected: 'Edit and resubmit' };

export function CreatorButtons({ entityType, record }) {
  const navigation = useNavigation();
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
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    } catch (error) {
      showErrorToast(getErrorMessage(error));
    }
  }

  return (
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
        onPress={() => navigation.navigate(formRoute, { id: record.id })}
      />
    </ButtonRow>
  );
}
