import { View } from 'react-native';
import { createThemedStyles, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconSquare } from './IconSquare';
import { Touchable } from './Touchable';

const INDICATOR_ICONS = {
  radio: { selected: 'radio-button-on', unselected: 'radio-button-off' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
};

/** One row of a choice. `role` is 'radio', 'checkbox', or 'button' for an action. */
export function OptionRow({
  label,
  description,
  icon,
  role,
  isSelected,
  onPress,
}) {
  const styles = useStyles();
  const indicator = INDICATOR_ICONS[role];
  return (
    <Touchable
      accessibilityRole={role}
      accessibilityLabel={label}
      accessibilityHint={description}
      aria-checked={indicator ? isSelected : undefined}
      onPress={() => onPress()}
      style={[styles.row, isSelected && styles.selected]}
    >
      {icon ? <IconSquare icon={icon} /> : null}
      <View style={styles.text}>
        <AppText variant="bodyStrong">{label}</AppText>
        {description ? (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        ) : null}
      </View>
      {indicator ? (
        <Icon
          name={isSelected ? indicator.selected : indicator.unselected}
          size={22}
          color={isSelected ? 'brand' : 'controlOutline'}
        />
      ) : null}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.cardPadding,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.brand },
  text: { flex: 1 },
}));
