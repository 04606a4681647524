import { useNavigation } from '@react-navigation/native';
import {
  Button,
  Form,
  Screen,
  TextButton,
  useConfirm,
} from '../../../components';
import { MASTER_DATA_TYPES } from '../utils/masterDataTypes';

/** The screen around the fields of `editor`, a result of `useMasterDataForm`. */
export function MasterDataForm({ editor, createLabel, children }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { type, item, form, hasChanges } = editor;
  const { noun } = MASTER_DATA_TYPES[type];

  async function discardChanges() {
    const isConfirmed = await confirm({
      title: 'Discard what you entered?',
      message: 'To keep it for later, go back instead.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) {
      await editor.clearDraft();
      navigation.goBack();
    }
  }

  return (
    <Screen
      title={`${item ? 'Edit' : 'New'} ${noun}`}
      subtitle={hasChanges ? 'Not saved yet' : undefined}
      backIcon="close"
      actions={
        hasChanges && (
          <TextButton
            label="Discard"
            accessibilityLabel="Discard changes"
            onPress={discardChanges}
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
