import { useNavigation } from '@react-navigation/native';
import { Banner, IconButton, Screen, ScreenScroll } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useSession } from '../../../hooks/useSession';
import { ActivationButton } from '../../masterData/components/ActivationButton';
import { MasterDataLoader } from '../../masterData/components/MasterDataLoader';
import { ProfileCard } from '../../profile/components/ProfileCard';
import { SyncBanner } from '../../sync/components/SyncBanner';
import { DealerAccessCard } from '../components/DealerAccessCard';
import { InviteCard } from '../components/InviteCard';
import { RepAssignments } from '../components/RepAssignments';
import { getManageableRoles } from '../utils/userRules';

export function UserDetailScreen() {
  return (
    <MasterDataLoader type="user">
      {(user, query) => <UserDetail user={user} query={query} />}
    </MasterDataLoader>
  );
}

function UserDetail({ user, query }) {
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { user: viewer } = useSession();
  const canManage = getManageableRoles(viewer).includes(user.role);
  const canManageAccess = canManage && user.id !== viewer.id;
  const inviteCard =
    canManageAccess && user.active ? <InviteCard user={user} /> : null;

  return (
    <Screen
      title="User"
      subtitle={`Added ${formatDate(user.createdAt)}`}
      banner={<SyncBanner />}
      actions={
        canManage && (
          <IconButton
            icon="create-outline"
            accessibilityLabel="Edit user"
            onPress={() => navigation.navigate('UserForm', { id: user.id })}
          />
        )
      }
    >
      <ScreenScroll isRefreshing={query.isRefreshing} onRefresh={query.refresh}>
        <ProfileCard user={user} />
        {user.active ? null : (
          <Banner
            icon="ban-outline"
            message="This user is disabled and can't sign in."
          />
        )}
        {canManage ? null : (
          <Banner
            tone="neutral"
            icon="lock-closed-outline"
            message="Only a superadmin can change an admin's account."
          />
        )}
        {user.hasPassword ? null : inviteCard}
        {user.role === 'dealer' ? <DealerAccessCard user={user} /> : null}
        {user.role === 'rep' ? <RepAssignments rep={user} /> : null}
        {user.hasPassword ? inviteCard : null}
        {canManageAccess ? (
          <ActivationButton
            type="user"
            item={user}
            verbs={{ deactivate: 'Disable', reactivate: 'Enable' }}
            consequence="They are signed out at once and can't sign in until you enable them. Their records stay."
          />
        ) : null}
      </ScreenScroll>
    </Screen>
  );
}
