import { IconLabel, SectionHeader } from '../../../components';
import { useReceiptUpload } from '../../../hooks/useReceiptUpload';
import { useSession } from '../../../hooks/useSession';
import { useReceiptPicker } from '../hooks/useReceiptPicker';
import { QueuedReceipt } from './QueuedReceipt';
import { ReceiptPicker } from './ReceiptPicker';
import { UploadedReceipt } from './UploadedReceipt';

/**
 * A detail's receipt. The creator can add a first one at any status, and replace a draft's.
 *
 * @param {{expense: import('../../../api/schema').components['schemas']['Expense']}} props
 */
export function ReceiptSection({ expense }) {
  const { user } = useSession();
  const receiptUpload = useReceiptUpload(expense.id);
  const picker = useReceiptPicker(receiptUpload.attachReceipt);
  const isCreator = expense.createdBy === user.id;
  const hasReceipt = Boolean(receiptUpload.upload ?? expense.receiptUrl);
  const canReplace = isCreator && hasReceipt && expense.status === 'draft';

  function renderReceipt() {
    if (receiptUpload.upload) {
      return <QueuedReceipt {...receiptUpload} />;
    }
    if (expense.receiptUrl) {
      return <UploadedReceipt receiptUrl={expense.receiptUrl} />;
    }
    return isCreator ? null : (
      <IconLabel icon="image-outline" text="No receipt attached" />
    );
  }

  return (
    <>
      <SectionHeader
        title="Receipt"
        actionLabel={canReplace ? 'Replace photo' : undefined}
        onAction={picker.openPicker}
      />
      <ReceiptPicker picker={picker}>{renderReceipt()}</ReceiptPicker>
    </>
  );
}
