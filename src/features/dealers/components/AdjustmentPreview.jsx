import { useWatch } from 'react-hook-form';

import { CardList, DetailRow } from '../../../components';
import { useBalance } from '../../../hooks/useBalances';
import { useFormatters } from '../../../hooks/useFormatters';
import { sumAmounts } from '../../../utils/money';
import { getSignedAmount } from '../utils/adjustmentForm';

/** The dealer's outstanding amount, before and after the form's adjustment. */
export function AdjustmentPreview({ dealerId }) {
  const { formatMoney } = useFormatters();
  const balance = useBalance(dealerId);
  const amount = useWatch({ compute: getSignedAmount });
  if (!balance) {
    return null;
  }

  const { outstandingAmount } = balance;
  return (
    <CardList>
      <DetailRow
        label="Outstanding now"
        value={formatMoney(outstandingAmount)}
      />
      {amount !== 0 && (
        <DetailRow
          label="After this adjustment"
          value={formatMoney(sumAmounts([outstandingAmount, amount]))}
        />
      )}
    </CardList>
  );
}
