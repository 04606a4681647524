import Big from 'big.js';

import { MAX_AMOUNT, MAX_UNIT_PRICE } from '../../../utils/fieldRules';
import { calculateLineTotal, sumAmounts } from '../../../utils/money';
import { parseDecimal } from '../../../utils/parseDecimal';

export const MAX_LINE_COUNT = 50;
export const MAX_NOTE_LENGTH = 1000;
const MAX_QUANTITY = 1_000_000;

/**
 * A line as the form holds it, with the numbers as typed.
 * @typedef {{productId: string, productName: string, unit: string, qty: string, unitPrice: string}} FormLine
 */

function parseQuantity(text) {
  return parseDecimal(text, { maxFractionDigits: 3 });
}

/**
 * @param {import('../../../api/schema').components['schemas']['Product']} product
 * @returns {FormLine}
 */
export function createLine(product, qty = 1) {
  return {
    productId: product.id,
    productName: product.name,
    unit: product.unit,
    qty: String(qty),
    unitPrice: product.unitPrice.toFixed(2),
  };
}

/** @param {import('../../../api/schema').components['schemas']['Order']} order */
export function getFormValues(order) {
  return {
    dealerId: order.dealerId,
    note: order.note,
    lines: order.lines.map(line => ({
      productId: line.productId,
      productName: line.productName,
      unit: line.unit,
      qty: line.qty === 0 ? '' : String(line.qty),
      unitPrice: line.unitPrice.toFixed(2),
    })),
  };
}

/** @returns {import('../../../api/schema').components['schemas']['OrderInput']} */
export function buildOrderInput(values) {
  return {
    dealerId: values.dealerId,
    lines: values.lines.map(line => ({
      productId: line.productId,
      qty: parseQuantity(line.qty).value ?? 0,
      unitPrice: parseDecimal(line.unitPrice).value,
    })),
    note: values.note.trim(),
    shouldSubmit: values.shouldSubmit,
  };
}

/** Returns 0 while the quantity or the price is not a number. */
export function getLineTotal({ qty, unitPrice }) {
  return calculateLineTotal(
    parseQuantity(qty).value ?? 0,
    parseDecimal(unitPrice).value ?? 0,
  );
}

/** @param {FormLine[]} lines */
export function getSubtotal(lines) {
  return sumAmounts(lines.map(getLineTotal));
}

/** Adds `step` to the typed quantity, unless that leaves the valid range. */
export function stepQuantity(text, step) {
  const nextQuantity = new Big(parseQuantity(text).value ?? 0).plus(step);
  return nextQuantity.gt(0) && nextQuantity.lte(MAX_QUANTITY)
    ? nextQuantity.toString()
    : text;
}

export function validateQuantity(text, values, formatLimit = String) {
  const { value, error } = parseQuantity(text);
  if (error) {
    return error;
  }
  if (value > MAX_QUANTITY) {
    return `Enter a quantity of ${formatLimit(MAX_QUANTITY)} or less`;
  }
  if (value < 0 || (values.shouldSubmit && !value)) {
    return 'Enter a quantity above 0';
  }
  return true;
}

export function validateUnitPrice(text, formatLimit = String) {
  const { value, error } = parseDecimal(text);
  if (error) {
    return error;
  }
  if (value === null || value < 0) {
    return 'Enter a price of 0 or more';
  }
  return (
    value <= MAX_UNIT_PRICE ||
    `Enter a price of ${formatLimit(MAX_UNIT_PRICE)} or less`
  );
}

/** @param {FormLine[]} lines */
export function validateLines(lines, values) {
  if (values.shouldSubmit && lines.length === 0) {
    return 'Add at least one product';
  }
  if (lines.length > MAX_LINE_COUNT) {
    return `An order holds up to ${MAX_LINE_COUNT} products. Remove ${lines.length - MAX_LINE_COUNT}.`;
  }
  return (
    getSubtotal(lines) <= MAX_AMOUNT ||
    'The subtotal is too large. Split this into smaller orders.'
  );
}

/**
 * Returns the request body that submits `order` unchanged, or null if the form would refuse it.
 *
 * @param {import('../../../api/schema').components['schemas']['Order']} order
 */
export function buildSubmitInput(order) {
  const values = { ...getFormValues(order), shouldSubmit: true };
  const results = [
    validateLines(values.lines, values),
    ...values.lines.map(line => validateQuantity(line.qty, values)),
  ];
  return results.every(result => result === true)
    ? buildOrderInput(values)
    : null;
}
