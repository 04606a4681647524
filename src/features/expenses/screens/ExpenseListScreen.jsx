import { usePermissions } from '../../../hooks/usePermissions';
import { RecordList } from '../../records/components/RecordList';
import { ExpenseCard } from '../components/ExpenseCard';

export function ExpenseListScreen() {
  const { isAdmin, canCreateExpense } = usePermissions();

  return (
    <RecordList
      entityType="expense"
      searchPlaceholder={isAdmin ? 'Rep or description' : 'Search descriptions'}
      emptyMessage={
        isAdmin
          ? 'Expenses that your reps claim will appear here.'
          : 'Claim what you spend on travel, food, lodging and your vehicle.'
      }
      canCreate={canCreateExpense}
      renderRecord={expense => <ExpenseCard expense={expense} />}
    />
  );
}
