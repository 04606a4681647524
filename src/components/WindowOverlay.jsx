import { Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';

/** Draws its children above modal screens, which iOS presents outside the root view. */
export function WindowOverlay({ isModal = true, children }) {
  if (Platform.OS !== 'ios') {
    return children;
  }
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={isModal}>
      <GestureHandlerRootView style={styles.root}>
        {children}
      </GestureHandlerRootView>
    </FullWindowOverlay>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, pointerEvents: 'box-none' },
});
