import { useEffect } from 'react';
import { LaunchScreen, UiProvider } from './src/components';
import { useSession } from './src/hooks/useSession';
import { useSettings } from './src/hooks/useSettings';
import { RootNavigator } from './src/navigation/RootNavigator';
import { ServicesContext, useServices } from './src/services/ServicesContext';
import { StoreProvider } from './src/store/StoreProvider';
import { useAppFonts } from './src/theme/useAppFonts';

export default function App({ services }) {
  return (
    <ServicesContext value={services}>
      <StoreProvider services={services}>
        <AppContent />
      </StoreProvider>
    </ServicesContext>
  );
}

function AppContent() {
  const areFontsReady = useAppFonts();
  const { status } = useSession();
  const { appearance } = useServices();
  const { themePreference } = useSettings().settings;

  useEffect(() => {
    appearance.setTheme(themePreference);
  }, [appearance, themePreference]);

  if (!areFontsReady || status === 'restoring') {
    return <LaunchScreen />;
  }
  return (
    <UiProvider themePreference={themePreference}>
      <RootNavigator />
    </UiProvider>
  );
}
