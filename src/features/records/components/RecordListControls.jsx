import { StyleSheet, View } from 'react-native';

import { getStatusLabel, SearchBar, useDisclosure } from '../../../components';
import { spacing } from '../../../theme';
import { VoiceSearchBar } from '../../voice/components/VoiceSearchBar';
import { PinnedBar } from './PinnedBar';
import { RecordFilterChips } from './RecordFilterChips';
import { RecordFilterSheet } from './RecordFilterSheet';

/** The search bar, status chips and filter sheet over `listFilters`, a result of `useListFilters`. */
export function RecordListControls({
  entityType,
  statuses,
  searchPlaceholder,
  listFilters,
  shouldShowChips,
}) {
  const filterSheet = useDisclosure();
  const { filters, updateFilters } = listFilters;

  const statusOptions = statuses.map(status => ({
    value: status,
    label: getStatusLabel(status),
  }));
  const searchProps = {
    value: listFilters.searchText,
    onChangeText: listFilters.setSearchText,
    placeholder: searchPlaceholder,
    filterCount: listFilters.filterCount,
    onFilterPress: filterSheet.open,
  };

  return (
    <PinnedBar>
      <View style={styles.search}>
        {entityType === 'expense' ? (
          <SearchBar {...searchProps} />
        ) : (
          <VoiceSearchBar entityType={entityType} {...searchProps} />
        )}
      </View>
      {shouldShowChips && (
        <RecordFilterChips
          statusOptions={statusOptions}
          filters={filters}
          onChange={updateFilters}
        />
      )}
      <RecordFilterSheet
        isOpen={filterSheet.isOpen}
        onClose={filterSheet.close}
        statusOptions={statusOptions}
        filters={filters}
        onApply={updateFilters}
      />
    </PinnedBar>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter },
});
