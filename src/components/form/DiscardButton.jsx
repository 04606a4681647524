import { useNavigation } from '@react-navigation/native';
import { useConfirm } from '../sheets/ConfirmProvider';
import { TextButton } from '../TextButton';

/** The header action of an autosaved form. After a confirmation it awaits `onDiscard` and goes back. */
export function DiscardButton({ onDiscard }) {
  const navigation = useNavigation();
  const confirm = useConfirm();

  async function discardChanges() {
    const isConfirmed = await confirm({
      title: 'Discard what you entered?',
      message: 'To keep it for later, go back instead.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) {
      await onDiscard();
      navigation.goBack();
    }
  }

  return (
    <TextButton
      label="Discard"
      accessibilityLabel="Discard changes"
      onPress={discardChanges}
    />
  );
}
