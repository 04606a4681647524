import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useSession } from '../../../hooks/useSession';
import { spacing } from '../../../theme';

/** The count and the outstanding total of `list`, a result of `useDealerRows`. */
export function DealerTotals({ list: { items, outstandingAmount } }) {
  const { user } = useSession();
  const { formatTrimmedMoney, formatCount } = useFormatters();
  // A rep's total covers their own dealers only.
  const ownCount = items.filter(row => row.dealer.repId === user.id).length;
  const otherCount = items.length - ownCount;

  return (
    <View accessible style={styles.row}>
      <AppText variant="label" color="textSecondary">
        {ownCount > 0 && otherCount > 0
          ? `${ownCount} yours · ${formatCount(otherCount, 'other')}`
          : formatCount(items.length, 'dealer')}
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
