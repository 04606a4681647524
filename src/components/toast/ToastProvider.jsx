import { useFocusEffect } from '@react-navigation/native';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { spacing, ThemeProvider } from '../../theme';
import { WindowOverlay } from '../WindowOverlay';
import { addToastListener } from './showToast';
import { ToastCard } from './ToastCard';

const SetBarHeightsContext = createContext(null);

// A toast is dark in both themes, since a light one would blend into the cards under it.
function renderToast(props) {
  return (
    <ThemeProvider preference="dark">
      <ToastCard {...props} />
    </ThemeProvider>
  );
}

const TOAST_CONFIG = {
  success: renderToast,
  error: renderToast,
  info: renderToast,
};

/** Keeps toasts above the footer and tab bar of the calling screen while it is focused. */
export function useToastOffset({ footerHeight, tabBarHeight }) {
  const setBarHeights = useContext(SetBarHeightsContext);
  useFocusEffect(
    useCallback(
      () => setBarHeights({ footerHeight, tabBarHeight }),
      [footerHeight, setBarHeights, tabBarHeight],
    ),
  );
}

export function ToastProvider({ children }) {
  const [barHeights, setBarHeights] = useState({});
  return (
    <SetBarHeightsContext value={setBarHeights}>
      {children}
      <ToastHost {...barHeights} />
    </SetBarHeightsContext>
  );
}

function ToastHost({ footerHeight = 0, tabBarHeight = 0 }) {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(state => state.height);
  const [request, setRequest] = useState({ id: 0, params: null });
  const footerOffset = Math.max(keyboardHeight, tabBarHeight, insets.bottom);

  useEffect(() => {
    const subscription = addToastListener(params =>
      setRequest(({ id }) => ({ id: id + 1, params })),
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (request.params) {
      Toast.show(request.params);
    }
  }, [request]);

  // iOS stacks overlays and modal screens in mount order, so each toast mounts a new overlay.
  return (
    <WindowOverlay key={request.id} isModal={false}>
      <View
        testID="toast-area"
        style={[styles.area, { bottom: footerOffset + footerHeight }]}
      >
        <Toast
          config={TOAST_CONFIG}
          position="bottom"
          bottomOffset={spacing.lg}
          avoidKeyboard={false}
        />
      </View>
    </WindowOverlay>
  );
}

const styles = StyleSheet.create({
  // The area moves rather than `bottomOffset`, which Toast reads only when it is shown.
  area: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
});
