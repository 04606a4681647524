import {
  Banner,
  Button,
  ButtonRow,
  EmptyState,
  Screen,
  ScreenScroll,
} from '../../../components';
import { useBalances } from '../../../hooks/useBalances';
import { useDealer } from '../../../hooks/useMasterData';
import { useResource } from '../../../hooks/useResource';
import { useSession } from '../../../hooks/useSession';
import { SyncBanner } from '../../sync/components/SyncBanner';
import { AccountFigures } from '../components/AccountFigures';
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
  const hasBalance = balances.balancesByDealerId.has(dealer.id);
  const statement = useStatement(hasBalance ? dealer.id : null);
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
            message="This account is deactivated, so it takes no new orders or payments."
          />
        )}
        <AccountFigures dealer={dealer} balances={balances} />
        <LastOrderCard dealer={dealer} />
        {hasBalance && (
          <StatementSection dealer={dealer} statement={statement} />
        )}
      </ScreenScroll>
    </Screen>
  );
}
