export const LONG_NAME =
  'Shri Siddhivinayak Krushi Seva Kendra and General Stores Ltd';
export const DEVANAGARI_NAME = 'श्री राम कृषि सेवा केंद्र आणि बी-बियाणे भंडार';
export const LARGE_AMOUNT = 999_999_999.99;

/** Alternates the two names over the rows of a list. */
export function getExtremeName(index) {
  return index % 2 === 0 ? LONG_NAME : DEVANAGARI_NAME;
}

/** Returns `order` with the longest names and the largest amounts that it must fit. */
export function withExtremeContent(order, index = 0) {
  const hasAmounts = order.subtotal !== undefined;
  return {
    ...order,
    version: order.version + 1,
    dealerName: getExtremeName(index),
    ...(hasAmounts && { subtotal: LARGE_AMOUNT }),
    lines: order.lines.map((line, lineIndex) => ({
      ...line,
      productName: getExtremeName(lineIndex + 1),
      qty: 999_999.999,
      ...(hasAmounts && { unitPrice: 1000, lineTotal: LARGE_AMOUNT }),
    })),
  };
}
