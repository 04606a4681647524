import { useFormatters } from '../../../hooks/useFormatters';
import { sumAmounts } from '../../../utils/money';
import { RecordCard } from '../../records/components/RecordCard';
import { getRecordName } from '../../records/utils/recordTypes';
import { useQuantityFormatter } from '../hooks/useQuantityFormatter';
import { summarizeProducts } from '../utils/orderText';

/**
 * With `productId`, the card shows that product's share of the order, which is
 * what the total of a list filtered by product adds up.
 *
 * @param {object} props
 * @param {import('../../../api/schema').components['schemas']['Order']} props.order
 * @param {string} [props.productId]
 * @param {() => void} [props.onPress]
 */
export function OrderCard({ order, productId, onPress }) {
  const { formatDay, formatTrimmedMoney } = useFormatters();
  const formatLineQuantity = useQuantityFormatter();

  function describeContents() {
    const lines = order.lines.filter(line => line.productId === productId);
    if (lines.length === 0) {
      return {
        amount: order.subtotal,
        summary: summarizeProducts(order.lines),
      };
    }
    const quantityText = lines.map(formatLineQuantity).join(' + ');
    if (order.subtotal === undefined) {
      return { summary: quantityText };
    }
    const totalText = formatTrimmedMoney(order.subtotal);
    return {
      amount: sumAmounts(lines.map(line => line.lineTotal)),
      summary: `${quantityText} · order total ${totalText}`,
    };
  }

  return (
    <RecordCard
      entityType="order"
      record={order}
      title={order.dealerName}
      subtitle={`${getRecordName('order', order)} · ${formatDay(order.createdAt)}`}
      onPress={onPress}
      {...describeContents()}
    />
  );
}
