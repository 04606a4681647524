import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../theme';
import { TextField } from './form/TextField';
import { IconButton } from './IconButton';

const MAX_QUERY_LENGTH = 100;

export function SearchBar({
  value,
  onChangeText,
  accessibilityLabel = 'Search',
  trailing,
  onFilterPress,
  filterCount = 0,
  ...inputProps
}) {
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
