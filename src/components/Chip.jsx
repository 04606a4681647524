import { ScrollView, View } from 'react-native';
import { createThemedStyles, radii, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { toggleValue } from './toggleValue';
import { Touchable } from './Touchable';

const HIT_SLOP = (sizes.touchTarget - sizes.chip) / 2;

function Chip({
  label,
  icon,
  isSelected = false,
  isDisabled = false,
  onPress,
  accessibilityRole = 'button',
  accessibilityLabel = label,
}) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'textPrimary';
  return (
    <Touchable
      accessibilityRole={accessibilityRole}
      accessibilityLabel={accessibilityLabel}
      aria-checked={accessibilityRole === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      hitSlop={HIT_SLOP}
      onPress={() => onPress()}
      style={[
        styles.chip,
        isSelected && styles.selected,
        isDisabled && !isSelected && styles.disabled,
      ]}
    >
      {icon ? <Icon name={icon} size={16} color={color} /> : null}
      <AppText variant="label" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** A single choice, or several when `value` is an array. */
export function ChipGroup({
  options,
  value,
  onChange,
  isScrollable = false,
  isDisabled,
  accessibilityLabel,
}) {
  const styles = useStyles();
  const isMultiple = Array.isArray(value);
  const chips = (
    <View
      accessibilityRole={isMultiple ? undefined : 'radiogroup'}
      accessibilityLabel={accessibilityLabel}
      style={[styles.group, !isScrollable && styles.wrapped]}
    >
      {options.map(option => (
        <Chip
          key={String(option.value)}
          label={option.label}
          icon={option.icon}
          accessibilityRole={isMultiple ? 'checkbox' : 'radio'}
          isSelected={
            isMultiple ? value.includes(option.value) : value === option.value
          }
          isDisabled={isDisabled}
          onPress={() =>
            onChange(
              isMultiple ? toggleValue(value, option.value) : option.value,
            )
          }
        />
      ))}
    </View>
  );

  if (!isScrollable) {
    return chips;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.scrollContent}
    >
      {chips}
    </ScrollView>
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
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.controlOutline,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', gap: spacing.sm },
  wrapped: { flexWrap: 'wrap' },
  scroll: { flexGrow: 0, flexShrink: 0, marginTop: -HIT_SLOP },
  scrollContent: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: HIT_SLOP,
  },
}));
