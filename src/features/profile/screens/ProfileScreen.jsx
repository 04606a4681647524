import {
  AppText,
  CardList,
  CardRow,
  Screen,
  ScreenScroll,
  SectionHeader,
} from '../../../components';
import { useSession } from '../../../hooks/useSession';
import { useServices } from '../../../services/ServicesContext';
import { ProfileCard } from '../components/ProfileCard';
import { SignOutButton } from '../components/SignOutButton';
import { ThemeRow } from '../components/ThemeRow';

export function ProfileScreen() {
  const { user } = useSession();
  const { appVersion } = useServices();

  return (
    <Screen title="Profile">
      <ScreenScroll>
        <ProfileCard user={user} />
        <CardList>
          <CardRow
            icon="business-outline"
            title={user.company.name}
            subtitle="Company"
          />
          {user.dealerName ? (
            <CardRow
              icon="storefront-outline"
              title={user.dealerName}
              subtitle="Your shop"
            />
          ) : null}
        </CardList>
        <SectionHeader title="Settings" />
        <CardList>
          <ThemeRow />
        </CardList>
        <SignOutButton />
        <AppText variant="caption" color="textSecondary" align="center">
          Tillbook {appVersion}
        </AppText>
      </ScreenScroll>
    </Screen>
  );
}
