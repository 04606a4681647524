import { View } from 'react-native';
import { createThemedStyles, radii, spacing } from '../theme';
import { AppText } from './AppText';

const MAX_DISPLAYED_COUNT = 99;

/** A count bubble. The control that it decorates puts the count in its own label. */
export function Badge({ count, style }) {
  const styles = useStyles();
  if (!count) {
    return null;
  }
  return (
    <View style={[styles.badge, style]}>
      <AppText
        variant="overline"
        color="onBadge"
        maxFontSizeMultiplier={1.3}
        numberOfLines={1}
        style={styles.count}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    minWidth: 18,
    minHeight: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.badge,
  },
  count: { letterSpacing: 0 },
}));
