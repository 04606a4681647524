import { Banner, EmptyState, IconLabel } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useSession } from '../../../hooks/useSession';
import { AccountSkeleton } from './AccountSkeleton';
import { AgeingCard } from './AgeingCard';
import { BalanceSummary } from './BalanceSummary';
import { SectionError } from './SectionError';

/**
 * The dealer's balance and ageing, or why they are missing. `balances` is the result of `useBalances`.
 *
 * @param {object} props
 * @param {import('../../../api/schema').components['schemas']['Dealer']} props.dealer
 */
export function AccountFigures({ dealer, balances }) {
  const isOnline = useIsOnline();
  const { formatDateTime } = useFormatters();
  const balance = balances.balancesByDealerId.get(dealer.id);

  if (!balance) {
    return <MissingBalance dealer={dealer} balances={balances} />;
  }
  return (
    <>
      <BalanceSummary dealer={dealer} balance={balance} />
      {!isOnline && balances.updatedAt && (
        <IconLabel
          icon="time-outline"
          variant="caption"
          text={`Figures as of ${formatDateTime(balances.updatedAt)}`}
        />
      )}
      {balance.outstandingAmount > 0 && (
        <AgeingCard buckets={balance.ageingBuckets} />
      )}
    </>
  );
}

function MissingBalance({ dealer, balances }) {
  const { user } = useSession();

  if (user.role === 'rep' && dealer.repId !== user.id) {
    return (
      <EmptyState
        icon="lock-closed-outline"
        tone="neutral"
        title="Not one of your dealers"
        message="You can take orders and collect payments here. Only the dealer's own rep sees the balance."
      />
    );
  }
  if (balances.isLoading) {
    return <AccountSkeleton />;
  }
  if (balances.error) {
    return (
      <SectionError
        noun="balance"
        error={balances.error}
        onRetry={balances.refresh}
      />
    );
  }
  return (
    <Banner
      tone="neutral"
      icon="time-outline"
      message="The balance hasn't loaded yet."
      actionLabel="Try again"
      onAction={balances.refresh}
    />
  );
}
