import { useNavigation, useRoute } from '@react-navigation/native';

import { EmptyState, IconButton, PagedList, Screen } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useRecordList } from '../../../hooks/useRecordList';
import { ExportButton } from '../../reports/components/ExportButton';
import { ListTotal } from '../../reports/components/ListTotal';
import { SyncBanner } from '../../sync/components/SyncBanner';
import { useListFilters } from '../hooks/useListFilters';
import { useRecordType } from '../hooks/useRecordType';
import { getPagedListProps } from '../utils/pagedListProps';
import { RecordListControls } from './RecordListControls';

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
  const recordType = useRecordType(entityType);
  const listFilters = useListFilters(params?.filters);
  const filters = { ...listFilters.filters, q: listFilters.searchText };
  const list = useRecordList(entityType, filters);

  const { isFiltered } = listFilters;
  const pluralNoun = recordType.pluralLabel.toLowerCase();
  const createLabel = `New ${recordType.noun}`;
  const hasRecords = list.records.length > 0;

  function openForm() {
    navigation.navigate(recordType.formRoute, { dealerId: filters.dealerId });
  }

  const emptyState = isFiltered ? (
    <EmptyState
      icon="search-outline"
      title="No matches"
      message="Try other words, or fewer filters."
      actionLabel={`Show all ${pluralNoun}`}
      onAction={listFilters.clearFilters}
    />
  ) : (
    <EmptyState
      icon={recordType.icon}
      title={`No ${pluralNoun} yet`}
      message={emptyMessage}
      actionLabel={canCreate ? createLabel : undefined}
      actionIcon="add"
      onAction={openForm}
    />
  );

  return (
    <Screen
      title={params?.title ?? recordType.pluralLabel}
      subtitle={
        list.updatedAt && `Updated ${formatRelativeTime(list.updatedAt)}`
      }
      banner={<SyncBanner />}
      actions={
        <>
          {hasRecords && (
            <ExportButton resource={`${entityType}s`} filters={filters} />
          )}
          {canCreate && (
            <IconButton
              icon="add"
              variant="primary"
              accessibilityLabel={createLabel}
              onPress={openForm}
            />
          )}
        </>
      }
    >
      <RecordListControls
        entityType={entityType}
        statuses={statuses ?? recordType.statuses}
        searchPlaceholder={searchPlaceholder}
        listFilters={listFilters}
        shouldShowChips={hasRecords || isFiltered || list.isLoading}
      />
      <PagedList
        {...getPagedListProps(list)}
        items={list.records}
        queryKey={JSON.stringify(filters)}
        renderItem={({ item }) => renderRecord(item)}
        header={
          (isFiltered || params?.filters) && (
            <ListTotal entityType={entityType} filters={filters} />
          )
        }
        empty={emptyState}
      />
    </Screen>
  );
}
