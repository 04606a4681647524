import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  ChipGroup,
  EmptyState,
  IconButton,
  PagedList,
  Screen,
  SearchBar,
} from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePermissions } from '../../../hooks/usePermissions';
import { spacing } from '../../../theme';
import { getPagedListProps } from '../../records/utils/pagedListProps';
import { SyncBanner } from '../../sync/components/SyncBanner';
import { DealerCard } from '../components/DealerCard';
import { DealerTotals } from '../components/DealerTotals';
import { useDealerRows } from '../hooks/useDealerRows';

const SORT_OPTIONS = [
  { value: 'name', label: 'By name' },
  { value: 'outstanding', label: 'Highest outstanding' },
];

function renderRow({ item }) {
  return <DealerCard dealer={item.dealer} balance={item.balance} />;
}

export function DealerListScreen({ navigation }) {
  const { isAdmin } = usePermissions();
  const { formatRelativeTime } = useFormatters();
  const [searchText, setSearchText] = useState('');
  const [sort, setSort] = useState('name');
  const list = useDealerRows({ q: searchText, sort });

  function openForm() {
    navigation.navigate('DealerForm');
  }

  const noMatches = (
    <EmptyState
      icon="search-outline"
      title="No matches"
      message="Check the spelling, or try fewer letters."
      actionLabel="Show all dealers"
      onAction={() => setSearchText('')}
    />
  );
  const noDealers = (
    <EmptyState
      icon="storefront-outline"
      title="No dealers yet"
      message={
        isAdmin
          ? 'Add them one by one, or import them all from a spreadsheet.'
          : 'Dealers will appear here once an admin adds them.'
      }
      actionLabel={isAdmin ? 'New dealer' : undefined}
      actionIcon="add"
      onAction={openForm}
    />
  );
  const adminActions = (
    <>
      <IconButton
        icon="cloud-upload-outline"
        accessibilityLabel="Import dealers"
        onPress={() => navigation.navigate('Import', { resource: 'dealers' })}
      />
      <IconButton
        icon="add"
        variant="primary"
        accessibilityLabel="New dealer"
        onPress={openForm}
      />
    </>
  );

  return (
    <Screen
      title="Dealers"
      subtitle={
        list.updatedAt && `Updated ${formatRelativeTime(list.updatedAt)}`
      }
      actions={isAdmin && adminActions}
      banner={<SyncBanner />}
    >
      <View style={styles.controls}>
        <View style={styles.search}>
          <SearchBar
            value={searchText}
            onChangeText={setSearchText}
            placeholder="Name or region"
          />
        </View>
        {list.outstandingAmount !== null && (
          <ChipGroup
            isScrollable
            accessibilityLabel="Sort"
            options={SORT_OPTIONS}
            value={sort}
            onChange={setSort}
          />
        )}
      </View>
      <PagedList
        // Another order starts at the top of the list.
        key={sort}
        {...getPagedListProps(list)}
        items={list.rows}
        renderItem={renderRow}
        header={list.rows.length > 0 && <DealerTotals list={list} />}
        empty={searchText.trim() ? noMatches : noDealers}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingTop: spacing.md },
  search: { paddingHorizontal: spacing.gutter },
});
