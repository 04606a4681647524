import { getDocumentStatus } from '../../documents/utils/documentStatus';
import { describeQuantity } from './orderText';

/**
 * Returns the content of an order's PDF. An order without a subtotal, as a factory
 * manager receives it, has no price columns and no total.
 *
 * @param {import('../../../api/schema').components['schemas']['Order']} order
 */
export function buildOrderDocument(order, formatters) {
  const { formatDate, formatMoney, formatQuantity } = formatters;
  const hasAmounts = order.subtotal !== undefined;
  const amountColumns = [
    { label: 'Unit price', isNumeric: true },
    { label: 'Amount', isNumeric: true },
  ];

  return {
    name: order.number ?? `Order for ${order.dealerName}`,
    title: 'Order',
    number: order.number,
    status: getDocumentStatus('order', order),
    facts: [
      { label: 'Dealer', value: order.dealerName },
      { label: 'Date', value: formatDate(order.createdAt) },
      { label: 'Placed by', value: order.createdByName },
    ],
    table: {
      columns: [
        { label: 'Product' },
        { label: 'Quantity', isNumeric: true },
        ...(hasAmounts ? amountColumns : []),
      ],
      rows: order.lines.map(line => [
        line.productName,
        describeQuantity(line, formatQuantity),
        ...(hasAmounts
          ? [formatMoney(line.unitPrice), formatMoney(line.lineTotal)]
          : []),
      ]),
    },
    totals: hasAmounts
      ? [{ label: 'Total', value: formatMoney(order.subtotal) }]
      : undefined,
    note: order.note,
  };
}
