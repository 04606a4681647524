import Big from 'big.js';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText, IconLabel } from '../../../components';
import { useBalance } from '../../../hooks/useBalances';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing } from '../../../theme';
import { getSubtotal } from '../utils/orderForm';

/** The live subtotal, with a warning when it exceeds the dealer's available credit. */
export function OrderSubtotal({ control }) {
  const { formatMoney, formatTrimmedMoney } = useFormatters();
  const subtotal = useWatch({ control, name: 'lines', compute: getSubtotal });
  const dealerId = useWatch({ control, name: 'dealerId' });
  const availableCredit = useBalance(dealerId)?.availableCredit;
  const subtotalText = formatMoney(subtotal);
  const excess =
    subtotal > 0 && availableCredit != null
      ? new Big(subtotal).minus(availableCredit).toNumber()
      : 0;

  return (
    <>
      {excess > 0 && (
        <IconLabel
          icon="warning-outline"
          color="warning"
          text={`${formatTrimmedMoney(excess)} over the credit limit`}
        />
      )}
      <View
        accessible
        accessibilityLabel={`Subtotal ${subtotalText}`}
        style={styles.row}
      >
        <AppText color="textSecondary">Subtotal</AppText>
        <AppText variant="amount" isTabular>
          {subtotalText}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
