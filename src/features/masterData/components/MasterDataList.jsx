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
  header,
  renderItem,
}) {
  const navigation = useNavigation();
  const { noun, pluralLabel, icon, formRoute } = MASTER_DATA_TYPES[type];
  const createLabel = `New ${noun}`;
  const openForm = () => navigation.navigate(formRoute);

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
      <View style={styles.search}>
        <SearchBar
          value={filter.searchText}
          onChangeText={filter.setSearchText}
          placeholder={searchPlaceholder}
        />
      </View>
      <ChipGroup
        isScrollable
        accessibilityLabel="Filter"
        options={filter.options}
        value={filter.value}
        onChange={filter.setValue}
      />
      <PagedList
        // A chip may reorder the rows, and recycled views would keep their old focus order.
        key={filter.value}
        queryKey={filter.searchText}
        header={header}
        {...getPagedListProps(list)}
        items={list.items}
        renderItem={({ item }) => renderItem(item)}
        empty={emptyState}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
});
