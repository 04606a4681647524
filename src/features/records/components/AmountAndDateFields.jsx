import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import {
  FormDateField,
  FormTextField,
  getDecimalKeyboardType,
  useIsCompact,
} from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing } from '../../../theme';
import { addDays } from '../../../utils/dates';
import { MAX_AMOUNT } from '../../../utils/fieldRules';
import { parseDecimal } from '../../../utils/parseDecimal';
import { validateAmount, validateDate } from '../utils/amountAndDateRules';

// The number pad has no comma, and an extra zero is easy to miss among this many digits.
const UNGROUPED_DIGITS_PATTERN = /\d{5}/;

function isDraft(values) {
  return values.shouldSubmit === false;
}

/** The form's `amount`, and its calendar date `dateName`, which is never in the future. */
export function AmountAndDateFields({
  dateName,
  maxAmount = MAX_AMOUNT,
  maxAgeDays,
}) {
  const { currencySymbol, getToday, formatTrimmedMoney } = useFormatters();
  const isCompact = useIsCompact();
  const today = getToday();
  const fieldStyle = !isCompact && styles.field;
  const amountText = useWatch({ name: 'amount' });
  const ungroupedAmount =
    UNGROUPED_DIGITS_PATTERN.test(amountText) && parseDecimal(amountText).value;

  const amountRules = {
    validate: (text, values) =>
      validateAmount(text, {
        isRequired: !isDraft(values),
        maxAmount,
        maxAmountText: formatTrimmedMoney(maxAmount),
      }),
  };
  const dateRules = {
    validate: (date, values) =>
      isDraft(values) || validateDate(date, { today: getToday(), maxAgeDays }),
  };

  return (
    <View style={[styles.fields, !isCompact && styles.row]}>
      <FormTextField
        name="amount"
        label="Amount"
        hint={
          ungroupedAmount
            ? `That is ${formatTrimmedMoney(ungroupedAmount)}`
            : undefined
        }
        prefix={currencySymbol}
        keyboardType={getDecimalKeyboardType()}
        returnKeyType="done"
        rules={amountRules}
        containerStyle={fieldStyle}
      />
      <FormDateField
        name={dateName}
        label="Date"
        today={today}
        minDate={maxAgeDays && addDays(today, -maxAgeDays)}
        maxDate={today}
        rules={dateRules}
        containerStyle={fieldStyle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  field: { flexGrow: 1, flexBasis: 150 },
});
