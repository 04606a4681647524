import {
  Button,
  ButtonRow,
  DiscardButton,
  Form,
  Screen,
} from '../../../components';
import { spacing } from '../../../theme';
import { useRecordType } from '../hooks/useRecordType';
import { RejectionNotice } from './RecordNotices';

/** The screen around the fields of `recordForm`, a result of `useRecordForm`. */
export function RecordForm({ recordForm, title, footerContent, children }) {
  const { entityType, record, form, hasChanges, hasAutosaveFailed } =
    recordForm;
  const { noun, statuses } = useRecordType(entityType);
  const isRejected = record?.status === 'rejected';
  const canSaveDraft = statuses.includes('draft') && !record?.number;
  const autosaveText = hasAutosaveFailed
    ? 'Not saved on this phone'
    : 'Saved on this phone';

  return (
    <Screen
      title={title ?? `${record ? 'Edit' : 'New'} ${noun}`}
      subtitle={hasChanges ? autosaveText : record?.number}
      actions={
        hasChanges && <DiscardButton onDiscard={recordForm.discardChanges} />
      }
      footer={
        <>
          {footerContent}
          <ButtonRow>
            {canSaveDraft && (
              <Button
                label="Save draft"
                variant="secondary"
                onPress={recordForm.saveAsDraft}
              />
            )}
            <Button
              label={isRejected ? `Resubmit ${noun}` : `Submit ${noun}`}
              onPress={recordForm.submitRecord}
            />
          </ButtonRow>
        </>
      }
    >
      <Form form={form} gap={spacing.md}>
        {isRejected && <RejectionNotice reason={record.rejectionReason} />}
        {children}
      </Form>
    </Screen>
  );
}
