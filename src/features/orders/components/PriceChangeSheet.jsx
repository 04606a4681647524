import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Button,
  ButtonRow,
  CardList,
  CardRow,
  Sheet,
} from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing } from '../../../theme';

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
      footer={
        <ButtonRow>
          <Button label={acceptLabel} onPress={onAccept} />
        </ButtonRow>
      }
    >
      <View style={styles.content}>
        <AppText color="textSecondary">
          Head office changed these prices after you added the products. The
          order hasn&apos;t been sent.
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
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
