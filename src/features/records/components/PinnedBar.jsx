import { View } from 'react-native';

import { createThemedStyles, spacing } from '../../../theme';

/** Holds the controls above a list, and keeps a margin under them while the list scrolls. */
export function PinnedBar({ style, children }) {
  const styles = useStyles();
  return <View style={[styles.bar, style]}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    zIndex: 1,
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    // Overlaps the list's own top padding.
    marginBottom: -spacing.sm,
    backgroundColor: colors.background,
  },
}));
