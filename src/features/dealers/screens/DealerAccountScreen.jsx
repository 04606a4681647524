import {
  Banner,
  Button,
  ButtonRow,
  EmptyState,
  IconLabel,
  Screen,
  ScreenScroll,
} from '../../../components';
import { useBalances } from '../../../hooks/useBalances';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useDealer } from '../../../hooks/useMasterData';
import { useResource } from '../../../hooks/useResource';
import { useSession } from '../../../hooks/useSession';
import { SyncBanner } from '../../sync/components/SyncBanner';
import { AgeingCard } from '../components/AgeingCard';
import { BalanceSummary } from '../components/BalanceSummary';
import { DealerActions } from '../components/DealerActions';
import { LastOrderCard } from '../components/LastOrderCard';
import { ResourcePlaceholder } from '../components/ResourcePlaceholder';
import { StatementSection } from '../components/StatementSection';
import { useAccountActions } from '../hooks/useAccountActions';
import { useStatement } from '../hooks/useStatement';

/** The account of the dealer named by the route param `id`, or a dealer user's own. */
export function DealerAccountScreen({ route }) {
  const { user } = useSession();
  const dealers = useResource('dealers');
  const dealer = useDealer(route.params?.id ?? user.dealerId);

  if (dealer) {
    return <DealerAccount dealer={dealer} />;
  }
  return (
    <Screen title="Account" banner={<SyncBanner />}>
      <ScreenScroll>
        <ResourcePlaceholder resource={dealers}>
          <EmptyState
            icon="storefront-outline"
            title="Dealer not found"
            message="It may be new, or you may not have access to it."
            actionLabel="Try again"
            onAction={dealers.refresh}
          />
        </ResourcePlaceholder>
      </ScreenScroll>
    </Screen>
  );
}

function DealerAccount({ dealer }) {
  const { user } = useSession();
  const balances = useBalances();
  const balance = balances.balancesByDealerId.get(dealer.id);
  const statement = useStatement(balance ? dealer.id : null);
  const actions = useAccountActions(dealer);

  const footer = actions.length > 0 && (
    <ButtonRow>
      {actions.map(action => (
        <Button
          key={action.label}
          variant={action === actions.at(-1) ? 'primary' : 'secondary'}
          {...action}
        />
      ))}
    </ButtonRow>
  );

  return (
    <Screen
      title={dealer.name}
      subtitle={`${dealer.region} · ${dealer.repName ? `Rep: ${dealer.repName}` : 'No rep'}`}
      actions={user.role !== 'dealer' && <DealerActions dealer={dealer} />}
      banner={<SyncBanner />}
      footer={footer}
    >
      <ScreenScroll
        isRefreshing={balances.isRefreshing}
        onRefresh={() => Promise.all([balances.refresh(), statement.refresh()])}
      >
        {!dealer.active && (
          <Banner
            tone="neutral"
            message="This account is inactive, so it takes no new orders or payments."
          />
        )}
        {balance ? (
          <Figures
            dealer={dealer}
            balance={balance}
            updatedAt={balances.updatedAt}
          />
        ) : (
          <ResourcePlaceholder resource={balances}>
            <Banner
              tone="neutral"
              icon="lock-closed-outline"
              message="Only this dealer's own rep and head office can see its balance."
            />
          </ResourcePlaceholder>
        )}
        <LastOrderCard dealer={dealer} />
        {balance && <StatementSection dealer={dealer} statement={statement} />}
      </ScreenScroll>
    </Screen>
  );
}

function Figures({ dealer, balance, updatedAt }) {
  const isOnline = useIsOnline();
  const { formatDateTime } = useFormatters();

  return (
    <>
      <BalanceSummary dealer={dealer} balance={balance} />
      {!isOnline && updatedAt && (
        <IconLabel
          icon="time-outline"
          variant="caption"
          text={`Figures as of ${formatDateTime(updatedAt)}`}
        />
      )}
      {balance.outstandingAmount > 0 && (
        <AgeingCard buckets={balance.ageingBuckets} />
      )}
    </>
  );
}
