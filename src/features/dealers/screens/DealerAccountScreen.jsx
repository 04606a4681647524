import {
  AppText,
  Button,
  ButtonRow,
  EmptyState,
  ErrorState,
  Screen,
  ScreenScroll,
} from '../../../components';
import { useBalances } from '../../../hooks/useBalances';
import { useDealer } from '../../../hooks/useMasterData';
import { useResource } from '../../../hooks/useResource';
import { useSession } from '../../../hooks/useSession';
import { SyncBanner } from '../../sync/components/SyncBanner';
import { AccountFigures } from '../components/AccountFigures';
import { AccountNotices } from '../components/AccountNotices';
import { AccountSkeleton } from '../components/AccountSkeleton';
import { DealerActions } from '../components/DealerActions';
import { LastOrderCard } from '../components/LastOrderCard';
import { StatementSection } from '../components/StatementSection';
import { useAccountActions } from '../hooks/useAccountActions';
import { useStatement } from '../hooks/useStatement';

// On the smallest phone, the header's buttons leave two lines of about 12 characters.
const MAX_HEADER_NAME_LENGTH = 24;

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
        <MissingDealer dealers={dealers} />
      </ScreenScroll>
    </Screen>
  );
}

function MissingDealer({ dealers: { isLoading, error, refresh } }) {
  if (isLoading) {
    return <AccountSkeleton />;
  }
  if (error) {
    return <ErrorState error={error} onRetry={refresh} />;
  }
  return (
    <EmptyState
      icon="storefront-outline"
      title="Dealer not found"
      message="It may be new, or you may not have access to it."
      actionLabel="Try again"
      actionIcon="refresh"
      onAction={refresh}
    />
  );
}

function DealerAccount({ dealer }) {
  const { user } = useSession();
  const balances = useBalances();
  const hasBalance = balances.balancesByDealerId.has(dealer.id);
  const statement = useStatement(hasBalance ? dealer.id : null);
  const actions = useAccountActions(dealer);
  const isNameInHeader = dealer.name.length <= MAX_HEADER_NAME_LENGTH;

  // A dealer's own account is a tab, and a footer would stack on the tab bar.
  const isOwnAccount = user.role === 'dealer';
  const buttons = actions.length > 0 && (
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
      title={isNameInHeader ? dealer.name : 'Account'}
      subtitle={`${dealer.region} · ${dealer.repName ? `Rep: ${dealer.repName}` : 'No rep'}`}
      actions={!isOwnAccount && <DealerActions dealer={dealer} />}
      banner={<SyncBanner />}
      footer={!isOwnAccount && buttons}
    >
      <ScreenScroll
        isRefreshing={balances.isRefreshing}
        onRefresh={() => Promise.all([balances.refresh(), statement.refresh()])}
      >
        {!isNameInHeader && (
          <AppText variant="heading" accessibilityRole="header">
            {dealer.name}
          </AppText>
        )}
        <AccountNotices dealer={dealer} />
        <AccountFigures dealer={dealer} balances={balances} />
        {isOwnAccount && buttons}
        <LastOrderCard dealer={dealer} />
        {hasBalance && (
          <StatementSection dealer={dealer} statement={statement} />
        )}
      </ScreenScroll>
    </Screen>
  );
}
