import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

const OverlayContext = createContext(null);
const IsCoveredContext = createContext(false);

/** Hosts the sheets, and hides the screen behind an open one from screen readers. */
export function OverlayProvider({ children }) {
  const [overlayCount, setOverlayCount] = useState(0);
  const registerOverlay = useCallback(() => {
    setOverlayCount(count => count + 1);
    return () => setOverlayCount(count => count - 1);
  }, []);

  return (
    <OverlayContext value={registerOverlay}>
      <PortalProvider>
        <View
          aria-hidden={overlayCount > 0}
          collapsable={false}
          style={styles.content}
        >
          <IsCoveredContext value={overlayCount > 0}>
            {children}
          </IsCoveredContext>
        </View>
      </PortalProvider>
    </OverlayContext>
  );
}

/** True on a screen that is behind an open sheet. */
export function useIsCovered() {
  return useContext(IsCoveredContext);
}

export function useOverlayRegistration(isOpen) {
  const registerOverlay = useContext(OverlayContext);
  useEffect(
    () => (isOpen ? registerOverlay() : undefined),
    [isOpen, registerOverlay],
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
