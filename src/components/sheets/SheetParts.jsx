import { BottomSheetBackdrop, BottomSheetFooter } from '@gorhom/bottom-sheet';
import { createContext, useContext } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  createThemedStyles,
  MAX_HEADER_FONT_SCALE,
  radii,
  spacing,
} from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

// BottomSheet takes its handle and footer as components, so their content comes through a context.
export const SheetContext = createContext(null);

export function SheetBackdrop({ style, ...backdropProps }) {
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

export function SheetBackground({ style }) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

export function SheetHeader() {
  const styles = useStyles();
  const { title, onClose } = useContext(SheetContext);
  return (
    <View>
      <View style={styles.grabber} />
      <View style={styles.header}>
        <AppText
          variant="title"
          accessibilityRole="header"
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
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

export function SheetFooter({ animatedFooterPosition }) {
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
  title: { flex: 1, paddingVertical: spacing.sm },
  footer: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
