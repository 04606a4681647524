import { IconButton } from '../../../components';
import { useShareDocument } from '../hooks/useShareDocument';

/** A header button. `buildDocument` returns the argument of `useShareDocument`. */
export function ShareDocumentButton({ buildDocument }) {
  const shareDocument = useShareDocument();

  return (
    <IconButton
      icon="share-outline"
      accessibilityLabel="Share as PDF"
      onPress={() => shareDocument(buildDocument())}
    />
  );
}
