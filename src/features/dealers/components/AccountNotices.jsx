import { Banner } from '../../../components';
import { useBalance } from '../../../hooks/useBalances';
import { useFormatters } from '../../../hooks/useFormatters';
import { useSession } from '../../../hooks/useSession';

/** @param {{dealer: import('../../../api/schema').components['schemas']['Dealer']}} props */
export function AccountNotices({ dealer }) {
  const { user } = useSession();
  const { formatTrimmedMoney } = useFormatters();
  const availableCredit = useBalance(dealer.id)?.availableCredit;
  const nextStep = user.role === 'dealer' ? ' Contact your supplier.' : '';

  return (
    <>
      {!dealer.active && (
        <Banner
          icon="ban-outline"
          message={`This account is deactivated, so it takes no new orders or payments.${nextStep}`}
        />
      )}
      {availableCredit < 0 && (
        <Banner
          tone="error"
          message={`${formatTrimmedMoney(-availableCredit)} over credit limit`}
        />
      )}
    </>
  );
}
