/** @type {import('./index').RecordType} */
export const collectionType = {
  path: '/collections',
  dashboardKey: 'collections',
  dateField: 'collectedOn',
  closedStatuses: ['confirmed'],
  unsentFields: { decidedBy: null },
  canRead: permissions => permissions.canSeeAmounts,
  affectsBalance: () => true,
  getAmount: collection => collection.amount,
  getSearchParts: collection => [
    collection.number,
    collection.dealerName,
    collection.reference,
  ],

  buildPreview: (input, { getDealerName, getOrder }) => ({
    dealerId: input.dealerId,
    dealerName: getDealerName(input.dealerId),
    orderId: input.orderId ?? null,
    orderNumber: getOrder(input.orderId)?.number ?? null,
    amount: input.amount,
    mode: input.mode,
    reference: input.reference ?? '',
    collectedOn: input.collectedOn,
    status: 'pending',
  }),
};
