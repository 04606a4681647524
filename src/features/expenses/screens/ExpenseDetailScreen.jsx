import { Button, IconSquare } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePermissions } from '../../../hooks/usePermissions';
import { RecordDetail } from '../../records/components/RecordDetail';
import { RecordSummary } from '../../records/components/RecordSummary';
import { ExpenseDetails } from '../components/ExpenseDetails';
import { ReceiptSection } from '../components/ReceiptSection';
import { useAssignedVehicle } from '../hooks/useAssignedVehicle';
import { buildSubmitInput } from '../utils/expenseForm';
import { EXPENSE_CATEGORIES } from '../utils/expenseText';

export function ExpenseDetailScreen({ navigation }) {
  const { canCreateExpense } = usePermissions();
  const { getToday } = useFormatters();
  const vehicle = useAssignedVehicle();

  return (
    <RecordDetail
      entityType="expense"
      renderSummary={expense => (
        <RecordSummary
          entityType="expense"
          record={expense}
          title={EXPENSE_CATEGORIES[expense.category].label}
          amount={expense.amount}
          aside={
            <IconSquare icon={EXPENSE_CATEGORIES[expense.category].icon} />
          }
        />
      )}
      renderBody={expense => (
        <>
          <ExpenseDetails expense={expense} />
          <ReceiptSection expense={expense} />
        </>
      )}
      buildSubmitInput={expense =>
        buildSubmitInput(expense, { today: getToday(), vehicle })
      }
      renderFooter={expense =>
        canCreateExpense &&
        expense.status === 'rejected' && (
          <Button
            label="Copy to a new expense"
            icon="copy-outline"
            onPress={() =>
              navigation.navigate('ExpenseForm', { copyExpenseId: expense.id })
            }
          />
        )
      }
    />
  );
}
