import { useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ROUTES } from './routes';

const MODAL_ROUTE_NAMES = ROUTES.filter(
  route => route.options?.presentation,
).map(route => route.name);

/** An iOS modal starts below the status bar, so it measures its own safe area. */
function ScreenLayout({ navigation, children }) {
  // iOS also presents as a modal any screen that opens over one.
  const [isModal] = useState(() =>
    navigation
      .getState()
      .routes.some(route => MODAL_ROUTE_NAMES.includes(route.name)),
  );
  return isModal ? <SafeAreaProvider>{children}</SafeAreaProvider> : children;
}

export function renderScreenLayout({ navigation, children }) {
  return <ScreenLayout navigation={navigation}>{children}</ScreenLayout>;
}
