import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Button, Card, CardRow, useIsCompact } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePermissions } from '../../../hooks/usePermissions';
import { useRecordList } from '../../../hooks/useRecordList';
import { spacing } from '../../../theme';
import { PLACED_STATUSES } from '../../orders/utils/orderStatuses';
import { summarizeProducts } from '../../orders/utils/orderText';

/**
 * The dealer's latest order, with a button that repeats it.
 *
 * @param {{dealer: import('../../../api/schema').components['schemas']['Dealer']}} props
 */
export function LastOrderCard({ dealer }) {
  const navigation = useNavigation();
  const { formatDay } = useFormatters();
  const isCompact = useIsCompact();
  const { canCreateOrder } = usePermissions();
  const [order] = useRecordList('order', {
    dealerId: dealer.id,
    status: PLACED_STATUSES,
  }).records;
  if (!order) {
    return null;
  }

  return (
    <Card style={[styles.card, !isCompact && styles.row]}>
      <View style={!isCompact && styles.order}>
        <CardRow
          icon="receipt-outline"
          title="Last order"
          subtitle={`${formatDay(order.createdAt)} · ${summarizeProducts(order.lines)}`}
          onPress={() => navigation.navigate('OrderDetail', { id: order.id })}
        />
      </View>
      {canCreateOrder && dealer.active && (
        <Button
          label="Repeat"
          accessibilityLabel="Repeat last order"
          variant="tonal"
          style={styles.repeatButton}
          onPress={() =>
            navigation.navigate('OrderForm', { repeatOrderId: order.id })
          }
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  order: { flex: 1 },
  repeatButton: { paddingHorizontal: spacing.md },
});
