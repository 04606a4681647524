import { useWatch } from 'react-hook-form';

import { Banner } from '../../../components';
import { useBalance } from '../../../hooks/useBalances';
import { useFormatters } from '../../../hooks/useFormatters';
import { sumAmounts } from '../../../utils/money';
import { parseDecimal } from '../../../utils/parseDecimal';

/** Warns, without blocking, when the form's amount exceeds what its dealer owes. */
export function OverpaymentWarning() {
  const { formatTrimmedMoney } = useFormatters();
  const balance = useBalance(useWatch({ name: 'dealerId' }));
  const amount = parseDecimal(useWatch({ name: 'amount' })).value ?? 0;
  const owedAmount = balance?.outstandingAmount ?? 0;
  if (owedAmount <= 0 || amount <= owedAmount) {
    return null;
  }

  const excessAmount = sumAmounts([amount, -owedAmount]);
  return (
    <Banner
      message={`This is ${formatTrimmedMoney(excessAmount)} more than is outstanding. Check the amount.`}
    />
  );
}
