/** Returns "3 Jan – 8 Jan", a single day, or '' without dates. */
export function describeDateRange({ from, to }, formatDay) {
  return [...new Set([from, to])]
    .filter(Boolean)
    .map(date => formatDay(date))
    .join(' – ');
}
