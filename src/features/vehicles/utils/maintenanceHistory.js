/**
 * Sorts maintenance expenses by reading, highest first, since claims are not always made in the
 * order of the work. Each gets the distance from the next lower reading.
 *
 * @param {import('../../../api/schema').components['schemas']['Expense'][]} expenses
 */
export function buildMaintenanceHistory(expenses) {
  const sortedExpenses = [...expenses].sort(
    (a, b) => b.odometerKm - a.odometerKm,
  );
  return sortedExpenses.map((expense, index) => {
    const previousExpense = sortedExpenses[index + 1];
    return {
      id: expense.id,
      expense,
      distanceKm: previousExpense
        ? expense.odometerKm - previousExpense.odometerKm
        : null,
    };
  });
}
