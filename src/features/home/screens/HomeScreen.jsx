import { getErrorMessage } from '../../../api/errorMessages';
import {
  Avatar,
  ErrorState,
  Screen,
  ScreenScroll,
  SectionHeader,
  Touchable,
} from '../../../components';
import { useDashboard } from '../../../hooks/useDashboard';
import { useSession } from '../../../hooks/useSession';
import { getRoleLabel } from '../../../utils/roles';
import { HomeSkeleton } from '../components/HomeSkeleton';
import { WorkTiles } from '../components/WorkTiles';
import { getWorkTiles } from '../utils/workTiles';

export function HomeScreen({ navigation }) {
  const { user } = useSession();
  const { dashboard, error, isRefreshing, refresh } = useDashboard();
  const [firstName] = user.name.split(' ');

  return (
    <Screen
      title={`Hi, ${firstName}`}
      subtitle={user.dealerName ?? getRoleLabel(user.role)}
      leading={
        <Touchable
          accessibilityLabel="Open profile"
          onPress={() => navigation.navigate('Profile')}
        >
          <Avatar name={user.name} />
        </Touchable>
      }
    >
      <ScreenScroll isRefreshing={isRefreshing} onRefresh={refresh}>
        <HomeContent
          user={user}
          dashboard={dashboard}
          error={error}
          onRetry={refresh}
        />
      </ScreenScroll>
    </Screen>
  );
}

function HomeContent({ user, dashboard, error, onRetry }) {
  if (!dashboard) {
    return error ? (
      <ErrorState
        message={getErrorMessage(error)}
        isOffline={error.code === 'offline'}
        onRetry={onRetry}
      />
    ) : (
      <HomeSkeleton />
    );
  }
  return (
    <>
      <SectionHeader title="Your work" />
      <WorkTiles tiles={getWorkTiles(user.role, dashboard)} />
    </>
  );
}
