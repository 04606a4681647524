import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { UpdateRequiredScreen } from '../features/sync/screens/UpdateRequiredScreen';
import { useSession } from '../hooks/useSession';
import { getCacheOwner } from '../store/slices/sessionSlice';
import { useTheme } from '../theme';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

function createNavigationTheme({ colors, isDark }) {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: {
      primary: colors.brand,
      background: colors.background,
      card: colors.surface,
      text: colors.textPrimary,
      border: colors.divider,
      notification: colors.badge,
    },
  };
}

export function RootNavigator() {
  const { user, isUpdateRequired } = useSession();
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  // A new user, role or dealer starts at Home, with none of the earlier screens on the stack.
  const navigationKey = getCacheOwner(user) ?? 'signedOut';
  const Navigator = user ? SignedInNavigator : SignedOutNavigator;

  return (
    <NavigationContainer
      key={navigationKey}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      {isUpdateRequired ? <UpdateRequiredScreen /> : <Navigator />}
    </NavigationContainer>
  );
}
