/** Returns "1 bag", "1,200 bags" or "20 kg". */
export function describeQuantity({ qty, unit }, formatQuantity) {
  const unitLabel = unit === 'bag' && qty !== 1 ? 'bags' : unit;
  return `${formatQuantity(qty)} ${unitLabel}`;
}

/**
 * Names an order's products in a few words: "Urea and 2 more".
 *
 * @param {import('../../../api/schema').components['schemas']['OrderLine'][]} lines
 */
export function summarizeProducts(lines) {
  if (lines.length === 0) {
    return 'No items yet';
  }
  if (lines.length <= 2) {
    return lines.map(line => line.productName).join(', ');
  }
  return `${lines[0].productName} and ${lines.length - 1} more`;
}
