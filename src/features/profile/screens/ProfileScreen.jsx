import {
  AppText,
  CardList,
  CardRow,
  Screen,
  ScreenScroll,
  SectionHeader,
} from '../../../components';
import { usePermissions } from '../../../hooks/usePermissions';
import { useSession } from '../../../hooks/useSession';
import { useServices } from '../../../services/ServicesContext';
import { DealerAccessCard } from '../../users/components/DealerAccessCard';
import { VehicleRow } from '../../vehicles/components/VehicleRow';
import { SpeechLanguageRow } from '../../voice/components/SpeechLanguageRow';
import { DigestSwitch } from '../components/DigestSwitch';
import { ProfileCard } from '../components/ProfileCard';
import { SignOutButton } from '../components/SignOutButton';
import { SyncRow } from '../../sync/components/SyncRow';
import { ThemeRow } from '../components/ThemeRow';

export function ProfileScreen({ navigation }) {
  const { user } = useSession();
  const { canReceiveNotifications } = usePermissions();
  const { appVersion } = useServices();

  return (
    <Screen title="Profile">
      <ScreenScroll>
        <ProfileCard user={user} />
        <CardList>
          <CardRow
            icon="business-outline"
            title={user.company.name}
            subtitle={user.role === 'dealer' ? 'Your supplier' : 'Your company'}
          />
          {user.role === 'rep' || user.vehicle ? (
            <VehicleRow vehicle={user.vehicle} />
          ) : null}
        </CardList>
        {user.role === 'dealer' ? <DealerAccessCard user={user} /> : null}
        <SectionHeader title="Settings" />
        <CardList>
          <ThemeRow />
          <SpeechLanguageRow />
          {canReceiveNotifications ? <DigestSwitch /> : null}
          <CardRow
            icon="lock-closed-outline"
            title="Change password"
            accessibilityLabel="Change password"
            hasChevron
            onPress={() => navigation.navigate('ChangePassword')}
          />
          <SyncRow />
        </CardList>
        <SignOutButton />
        <AppText variant="caption" color="textSecondary" align="center">
          Tillbook {appVersion}
        </AppText>
      </ScreenScroll>
    </Screen>
  );
}
