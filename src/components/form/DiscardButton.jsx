import { MAX_HEADER_FONT_SCALE } from '../../theme';
import { useCloseScreen } from '../layout/useCloseScreen';
import { TextButton } from '../TextButton';
import { useConfirmDiscard } from './useConfirmDiscard';

/** The header action of an autosaved form. After a confirmation it awaits `onDiscard` and goes back. */
export function DiscardButton({ isAutosaved = true, onDiscard }) {
  const closeScreen = useCloseScreen();
  const confirmDiscard = useConfirmDiscard();

  async function discardChanges() {
    const message = isAutosaved
      ? 'To keep it for later, go back instead.'
      : undefined;
    if (await confirmDiscard(message)) {
      await onDiscard();
      closeScreen();
    }
  }

  return (
    <TextButton
      label="Discard"
      accessibilityLabel="Discard changes"
      textProps={{ maxFontSizeMultiplier: MAX_HEADER_FONT_SCALE }}
      onPress={discardChanges}
    />
  );
}
