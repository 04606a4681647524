import { useNavigation } from '@react-navigation/native';
import {
  Avatar,
  ErrorState,
  Screen,
  ScreenScroll,
  SectionHeader,
  Touchable,
} from '../../../components';
import { useDashboard } from '../../../hooks/useDashboard';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { usePermissions } from '../../../hooks/usePermissions';
import { useSession } from '../../../hooks/useSession';
import { getRoleLabel } from '../../../utils/roles';
import { NotificationBell } from '../../notifications/components/NotificationBell';
import { SyncBanner } from '../../sync/components/SyncBanner';
import { AttentionSection } from '../components/AttentionSection';
import { HomeSkeleton } from '../components/HomeSkeleton';
import { MonthSummary } from '../components/MonthSummary';
import { ProductionSummary } from '../components/ProductionSummary';
import { QuickActions } from '../components/QuickActions';
import { SetupChecklist } from '../components/SetupChecklist';
import { WorkTiles } from '../components/WorkTiles';
import { useSyncNow } from '../../sync/hooks/useSyncNow';
import { getQuickActions } from '../utils/quickActions';
import { getWorkTiles } from '../utils/workTiles';

/** Offline, the age of the figures replaces the user's role or shop. */
function useSubtitle(user, updatedAt) {
  const isOnline = useIsOnline();
  const { formatRelativeTime } = useFormatters();
  if (!isOnline && updatedAt) {
    return `Updated ${formatRelativeTime(updatedAt)}`;
  }
  return user.dealerName ?? getRoleLabel(user.role);
}

export function HomeScreen({ navigation }) {
  const { user } = useSession();
  const { canReceiveNotifications } = usePermissions();
  const { syncNow, isSyncing } = useSyncNow();
  const { dashboard, error, updatedAt } = useDashboard();
  const subtitle = useSubtitle(user, updatedAt);
  const [firstName] = user.name.split(' ');

  return (
    <Screen
      title={`Hi, ${firstName}`}
      subtitle={subtitle}
      leading={
        <Touchable
          accessibilityLabel="Open profile"
          onPress={() => navigation.navigate('Profile')}
        >
          <Avatar name={user.name} />
        </Touchable>
      }
      actions={canReceiveNotifications && <NotificationBell />}
      banner={<SyncBanner />}
    >
      <ScreenScroll isRefreshing={isSyncing} onRefresh={syncNow}>
        <HomeContent
          user={user}
          dashboard={dashboard}
          error={error}
          onRetry={syncNow}
        />
      </ScreenScroll>
    </Screen>
  );
}

function HomeContent({ user, dashboard, error, onRetry }) {
  const navigation = useNavigation();
  const { isAdmin, canSeeAmounts } = usePermissions();

  if (error) {
    return (
      <>
        <QuickActions actions={getQuickActions(user)} />
        <ErrorState error={error} onRetry={onRetry} />
      </>
    );
  }
  if (!dashboard) {
    return <HomeSkeleton />;
  }
  return (
    <>
      {isAdmin ? <SetupChecklist /> : null}
      {canSeeAmounts ? (
        <MonthSummary />
      ) : (
        <ProductionSummary dashboard={dashboard} />
      )}
      <QuickActions actions={getQuickActions(user)} />
      <SectionHeader
        title="Your work"
        actionLabel={canSeeAmounts && !isAdmin ? 'Reports' : undefined}
        onAction={() => navigation.navigate('Reports')}
      />
      <WorkTiles tiles={getWorkTiles(user, dashboard)} />
      <AttentionSection role={user.role} />
    </>
  );
}
