import { createThemedStyles, radii, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export const CHIP_HIT_SLOP = (sizes.touchTarget - sizes.chip) / 2;

export function Chip({
  label,
  icon,
  isSelected = false,
  isDisabled = false,
  onPress,
  onLayout,
  accessibilityRole,
  style,
}) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'textPrimary';
  return (
    <Touchable
      accessibilityRole={accessibilityRole}
      accessibilityLabel={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      hitSlop={CHIP_HIT_SLOP}
      onLayout={onLayout}
      onPress={() => onPress()}
      style={[
        styles.chip,
        isSelected && styles.selected,
        isDisabled && !isSelected && styles.disabled,
        style,
      ]}
    >
      {icon ? <Icon isInline name={icon} size={16} color={color} /> : null}
      <AppText variant="label" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    minHeight: sizes.chip,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.cardPadding,
    paddingVertical: spacing.xs,
    // A full radius would cut into a label of two lines.
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.controlOutline,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
}));
