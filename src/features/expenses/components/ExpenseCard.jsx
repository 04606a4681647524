import { useFormatters } from '../../../hooks/useFormatters';
import { useSession } from '../../../hooks/useSession';
import { RecordCard } from '../../records/components/RecordCard';
import { EXPENSE_CATEGORIES, getExpenseTitle } from '../utils/expenseText';

/** @param {{expense: import('../../../api/schema').components['schemas']['Expense']}} props */
export function ExpenseCard({ expense }) {
  const { user } = useSession();
  const { formatDay } = useFormatters();
  const { icon } = EXPENSE_CATEGORIES[expense.category];
  const subtitleParts = [
    expense.createdBy !== user.id && expense.createdByName,
    expense.spentOn ? formatDay(expense.spentOn) : 'No date yet',
    expense.receiptUrl && 'Receipt',
  ];

  return (
    <RecordCard
      entityType="expense"
      record={expense}
      icon={icon}
      title={getExpenseTitle(expense)}
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
      amount={expense.amount}
      summary={
        expense.description || (expense.vehicleRegistration ?? 'No description')
      }
    />
  );
}
