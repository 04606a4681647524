/** @type {import('./index').RecordType} */
export const expenseType = {
  path: '/expenses',
  dashboardKey: 'expenses',
  dateField: 'spentOn',
  closedStatuses: ['approved', 'rejected'],
  unsentFields: { decidedBy: null, receiptUrl: null },
  canRead: permissions => permissions.canSeeExpenses,
  affectsBalance: () => false,
  getAmount: expense => expense.amount ?? 0,
  getSearchParts: expense => [expense.description, expense.createdByName],

  buildPreview: (input, { user }) => ({
    category: input.category,
    subcategories: input.subcategories ?? [],
    vehicleId: input.vehicleId ?? null,
    vehicleRegistration:
      user.vehicle && user.vehicle.id === input.vehicleId
        ? user.vehicle.registration
        : null,
    odometerKm: input.odometerKm ?? null,
    amount: input.amount ?? null,
    spentOn: input.spentOn ?? null,
    description: input.description ?? '',
    status: input.shouldSubmit ? 'submitted' : 'draft',
  }),
};
