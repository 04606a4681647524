import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useMemo, useState } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, spacing } from '../../theme';
import { useToastOffset } from '../toast/ToastProvider';
import { BottomLayoutContext } from './BottomLayoutContext';
import { ScreenHeader } from './ScreenHeader';
import { useIsTabScreen } from './useIsTabScreen';

/** The frame of a screen: header, optional banner, body, and a footer that follows the keyboard. */
export function Screen({ banner, footer, children, ...headerProps }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const safeAreaBottom = useIsTabScreen() ? 0 : insets.bottom;
  const [footerHeight, setFooterHeight] = useState(0);
  const hasFooter = Boolean(footer);
  const bottomLayout = useMemo(
    () =>
      hasFooter
        ? { footerHeight, bottomInset: 0 }
        : { footerHeight: 0, bottomInset: safeAreaBottom },
    [footerHeight, hasFooter, safeAreaBottom],
  );
  useToastOffset({
    footerHeight: bottomLayout.footerHeight,
    tabBarHeight: useContext(BottomTabBarHeightContext),
  });

  return (
    <View style={styles.screen}>
      <ScreenHeader {...headerProps} />
      {banner}
      <View style={styles.body}>
        <BottomLayoutContext value={bottomLayout}>
          {children}
        </BottomLayoutContext>
      </View>
      {hasFooter ? (
        <KeyboardStickyView
          offset={{ opened: safeAreaBottom }}
          style={[styles.footer, { paddingBottom: safeAreaBottom }]}
        >
          <View
            style={styles.footerContent}
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  footer: {
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  footerContent: {
    gap: spacing.cardGap,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
}));
