import { useController } from 'react-hook-form';

import { Button, ButtonRow } from '../../../components';
import { useReceiptUpload } from '../../../hooks/useReceiptUpload';
import { useFormPhotoStorage } from '../hooks/useFormPhotoStorage';
import { useReceiptPicker } from '../hooks/useReceiptPicker';
import { ReceiptCard } from './ReceiptCard';
import { ReceiptPicker } from './ReceiptPicker';
import { UploadedReceipt } from './UploadedReceipt';

/**
 * The form's `receipt`: a new photo, shown in place of the one that `expense` has.
 *
 * @param {{expense: import('../../../api/schema').components['schemas']['Expense']}} props
 */
export function ReceiptField({ expense }) {
  const { field } = useController({ name: 'receipt' });
  const { upload } = useReceiptUpload(expense?.id);
  const { getPhotoUri, storePhoto, deletePhoto } = useFormPhotoStorage();
  const picker = useReceiptPicker(async photo =>
    setPhoto(await storePhoto(photo)),
  );

  function setPhoto(photo) {
    deletePhoto(field.value);
    field.onChange(photo);
  }

  function renderReceipt() {
    const uri = field.value ? getPhotoUri(field.value) : upload?.uri;
    const buttons = (
      <ButtonRow>
        {field.value && (
          <Button
            label="Remove photo"
            variant="secondary"
            onPress={() => setPhoto(null)}
          />
        )}
        <Button
          label="Replace photo"
          variant="tonal"
          onPress={picker.openPicker}
        />
      </ButtonRow>
    );
    if (uri) {
      return <ReceiptCard uri={uri}>{buttons}</ReceiptCard>;
    }
    if (expense?.receiptUrl) {
      return (
        <UploadedReceipt receiptUrl={expense.receiptUrl}>
          {buttons}
        </UploadedReceipt>
      );
    }
    return null;
  }

  return <ReceiptPicker picker={picker}>{renderReceipt()}</ReceiptPicker>;
}
