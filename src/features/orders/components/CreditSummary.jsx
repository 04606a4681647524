import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AppText, Divider, ProgressBar, SplitRow } from '../../../components';
import { useBalance } from '../../../hooks/useBalances';
import { useFormatters } from '../../../hooks/useFormatters';
import { useDealer } from '../../../hooks/useMasterData';
import { spacing } from '../../../theme';

/** The chosen dealer's available credit, if they have a limit that the user may see. */
export function CreditSummary() {
  const { formatTrimmedMoney } = useFormatters();
  const dealerId = useWatch({ name: 'dealerId' });
  const creditLimit = useDealer(dealerId)?.creditLimit;
  const availableCredit = useBalance(dealerId)?.availableCredit;

  if (creditLimit == null || availableCredit == null) {
    return null;
  }

  const isOverLimit = availableCredit < 0;
  const label = isOverLimit ? 'Over the credit limit' : 'Credit available';
  const value = isOverLimit
    ? `by ${formatTrimmedMoney(-availableCredit)}`
    : `${formatTrimmedMoney(availableCredit)} of ${formatTrimmedMoney(creditLimit)}`;
  const availableShare =
    availableCredit > 0 ? Math.min(availableCredit / creditLimit, 1) : 0;

  return (
    <>
      <Divider />
      <SplitRow style={styles.row}>
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
        <AppText variant="label" color={isOverLimit ? 'error' : 'textPrimary'}>
          {value}
        </AppText>
      </SplitRow>
      <ProgressBar
        progress={isOverLimit ? 1 : availableShare}
        color={isOverLimit ? 'error' : 'brand'}
        accessibilityLabel={label}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: spacing.sm },
});
