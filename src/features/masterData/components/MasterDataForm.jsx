import { Button, DiscardButton, Form, Screen } from '../../../components';
import { MASTER_DATA_TYPES } from '../utils/masterDataTypes';

/** The screen around the fields of `editor`, a result of `useMasterDataForm`. */
export function MasterDataForm({ editor, createLabel, children }) {
  const { type, item, form, hasChanges } = editor;
  const { noun } = MASTER_DATA_TYPES[type];

  return (
    <Screen
      title={`${item ? 'Edit' : 'New'} ${noun}`}
      subtitle={hasChanges ? 'Not saved yet' : undefined}
      backIcon="close"
      actions={hasChanges && <DiscardButton onDiscard={editor.clearDraft} />}
      footer={
        <Button
          label={item ? 'Save changes' : (createLabel ?? `Add ${noun}`)}
          isBusy={form.formState.isSubmitting}
          onPress={editor.submitForm}
        />
      }
    >
      <Form form={form}>{children}</Form>
    </Screen>
  );
}
