import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing } from '../../../theme';

/** The count and the outstanding total of `list`, a result of `useDealerRows`. */
export function DealerTotals({ list: { items, outstandingAmount } }) {
  const { formatTrimmedMoney, formatCount } = useFormatters();

  return (
    <View accessible style={styles.row}>
      <AppText variant="label" color="textSecondary">
        {formatCount(items.length, 'dealer')}
      </AppText>
      {outstandingAmount !== null && (
        <AppText variant="label">
          {formatTrimmedMoney(outstandingAmount)} outstanding
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
