import { useWatch } from 'react-hook-form';

import { AppText, CardFooter } from '../../../components';
import { useBalance } from '../../../hooks/useBalances';
import { useFormatters } from '../../../hooks/useFormatters';

/** What the form's dealer owes, if the user may see it. */
export function OutstandingRow() {
  const { formatTrimmedMoney } = useFormatters();
  const balance = useBalance(useWatch({ name: 'dealerId' }));
  if (!balance) {
    return null;
  }

  const { outstandingAmount } = balance;
  return (
    <CardFooter
      text={outstandingAmount < 0 ? 'Paid in advance' : 'Outstanding'}
      right={
        <AppText variant="label">
          {formatTrimmedMoney(Math.abs(outstandingAmount))}
        </AppText>
      }
    />
  );
}
