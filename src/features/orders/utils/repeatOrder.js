import { createLine } from './orderForm';
import { PLACED_STATUSES } from './orderStatuses';

const MAX_USUAL_PRODUCT_COUNT = 8;

function listNames(lines) {
  return lines.map(line => line.productName).join(', ');
}

/**
 * Returns the form lines that repeat `order` at the prices of `activeProducts`,
 * and a notice of what differs from it, or '' if nothing does.
 *
 * @param {import('../../../api/schema').components['schemas']['Order']} order
 * @param {import('../../../api/schema').components['schemas']['Product'][]} activeProducts
 */
export function repeatOrder(order, activeProducts) {
  const productsById = new Map(
    activeProducts.map(product => [product.id, product]),
  );
  const getProduct = line => productsById.get(line.productId);
  const availableLines = order.lines.filter(getProduct);
  const unavailableLines = order.lines.filter(line => !getProduct(line));
  const repricedLines = availableLines.filter(
    line => line.unitPrice !== getProduct(line).unitPrice,
  );

  const sentences = [
    repricedLines.length > 0 && `New price: ${listNames(repricedLines)}.`,
    unavailableLines.length > 0 &&
      `No longer sold: ${listNames(unavailableLines)}.`,
  ];
  return {
    lines: availableLines.map(line => createLine(getProduct(line), line.qty)),
    notice: sentences.filter(Boolean).join(' '),
  };
}

/** Returns the IDs of the products that `dealerId` orders most often, most frequent first. */
export function getUsualProductIds(orders, dealerId) {
  const orderCounts = new Map();
  const lines = orders
    .filter(
      order =>
        order.dealerId === dealerId && PLACED_STATUSES.includes(order.status),
    )
    .flatMap(order => order.lines);
  for (const { productId } of lines) {
    orderCounts.set(productId, (orderCounts.get(productId) ?? 0) + 1);
  }
  return [...orderCounts.keys()]
    .sort((a, b) => orderCounts.get(b) - orderCounts.get(a))
    .slice(0, MAX_USUAL_PRODUCT_COUNT);
}
