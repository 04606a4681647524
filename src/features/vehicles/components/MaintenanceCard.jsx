import { useFormatters } from '../../../hooks/useFormatters';
import { getExpenseTitle } from '../../expenses/utils/expenseText';
import { RecordCard } from '../../records/components/RecordCard';

/**
 * `distanceKm` is the distance since the vehicle's previous maintenance, or null for its first.
 *
 * @param {object} props
 * @param {import('../../../api/schema').components['schemas']['Expense']} props.expense
 */
export function MaintenanceCard({ expense, distanceKm }) {
  const { formatDay, formatQuantity } = useFormatters();
  const reading = `${formatQuantity(expense.odometerKm)} km`;
  return (
    <RecordCard
      entityType="expense"
      record={expense}
      icon="build-outline"
      title={getExpenseTitle(expense)}
      subtitle={`${formatDay(expense.spentOn)} · ${expense.createdByName}`}
      amount={expense.amount}
      summary={
        distanceKm === null
          ? reading
          : `${reading} (+${formatQuantity(distanceKm)})`
      }
    />
  );
}
