import { useCloseScreen } from '../layout/useCloseScreen';
import { TextButton } from '../TextButton';
import { useConfirmDiscard } from './useConfirmDiscard';

/** The header action of an autosaved form. After a confirmation it awaits `onDiscard` and goes back. */
export function DiscardButton({ onDiscard }) {
  const closeScreen = useCloseScreen();
  const confirmDiscard = useConfirmDiscard();

  async function discardChanges() {
    if (await confirmDiscard('To keep it for later, go back instead.')) {
      await onDiscard();
      closeScreen();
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
