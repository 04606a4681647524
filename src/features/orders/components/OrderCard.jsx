import { useFormatters } from '../../../hooks/useFormatters';
import { RecordCard } from '../../records/components/RecordCard';
import { getRecordName } from '../../records/utils/recordTypes';
import { summarizeProducts } from '../utils/orderText';

/** @param {{order: import('../../../api/schema').components['schemas']['Order'], onPress?: () => void}} props */
export function OrderCard({ order, onPress }) {
  const { formatDay } = useFormatters();

  return (
    <RecordCard
      entityType="order"
      record={order}
      onPress={onPress}
      title={order.dealerName}
      subtitle={`${getRecordName('order', order)} · ${formatDay(order.createdAt)}`}
      amount={order.subtotal}
      summary={summarizeProducts(order.lines)}
    />
  );
}
