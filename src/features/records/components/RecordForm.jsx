import { DiscardButton, Form, Screen } from '../../../components';
import { spacing } from '../../../theme';
import { useRecordType } from '../hooks/useRecordType';
import { RecordFormFooter } from './RecordFormFooter';
import { RejectionNotice } from './RecordNotices';

/** The screen around the fields of `recordForm`, a result of `useRecordForm`. */
export function RecordForm({
  recordForm,
  title,
  submitLabel,
  footerContent,
  children,
}) {
  const { entityType, record, form, hasChanges, hasAutosaveFailed } =
    recordForm;
  const { noun } = useRecordType(entityType);
  const isRejected = record?.status === 'rejected';
  const autosaveText = hasAutosaveFailed
    ? 'Not saved on this phone'
    : 'Saved on this phone';

  return (
    <Screen
      title={title ?? `${record ? 'Edit' : 'New'} ${noun}`}
      subtitle={hasChanges ? autosaveText : record?.number}
      subtitleColor={hasAutosaveFailed ? 'error' : undefined}
      actions={
        hasChanges && (
          <DiscardButton
            isAutosaved={!hasAutosaveFailed}
            onDiscard={recordForm.discardChanges}
          />
        )
      }
      footer={
        <RecordFormFooter recordForm={recordForm} submitLabel={submitLabel}>
          {footerContent}
        </RecordFormFooter>
      }
    >
      <Form form={form} gap={spacing.md}>
        {isRejected && <RejectionNotice reason={record.rejectionReason} />}
        {children}
      </Form>
    </Screen>
  );
}
