import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { spacing } from '../../theme';
import { BottomLayoutContext } from './BottomLayoutContext';
import { useRefreshControl } from './useRefreshControl';

// Leaves room for the error line under the focused input.
const FOCUSED_INPUT_MARGIN = 48;

/** A padded, scrolling screen body that keeps the focused input above the keyboard and footer. */
export function ScreenScroll({
  ref,
  contentRef,
  isRefreshing,
  onRefresh,
  gap = spacing.md,
  keyboardMargin = FOCUSED_INPUT_MARGIN,
  header,
  children,
}) {
  const { footerHeight, bottomInset } = useContext(BottomLayoutContext);
  const refreshControl = useRefreshControl(isRefreshing, onRefresh);
  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={footerHeight + keyboardMargin}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={styles.grow}
    >
      <View ref={contentRef} collapsable={false} style={styles.grow}>
        {header}
        <View
          style={[
            styles.content,
            { gap, paddingBottom: spacing.xxl + bottomInset },
          ]}
        >
          {children}
        </View>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
  },
});
