import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing } from '../../../theme';
import { getSubtotal } from '../utils/orderForm';

export function OrderSubtotal({ control }) {
  const { formatMoney } = useFormatters();
  const subtotal = useWatch({ control, name: 'lines', compute: getSubtotal });
  const subtotalText = formatMoney(subtotal);

  return (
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
