import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import {
  ChipGroup,
  EmptyState,
  IconButton,
  PagedList,
  Screen,
  SearchBar,
} from '../../../components';
import { spacing } from '../../../theme';
import { PinnedBar } from '../../records/components/PinnedBar';
import { getPagedListProps } from '../../records/utils/pagedListProps';
import { SyncBanner } from '../../sync/components/SyncBanner';
import { MASTER_DATA_TYPES } from '../utils/masterDataTypes';

/**
 * A searchable list with filter chips and a create button. `filter` is a result of
 * `useMasterDataFilter`, and `list` the result of a list hook for that filter.
 */
export function MasterDataList({
  type,
  list,
  filter,
  searchPlaceholder,
  emptyMessage,
  subtitle,
  canCreate = true,
  actions,
  searchAction,
  header,
  skeleton,
  renderItem,
}) {
  const navigation = useNavigation();
  const { noun, pluralLabel, icon, formRoute } = MASTER_DATA_TYPES[type];
  const createLabel = `New ${noun}`;
  const openForm = () => navigation.navigate(formRoute);
  const hasChips = filter.isFiltered || list.isLoading || list.items.length > 0;

  const emptyState = filter.isFiltered ? (
    <EmptyState
      icon="search-outline"
      title="No matches"
      message="Try other words, or fewer filters."
      actionLabel={`Show all ${noun}s`}
      onAction={filter.clearFilter}
    />
  ) : (
    <EmptyState
      icon={icon}
      title={`No ${noun}s yet`}
      message={emptyMessage}
      actionLabel={canCreate ? createLabel : undefined}
      actionIcon="add"
      onAction={openForm}
    />
  );

  return (
    <Screen
      title={pluralLabel}
      subtitle={subtitle}
      banner={<SyncBanner />}
      actions={
        <>
          {actions}
          {canCreate ? (
            <IconButton
              icon="add"
              variant="primary"
              accessibilityLabel={createLabel}
              onPress={openForm}
            />
          ) : null}
        </>
      }
    >
      <PinnedBar>
        <View style={styles.searchRow}>
          <View style={styles.searchBar}>
            <SearchBar
              value={filter.searchText}
              onChangeText={filter.setSearchText}
              placeholder={searchPlaceholder}
            />
          </View>
          {searchAction}
        </View>
        {hasChips && (
          <ChipGroup
            isScrollable
            accessibilityLabel="Filter"
            options={filter.options}
            value={filter.value}
            onChange={filter.setValue}
          />
        )}
      </PinnedBar>
      <PagedList
        // A chip may reorder the rows, and recycled views would keep their old focus order.
        key={filter.value}
        queryKey={filter.searchText}
        header={header}
        {...getPagedListProps(list)}
        items={list.items}
        renderItem={({ item }) => renderItem(item)}
        skeleton={skeleton}
        empty={emptyState}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  searchBar: { flex: 1 },
});
