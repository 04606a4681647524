import { StyleSheet, View } from 'react-native';

import {
  AppText,
  CardList,
  DetailRow,
  SectionHeader,
} from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing } from '../../../theme';
import { describeWork } from '../utils/expenseText';

/** @param {{expense: import('../../../api/schema').components['schemas']['Expense']}} props */
export function ExpenseDetails({ expense }) {
  const { formatDate, formatQuantity } = useFormatters();
  const { spentOn, subcategories, vehicleRegistration, odometerKm } = expense;

  return (
    <>
      <SectionHeader title="Details" />
      <CardList>
        <DetailRow
          label="Date"
          value={spentOn ? formatDate(spentOn) : 'Not set'}
        />
        {subcategories.length > 0 && (
          <DetailRow label="Work done" value={describeWork(subcategories)} />
        )}
        {vehicleRegistration && (
          <DetailRow label="Vehicle" value={vehicleRegistration} />
        )}
        {odometerKm !== null && (
          <DetailRow
            label="Odometer"
            value={`${formatQuantity(odometerKm)} km`}
          />
        )}
        {expense.description !== '' && (
          <View style={styles.description}>
            <AppText color="textSecondary">Description</AppText>
            <AppText selectable>{expense.description}</AppText>
          </View>
        )}
      </CardList>
    </>
  );
}

const styles = StyleSheet.create({
  description: { gap: spacing.xs },
});
