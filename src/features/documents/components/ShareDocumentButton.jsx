import { IconButton, useGuardedPress } from '../../../components';
import { useShareDocument } from '../hooks/useShareDocument';

/** A header button. `buildDocument` returns the argument of `useShareDocument`. */
export function ShareDocumentButton({ buildDocument }) {
  const shareDocument = useShareDocument();
  const share = useGuardedPress(() => shareDocument(buildDocument()));

  return (
    <IconButton
      icon="share-outline"
      accessibilityLabel="Share as PDF"
      isDisabled={share.isPending}
      onPress={() => void share.handlePress()}
    />
  );
}
