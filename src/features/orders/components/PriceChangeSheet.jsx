import { AppText, Button, Card, Sheet } from '../../../components';
import { PriceChanges } from '../../sync/components/PriceChanges';

/** Asks the user to accept `refusal`, the `{input, priceChanges}` of a `price_changed`. */
export function PriceChangeSheet({ isOpen, onClose, refusal, onAccept }) {
  if (!refusal) {
    return null;
  }
  const { input, priceChanges } = refusal;

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Prices have changed"
      footer={
        <Button
          label={input.shouldSubmit ? 'Accept and submit' : 'Accept and save'}
          onPress={onAccept}
        />
      }
    >
      <AppText color="textSecondary">
        Head office changed these prices after you added the products. The order
        hasn&apos;t been sent.
      </AppText>
      <Card>
        <PriceChanges lines={input.lines} priceChanges={priceChanges} />
      </Card>
    </Sheet>
  );
}
