import Big from 'big.js';

const CURRENCY_SYMBOLS = { INR: '₹', USD: '$', EUR: '€', GBP: '£' };
const INDIAN_GROUP_BOUNDARY = /\B(?=(\d{2})*\d{3}$)/g;
const THOUSANDS_GROUP_BOUNDARY = /\B(?=(\d{3})+$)/g;

export function calculateLineTotal(qty, unitPrice) {
  return Big(qty).times(unitPrice).round(2, Big.roundHalfUp).toNumber();
}

export function sumAmounts(amounts) {
  return amounts.reduce((sum, amount) => sum.plus(amount), Big(0)).toNumber();
}

/** @param {{qty: number|string, unitPrice: number|string}[]} lines */
export function calculateSubtotal(lines) {
  return sumAmounts(
    lines.map(line => calculateLineTotal(line.qty, line.unitPrice)),
  );
}

/** Returns `lines` at the current prices from a `price_changed` refusal. */
export function applyCurrentPrices(lines, priceChanges) {
  const currentPrices = new Map(
    priceChanges.map(change => [change.productId, change.currentPrice]),
  );
  return lines.map(line => ({
    ...line,
    unitPrice: currentPrices.get(line.productId) ?? line.unitPrice,
  }));
}

/** Returns the symbol, or the ISO 4217 code of a currency without one. */
export function getCurrencySymbol(currency) {
  return CURRENCY_SYMBOLS[currency] ?? currency;
}

function groupDigits(decimalText, currency) {
  const [integerDigits, fractionDigits] = decimalText.split('.');
  const boundary =
    currency === 'INR' ? INDIAN_GROUP_BOUNDARY : THOUSANDS_GROUP_BOUNDARY;
  const groupedDigits = integerDigits.replace(boundary, ',');
  return fractionDigits ? `${groupedDigits}.${fractionDigits}` : groupedDigits;
}

/** Formats `amount` without a symbol: "1,25,000.50". */
export function formatAmount(
  amount,
  currency,
  { shouldOmitZeroFraction = false } = {},
) {
  const text = groupDigits(Big(amount).toFixed(2, Big.roundHalfUp), currency);
  return shouldOmitZeroFraction ? text.replace(/\.00$/, '') : text;
}

/** Formats `amount` with its sign and symbol: "-₹1,25,000.50", "KES 500.00". */
export function formatMoney(amount, currency, options) {
  const sign = Big(amount).lt(0) ? '-' : '';
  const prefix = CURRENCY_SYMBOLS[currency] ?? `${currency}\u00a0`;
  return sign + prefix + formatAmount(Big(amount).abs(), currency, options);
}

/** Formats `qty` without trailing zeros, grouped like amounts in `currency`. */
export function formatQuantity(qty, currency) {
  return groupDigits(Big(qty).toFixed(), currency);
}

/** Formats `count` with a `noun` whose plural ends in "s": "1 row", "2,000 rows". */
export function formatCount(count, noun, currency) {
  return `${formatQuantity(count, currency)} ${noun}${count === 1 ? '' : 's'}`;
}
