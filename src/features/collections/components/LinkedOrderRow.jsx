import { CardRow } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useRecord } from '../../../hooks/useRecord';
import { getRecordName } from '../../records/utils/recordTypes';

/** The order that a collection pays for. `orderNumber` shows until the order has loaded. */
export function LinkedOrderRow({ orderId, orderNumber, ...rowProps }) {
  const { formatDay, formatTrimmedMoney } = useFormatters();
  const { record: order } = useRecord('order', orderId);

  if (!order) {
    return (
      <CardRow
        icon="receipt-outline"
        title={orderNumber ?? 'Order'}
        {...rowProps}
      />
    );
  }
  const amountText = formatTrimmedMoney(order.subtotal);
  return (
    <CardRow
      icon="receipt-outline"
      title={getRecordName('order', order)}
      subtitle={`${amountText} · ${formatDay(order.createdAt)}`}
      {...rowProps}
    />
  );
}
