import { useEffect, useRef, useState } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { spacing } from '../theme';
import { Chip, CHIP_HIT_SLOP } from './Chip';
import { toggleValue } from './toggleValue';
import { useIsCompact } from './useIsCompact';

/** A single choice, or several when `value` is an array. `isGrid` makes two equal columns. */
export function ChipGroup({
  isScrollable = false,
  isGrid = false,
  ...listProps
}) {
  const isCompact = useIsCompact();
  return isScrollable ? (
    <ScrollingChipList {...listProps} />
  ) : (
    <ChipList
      {...listProps}
      style={styles.wrapped}
      chipStyle={isGrid && [styles.gridCell, isCompact && styles.fullLine]}
    />
  );
}

/** One line that centres the selected chip, which a sheet or another screen may have chosen. */
function ScrollingChipList(listProps) {
  const scrollRef = useRef(null);
  const { width } = useWindowDimensions();
  const shouldReduceMotion = useReducedMotion();
  const [centersByValue, setCentersByValue] = useState({});
  const selectedCenter = centersByValue[listProps.value];

  useEffect(() => {
    if (selectedCenter !== undefined) {
      scrollRef.current.scrollTo({
        x: Math.max(spacing.gutter + selectedCenter - width / 2, 0),
        animated: !shouldReduceMotion,
      });
    }
  }, [selectedCenter, shouldReduceMotion, width]);

  function storeCenter(value, layout) {
    const center = layout.x + layout.width / 2;
    setCentersByValue(centers => ({ ...centers, [value]: center }));
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.scrollContent}
    >
      <ChipList {...listProps} onChipLayout={storeCenter} />
    </ScrollView>
  );
}

function ChipList({
  options,
  value,
  onChange,
  onChipLayout,
  isDisabled,
  accessibilityLabel,
  style,
  chipStyle,
}) {
  const isMultiple = Array.isArray(value);
  return (
    <View
      accessibilityRole={isMultiple ? undefined : 'radiogroup'}
      accessibilityLabel={accessibilityLabel}
      style={[styles.list, style]}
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
          style={chipStyle}
          onLayout={event =>
            onChipLayout?.(option.value, event.nativeEvent.layout)
          }
          onPress={() =>
            onChange(
              isMultiple ? toggleValue(value, option.value) : option.value,
            )
          }
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', gap: spacing.sm },
  wrapped: { flexWrap: 'wrap' },
  gridCell: { flexGrow: 1, flexBasis: '40%', justifyContent: 'center' },
  fullLine: { flexBasis: '100%' },
  scroll: { flexGrow: 0, flexShrink: 0, marginTop: -CHIP_HIT_SLOP },
  scrollContent: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: CHIP_HIT_SLOP,
  },
});
