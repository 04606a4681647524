import { AppText, Button, CardList, CardRow, Sheet } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';

/** Shows the old and new prices of a `price_changed` refusal. */
export function PriceChangeSheet({
  isOpen,
  onClose,
  priceChanges,
  previousSubtotal,
  currentSubtotal,
  acceptLabel,
  onAccept,
}) {
  const { formatMoney } = useFormatters();

  function renderChange(key, title, previousAmount, currentAmount) {
    return (
      <CardRow
        key={key}
        title={title}
        subtitle={`Was ${formatMoney(previousAmount)}`}
        value={formatMoney(currentAmount)}
      />
    );
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Prices have changed"
      footer={<Button label={acceptLabel} onPress={onAccept} />}
    >
      <AppText color="textSecondary">
        Head office changed these prices after you added the products. The order
        hasn&apos;t been sent.
      </AppText>
      <CardList>
        {priceChanges.map(change =>
          renderChange(
            change.productId,
            change.productName,
            change.previousPrice,
            change.currentPrice,
          ),
        )}
        {renderChange(
          'subtotal',
          'New subtotal',
          previousSubtotal,
          currentSubtotal,
        )}
      </CardList>
    </Sheet>
  );
}
