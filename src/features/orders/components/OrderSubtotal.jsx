import Big from 'big.js';
import { useWatch } from 'react-hook-form';

import { AppText, IconLabel, SplitRow } from '../../../components';
import { useBalance } from '../../../hooks/useBalances';
import { useFormatters } from '../../../hooks/useFormatters';
import { getSubtotal } from '../utils/orderForm';

/** The live subtotal, with a warning when it exceeds the dealer's available credit. */
export function OrderSubtotal({ control }) {
  const { formatMoney, formatTrimmedMoney } = useFormatters();
  const subtotal = useWatch({ control, name: 'lines', compute: getSubtotal });
  const dealerId = useWatch({ control, name: 'dealerId' });
  const availableCredit = useBalance(dealerId)?.availableCredit;
  const subtotalText = formatMoney(subtotal);
  const excessAmount =
    subtotal > 0 && availableCredit != null
      ? new Big(subtotal).minus(availableCredit).toNumber()
      : 0;

  return (
    <>
      {excessAmount > 0 && (
        <IconLabel
          icon="warning-outline"
          color="warning"
          text={`${formatTrimmedMoney(excessAmount)} over the credit limit`}
        />
      )}
      <SplitRow accessible accessibilityLabel={`Subtotal ${subtotalText}`}>
        <AppText color="textSecondary">Subtotal</AppText>
        <AppText variant="amount" isTabular>
          {subtotalText}
        </AppText>
      </SplitRow>
    </>
  );
}
