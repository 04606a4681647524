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
import { SyncBanner } from '../../sync/components/SyncBanner';
import { VoiceSearchBar } from '../../voice/components/VoiceSearchBar';
import { useListFilters } from '../hooks/useListFilters';
import { useRecordType } from '../hooks/useRecordType';
import { getPagedListProps } from '../utils/pagedListProps';
import { RecordFilterChips } from './RecordFilterChips';
import { RecordFilterSheet } from './RecordFilterSheet';

/** The list screen of one record type. Reads the route params `filters` and `title`. */
export function RecordList({
  entityType,
  statuses,
  searchPlaceholder,
  emptyMessage,
  canCreate,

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

  const recordType = useRecordType(entityType);
  const { icon, formRoute, noun, pluralLabel: title } = recordType;
  const createLabel = `New ${noun}`;
  const statusOptions = (statuses ?? recordType.statuses).map(status => ({
    value: status,
    label: getStatusLabel(status),
  }));
  const hasRecordsToFilter =
    isFiltered || list.isLoading || list.records.length > 0;

  const searchProps = {
    value: searchText,
    onChangeText: setSearchText,
    placeholder: searchPlaceholder,
    filterCount,
    onFilterPress: filterSheet.open,
  };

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
      banner={<SyncBanner />}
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
          {entityType === 'expense' ? (
            <SearchBar {...searchProps} />
          ) : (
            <VoiceSearchBar entityType={entityType} {...searchProps} />
          )}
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
