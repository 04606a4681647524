import { Banner, FormChipGroup, FormTextField } from '../../../components';
import { createOptionalTextRules } from '../../../utils/fieldRules';
import { AmountAndDateFields } from '../../records/components/AmountAndDateFields';
import { RecordForm } from '../../records/components/RecordForm';
import { RecordFormLoader } from '../../records/components/RecordFormLoader';
import { MaintenanceFields } from '../components/MaintenanceFields';
import { ReceiptField } from '../components/ReceiptField';
import { useExpenseForm } from '../hooks/useExpenseForm';
import {
  MAX_DESCRIPTION_LENGTH,
  MAX_EXPENSE_AGE_DAYS,
  MAX_EXPENSE_AMOUNT,
} from '../utils/expenseForm';
import { EXPENSE_CATEGORIES } from '../utils/expenseText';

const CATEGORY_OPTIONS = Object.entries(EXPENSE_CATEGORIES).map(
  ([value, { label }]) => ({ value, label }),
);

const DESCRIPTION_RULES = createOptionalTextRules(MAX_DESCRIPTION_LENGTH);

export function ExpenseFormScreen({ route }) {
  return (
    <RecordFormLoader
      entityType="expense"
      sourceId={route.params?.copyExpenseId}
    >
      {loaded => <ExpenseForm {...loaded} />}
    </RecordFormLoader>
  );
}

function ExpenseForm({ record, source, draft }) {
  const recordForm = useExpenseForm({ record, source, draft });

  return (
    <RecordForm recordForm={recordForm}>
      {source && <CopyNotice source={source} />}
      <FormChipGroup
        name="category"
        label="Category"
        options={CATEGORY_OPTIONS}
        rules={{ required: 'Choose a category' }}
      />
      <MaintenanceFields />
      <AmountAndDateFields
        dateName="spentOn"
        maxAmount={MAX_EXPENSE_AMOUNT}
        maxAgeDays={MAX_EXPENSE_AGE_DAYS}
      />
      <FormTextField
        name="description"
        label="Description (optional)"
        placeholder="What was it for?"
        multiline
        rules={DESCRIPTION_RULES}
      />
      <ReceiptField expense={record} />
    </RecordForm>
  );
}

function CopyNotice({ source }) {
  return (
    <Banner
      tone="info"
      icon="copy-outline"
      title={
        source.receiptUrl
          ? 'Copied from a rejected expense, without its receipt'
          : 'Copied from a rejected expense'
      }
      message={source.rejectionReason}
    />
  );
}
