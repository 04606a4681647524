import { StyleSheet } from 'react-native';

import {
  EmptyState,
  PagedList,
  Screen,
  SearchBar,
  SkeletonList,
} from '../../../components';
import { spacing } from '../../../theme';
import { getPagedListProps } from '../utils/pagedListProps';
import { PinnedBar } from './PinnedBar';

/** A searchable modal list over `list`, a result of `useDealers` or `useProducts`. */
export function PickerScreen({
  title,
  subtitle,
  searchPlaceholder,
  searchText,
  onSearchTextChange,
  list,
  empty,
  footer,
  ...listProps
}) {
  const noMatches = (
    <EmptyState
      icon="search-outline"
      title="No matches"
      message="Try other words, or fewer letters."
      actionLabel="Show all"
      onAction={() => onSearchTextChange('')}
    />
  );

  return (
    <Screen title={title} subtitle={subtitle} backIcon="close" footer={footer}>
      <PinnedBar style={styles.search}>
        <SearchBar
          value={searchText}
          onChangeText={onSearchTextChange}
          placeholder={searchPlaceholder}
          accessibilityLabel={searchPlaceholder}
        />
      </PinnedBar>
      <PagedList
        {...getPagedListProps(list)}
        items={list.items}
        queryKey={searchText}
        skeleton={<SkeletonList hasFooter={false} />}
        empty={searchText.trim() ? noMatches : empty}
        {...listProps}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter },
});
