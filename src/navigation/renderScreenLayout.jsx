import { SafeAreaProvider } from 'react-native-safe-area-context';

/** An iOS modal starts below the status bar, so it measures its own safe area. */
export function renderScreenLayout({ options, children }) {
  return options.presentation === 'modal' ? (
    <SafeAreaProvider>{children}</SafeAreaProvider>
  ) : (
    children
  );
}
