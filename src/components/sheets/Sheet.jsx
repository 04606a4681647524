import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetFooter,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import {
  createContext,
  useContext,
  useEffect,
  useId,
  useRef,
  useState,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { useAndroidBack } from '../useAndroidBack';
import { WindowOverlay } from '../WindowOverlay';
import { useOverlayRegistration } from './OverlayProvider';

const CLOSE_DURATION_MS = 200;

// BottomSheet takes its handle and footer as components, so their content comes through a context.
const SheetContext = createContext(null);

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
  const styles = useStyles();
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

function SheetBackdrop({ style, ...backdropProps }) {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[style, styles.backdrop]}
    />
  );
}

function SheetBackground({ style }) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetHeader() {
  const styles = useStyles();
  const { title, onClose } = useContext(SheetContext);
  return (
    <View>
      <View style={styles.grabber} />
      <View style={styles.header}>
        <AppText
          variant="title"
          accessibilityRole="header"
          style={styles.title}
        >
          {title}
        </AppText>
        <IconButton
          icon="close"
          variant="plain"
          color="textSecondary"
          accessibilityLabel="Close"
          onPress={onClose}
        />
      </View>
    </View>
  );
}

function SheetFooter({ animatedFooterPosition }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { footer, setFooterHeight } = useContext(SheetContext);
  return (
    <BottomSheetFooter animatedFooterPosition={animatedFooterPosition}>
      <View
        onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
        style={[styles.footer, { paddingBottom: spacing.md + insets.bottom }]}
      >
        {footer}
      </View>
    </BottomSheetFooter>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  closing: { pointerEvents: 'none' },
  backdrop: { backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  grabber: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginTop: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.skeleton,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.gutter,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1 },
  content: {
    gap: spacing.md,
    paddingBottom: spacing.lg,
    paddingHorizontal: spacing.gutter,
  },
  footer: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
