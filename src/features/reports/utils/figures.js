const INDIAN_UNITS = [
  { size: 1e7, suffix: 'Cr' },
  { size: 1e5, suffix: 'L' },
  { size: 1e3, suffix: 'K' },
];
const INTERNATIONAL_UNITS = [
  { size: 1e9, suffix: 'B' },
  { size: 1e6, suffix: 'M' },
  { size: 1e3, suffix: 'K' },
];

/** Rounds a chart label to a few digits, without a symbol: "8.4L", "25K", "950". */
export function formatShortAmount(amount, currency) {
  const units = currency === 'INR' ? INDIAN_UNITS : INTERNATIONAL_UNITS;
  const rounded = Number(amount.toPrecision(3));
  const unit = units.find(({ size }) => rounded >= size);
  if (!unit) {
    return String(Math.round(amount));
  }
  return `${Number((rounded / unit.size).toFixed(1))}${unit.suffix}`;
}

export function formatShare(amount, total) {
  const percent = total > 0 ? (amount / total) * 100 : 0;
  return percent > 0 && percent < 1 ? '<1%' : `${Math.round(percent)}%`;
}

/** Returns the length of the bar for `amount` as a percentage. Any amount above 0 stays visible. */
export function getBarPercent(amount, maxAmount) {
  return amount > 0 ? Math.max(2, (amount / maxAmount) * 100) : 0;
}

export function getMaxAmount(groups) {
  return Math.max(0, ...groups.map(group => group.amount));
}
