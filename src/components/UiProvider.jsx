import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ThemeProvider } from '../theme';
import { ErrorBoundary } from './ErrorBoundary';
import { ConfirmProvider } from './sheets/ConfirmProvider';
import { OverlayProvider } from './sheets/OverlayProvider';
import { ToastProvider } from './toast/ToastProvider';

/** Everything that the shared components need above them. */
export function UiProvider({ themePreference, children }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeProvider preference={themePreference}>
            <ToastProvider>
              <ErrorBoundary>
                <OverlayProvider>
                  <ConfirmProvider>{children}</ConfirmProvider>
                </OverlayProvider>
              </ErrorBoundary>
            </ToastProvider>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
