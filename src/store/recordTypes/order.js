import { calculateLineTotal, calculateSubtotal } from '../../utils/money';

function findPreviousLine(previous, productId) {
  return previous?.lines.find(line => line.productId === productId);
}

function buildLine({ productId, qty, unitPrice }, { productsById, previous }) {
  const product = productsById.get(productId);
  const previousLine = findPreviousLine(previous, productId);
  const price = unitPrice ?? product?.unitPrice ?? 0;
  return {
    productId,
    productName: product?.name ?? previousLine?.productName ?? '',
    unit: product?.unit ?? previousLine?.unit ?? '',
    qty,
    unitPrice: price,
    lineTotal: calculateLineTotal(qty, price),
  };
}

/** @type {import('./index').RecordType} */
export const orderType = {
  path: '/orders',
  dashboardKey: 'orders',
  dateField: 'createdAt',
  closedStatuses: ['delivered'],
  unsentFields: { approvedBy: null, approvedAt: null },
  canRead: () => true,
  affectsBalance: order => Boolean(order.approvedAt),
  getAmount: order => order.subtotal,
  getSearchParts: order => [
    order.number,
    order.dealerName,
    ...order.lines.map(line => line.productName),
  ],

  buildPreview(input, context) {
    const lines = (input.lines ?? []).map(line => buildLine(line, context));
    return {
      dealerId: input.dealerId,
      dealerName: context.getDealerName(input.dealerId),
      lines,
      subtotal: calculateSubtotal(lines),
      note: input.note ?? '',
      status: input.shouldSubmit ? 'submitted' : context.unsubmittedStatus,
    };
  },
};
