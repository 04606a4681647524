import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { sizes, spacing } from '../theme';
import { TextField } from './form/TextField';
import { IconButton } from './IconButton';

const MAX_QUERY_LENGTH = 100;
// The gutters, padding and icon beside the text.
const NON_TEXT_WIDTH = 86;
const AVERAGE_CHARACTER_WIDTH = 8;

/** Returns `placeholder`, or a short one if the field would clip it. */
function useFittingPlaceholder(placeholder, buttonCount) {
  const { width, fontScale } = useWindowDimensions();
  const textWidth = width - NON_TEXT_WIDTH - buttonCount * sizes.control;
  const maxLength = textWidth / (AVERAGE_CHARACTER_WIDTH * fontScale);
  return placeholder?.length > maxLength ? 'Search' : placeholder;
}

export function SearchBar({
  value,
  onChangeText,
  accessibilityLabel = 'Search',
  placeholder,
  trailing,
  onFilterPress,
  filterCount = 0,
  ...inputProps
}) {
  const fittingPlaceholder = useFittingPlaceholder(
    placeholder,
    [trailing, onFilterPress].filter(Boolean).length,
  );
  const clearButton = value ? (
    <IconButton
      icon="close-circle"
      variant="plain"
      color="textSecondary"
      size={18}
      accessibilityLabel="Clear search"
      onPress={() => onChangeText('')}
    />
  ) : null;

  return (
    <View style={styles.row}>
      <TextField
        icon="search-outline"
        value={value}
        placeholder={fittingPlaceholder}
        onChangeText={onChangeText}
        accessibilityLabel={accessibilityLabel}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_QUERY_LENGTH}
        returnKeyType="search"
        trailing={
          clearButton || trailing ? (
            <>
              {clearButton}
              {trailing}
            </>
          ) : null
        }
        containerStyle={styles.field}
        {...inputProps}
      />
      {onFilterPress ? (
        <IconButton
          icon="options-outline"
          accessibilityLabel="Filters"
          accessibilityHint={
            filterCount > 0 ? `${filterCount} applied` : undefined
          }
          badgeCount={filterCount}
          onPress={onFilterPress}
          style={styles.filterButton}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  field: { flex: 1 },
  filterButton: { width: sizes.control, height: 'auto' },
});
