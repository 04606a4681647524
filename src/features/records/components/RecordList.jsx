import { useNavigation, useRoute } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import {
  EmptyState,
  getStatusLabel,
  IconButton,
  PagedList,
  Screen,
  SearchBar,
  useDisclosure,
} from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useRecordList } from '../../../hooks/useRecordList';
import { spacing } from '../../../theme';
import { useListFilters } from '../hooks/useListFilters';
import { getPagedListProps } from '../utils/pagedListProps';
import { RECORD_TYPES } from '../utils/recordTypes';
import { RecordFilterChips } from './RecordFilterChips';
import { RecordFilterSheet } from './RecordFilterSheet';

/** The list screen of one record type. Reads the route params `filters` and `title`. */
export function RecordList({
  entityType,
  title = RECORD_TYPES[entityType].pluralLabel,
  statuses = RECORD_TYPES[entityType].statuses,
  searchPlaceholder,
  emptyMessage,
  canCreate,
  createLabel = `New ${RECORD_TYPES[entityType].noun}`,
  renderRecord,
}) {
  const navigation = useNavigation();
  const { params } = useRoute();
  const { formatRelativeTime } = useFormatters();
  const filterSheet = useDisclosure();
  const {
    searchText,
    setSearchText,
    filters,
    updateFilters,
    clearFilters,
    filterCount,
    isFiltered,
  } = useListFilters(params?.filters);
  const list = useRecordList(entityType, { ...filters, q: searchText });

  const { icon, formRoute } = RECORD_TYPES[entityType];
  const statusOptions = statuses.map(status => ({
    value: status,
    label: getStatusLabel(status),
  }));
  const hasRecordsToFilter =
    isFiltered || list.isLoading || list.records.length > 0;

  function openForm() {
    navigation.navigate(formRoute, { dealerId: filters.dealerId });
  }

  const emptyState = isFiltered ? (
    <EmptyState
      icon="search-outline"
      title="No matches"
      message="Try other words, or clear the search and filters."
      actionLabel={`Show all ${title.toLowerCase()}`}
      onAction={clearFilters}
    />
  ) : (
    <EmptyState
      icon={icon}
      title={`No ${title.toLowerCase()} yet`}
      message={emptyMessage}
      actionLabel={canCreate ? createLabel : undefined}
      actionIcon="add"
      onAction={canCreate ? openForm : undefined}
    />
  );

  return (
    <Screen
      title={params?.title ?? title}
      subtitle={
        list.updatedAt
          ? `Updated ${formatRelativeTime(list.updatedAt)}`
          : undefined
      }
      actions={
        canCreate && (
          <IconButton
            icon="add"
            variant="primary"
            accessibilityLabel={createLabel}
            onPress={openForm}
          />
        )
      }
    >
      <View style={styles.controls}>
        <View style={styles.search}>
          <SearchBar
            value={searchText}
            onChangeText={setSearchText}
            placeholder={searchPlaceholder}
            filterCount={filterCount}
            onFilterPress={filterSheet.open}
          />
        </View>
        {hasRecordsToFilter && (
          <RecordFilterChips
            statusOptions={statusOptions}
            filters={filters}
            onChange={updateFilters}
          />
        )}
      </View>
      <PagedList
        {...getPagedListProps(list)}
        items={list.records}
        renderItem={({ item }) => renderRecord(item)}
        empty={emptyState}
      />
      <RecordFilterSheet
        isOpen={filterSheet.isOpen}
        onClose={filterSheet.close}
        statusOptions={statusOptions}
        filters={filters}
        onApply={updateFilters}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingTop: spacing.md },
  search: { paddingHorizontal: spacing.gutter },
});
