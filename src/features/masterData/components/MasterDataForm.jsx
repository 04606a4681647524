import { Button, DiscardButton, Form, Screen } from '../../../components';
import { MASTER_DATA_TYPES } from '../utils/masterDataTypes';

/** The screen around the fields of `editor`, a result of `useMasterDataForm`. */
export function MasterDataForm({ editor, createLabel, children }) {
  const { type, item, form, hasChanges, hasAutosaveFailed } = editor;
  const { noun } = MASTER_DATA_TYPES[type];
  const unsavedText = hasAutosaveFailed
    ? 'Not saved on this phone'
    : 'Not saved yet';

  return (
    <Screen
      title={`${item ? 'Edit' : 'New'} ${noun}`}
      subtitle={hasChanges ? unsavedText : undefined}
      subtitleColor={hasAutosaveFailed ? 'error' : undefined}
      backIcon="close"
      actions={
        hasChanges && (
          <DiscardButton
            isAutosaved={!hasAutosaveFailed}
            onDiscard={editor.discardChanges}
          />
        )
      }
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
