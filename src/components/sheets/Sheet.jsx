import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useEffect, useId, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme';
import { useAndroidBack } from '../useAndroidBack';
import { WindowOverlay } from '../WindowOverlay';
import { useOverlayRegistration } from './OverlayProvider';
import {
  SheetBackdrop,
  SheetBackground,
  SheetContext,
  SheetFooter,
  SheetHeader,
} from './SheetParts';

const CLOSE_DURATION_MS = 200;

/**
 * A bottom sheet as tall as its content. It renders in the root portal, where the calling screen's
 * navigation and form contexts are not available.
 */
export function Sheet({ isOpen, ...panelProps }) {
  useOverlayRegistration(isOpen);
  const sheetId = useId();
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) {
    setIsMounted(true);
  }

  useEffect(() => {
    if (isOpen || !isMounted) {
      return undefined;
    }
    const timer = setTimeout(() => setIsMounted(false), CLOSE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isMounted, isOpen]);

  if (!isMounted) {
    return null;
  }
  // The portal host renders all sheets as one array, so each needs a key.
  return (
    <Portal>
      <WindowOverlay key={sheetId}>
        <SheetPanel isOpen={isOpen} {...panelProps} />
      </WindowOverlay>
    </Portal>
  );
}

function SheetPanel({ isOpen, onClose, title, footer, children }) {
  const insets = useSafeAreaInsets();
  const sheetRef = useRef(null);
  const [footerHeight, setFooterHeight] = useState(0);
  useAndroidBack(isOpen, onClose);

  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
      sheetRef.current?.expand();
    } else {
      sheetRef.current?.close({ duration: CLOSE_DURATION_MS });
    }
  }, [isOpen]);

  return (
    <View
      aria-hidden={!isOpen}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
    >
      <SheetContext value={{ title, footer, onClose, setFooterHeight }}>
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          topInset={insets.top + spacing.xxl}
          onClose={() => isOpen && onClose()}
          backdropComponent={SheetBackdrop}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHeader}
          footerComponent={footer ? SheetFooter : undefined}
        >
          <BottomSheetScrollView>
            <View style={styles.content}>{children}</View>
            <View style={{ height: footer ? footerHeight : insets.bottom }} />
          </BottomSheetScrollView>
        </BottomSheet>
      </SheetContext>
    </View>
  );
}

const styles = StyleSheet.create({
  closing: { pointerEvents: 'none' },
  content: {
    gap: spacing.md,
    paddingBottom: spacing.lg,
    paddingHorizontal: spacing.gutter,
  },
});
