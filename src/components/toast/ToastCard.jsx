import { View } from 'react-native';
import { createThemedStyles, radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

const ICONS = {
  success: { name: 'checkmark-circle', color: 'success' },
  error: { name: 'alert-circle', color: 'error' },
  info: { name: 'information-circle', color: 'brand' },
};

export function ToastCard({ type, text1, text2, isVisible }) {
  const styles = useStyles();
  return (
    <View aria-hidden={!isVisible} style={styles.toast}>
      <Icon {...ICONS[type]} isInline size={22} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{text1}</AppText>
        {text2 ? (
          <AppText variant="caption" color="textSecondary">
            {text2}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toast: {
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.controlOutline,
    backgroundColor: colors.surfaceVariant,
    boxShadow: `0 3px 12px ${colors.shadow}`,
  },
  text: { flexShrink: 1 },
}));
