import { useFormatters } from '../../../hooks/useFormatters';
import { useSession } from '../../../hooks/useSession';
import { sumAmounts } from '../../../utils/money';
import { RecordCard } from '../../records/components/RecordCard';
import {
  describeCreator,
  getRecordName,
} from '../../records/utils/recordTypes';
import { useQuantityFormatter } from '../hooks/useQuantityFormatter';
import { summarizeProducts } from '../utils/orderText';

/**
 * Leads with the dealer, or with the products where every order is the same dealer's:
 * for a dealer user, and in a list filtered by `dealerId`. With `productId`, the card
 * shows that product's share of the order, which is what the list's total adds up.
 *
 * @param {object} props
 * @param {import('../../../api/schema').components['schemas']['Order']} props.order
 * @param {{dealerId?: string, productId?: string}} [props.filters] The fixed filters of the list.
 * @param {() => void} [props.onPress]
 */
export function OrderCard({ order, filters = {}, onPress }) {
  const { user } = useSession();
  const { formatDay } = useFormatters();
  const productShare = useProductShare(order, filters.productId);
  const isSingleDealer = Boolean(user.dealerId ?? filters.dealerId);
  const productText = summarizeProducts(order.lines);

  return (
    <RecordCard
      entityType="order"
      record={order}
      title={isSingleDealer ? productText : order.dealerName}
      subtitle={`${getRecordName('order', order)} · ${formatDay(order.createdAt)}`}
      amount={order.subtotal}
      summary={isSingleDealer ? describeCreator(order, user) : productText}
      onPress={onPress}
      {...productShare}
    />
  );
}

/** Returns the `amount` and `summary` of the lines with `productId`, or null if there are none. */
function useProductShare(order, productId) {
  const { formatTrimmedMoney } = useFormatters();
  const formatLineQuantity = useQuantityFormatter();
  const lines = order.lines.filter(line => line.productId === productId);
  if (lines.length === 0) {
    return null;
  }

  const quantityText = lines.map(formatLineQuantity).join(' + ');
  if (order.subtotal === undefined) {
    return { summary: quantityText };
  }
  return {
    amount: sumAmounts(lines.map(line => line.lineTotal)),
    summary: `${quantityText} · order total ${formatTrimmedMoney(order.subtotal)}`,
  };
}
