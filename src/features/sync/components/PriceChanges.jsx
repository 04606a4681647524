import { StyleSheet, View } from 'react-native';

import { AppText, Divider, Icon } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing } from '../../../theme';
import { applyCurrentPrices, calculateSubtotal } from '../../../utils/money';

/**
 * The old and new prices of an order refused with `price_changed`, and its new total.
 *
 * @param {object} props
 * @param {import('../../../api/schema').components['schemas']['OrderLine'][]} props.lines
 * @param {import('../../../api/schema').components['schemas']['PriceChange'][]} props.priceChanges
 */
export function PriceChanges({ lines, priceChanges }) {
  const currentLines = applyCurrentPrices(lines, priceChanges);
  return (
    <View style={styles.list}>
      {priceChanges.map(change => (
        <PriceRow
          key={change.productId}
          label={`Price of ${change.productName}`}
          previousAmount={change.previousPrice}
          currentAmount={change.currentPrice}
        />
      ))}
      <Divider style={styles.divider} />
      <PriceRow
        label="Order subtotal"
        previousAmount={calculateSubtotal(lines)}
        currentAmount={calculateSubtotal(currentLines)}
      />
    </View>
  );
}

function PriceRow({ label, previousAmount, currentAmount }) {
  const { formatMoney } = useFormatters();
  const previousText = formatMoney(previousAmount);
  const currentText = formatMoney(currentAmount);
  return (
    <View
      accessible
      accessibilityLabel={`${label}: was ${previousText}, now ${currentText}`}
      style={styles.row}
    >
      <AppText style={styles.label}>{label}</AppText>
      <View style={styles.amounts}>
        <AppText
          variant="caption"
          color="textSecondary"
          style={styles.previous}
        >
          {previousText}
        </AppText>
        <Icon isInline name="arrow-forward" size={14} color="textSecondary" />
        <AppText variant="bodyStrong" isTabular>
          {currentText}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  divider: { marginVertical: 0 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  label: { flexGrow: 1, flexShrink: 1 },
  amounts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
  },
  previous: { textDecorationLine: 'line-through' },
});
