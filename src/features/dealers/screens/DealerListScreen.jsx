import { TextButton } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePermissions } from '../../../hooks/usePermissions';
import { MasterDataList } from '../../masterData/components/MasterDataList';
import { useMasterDataFilter } from '../../masterData/hooks/useMasterDataFilter';
import { ExportButton } from '../../reports/components/ExportButton';
import { DealerCard } from '../components/DealerCard';
import { DealerTotals } from '../components/DealerTotals';
import { useDealerRows } from '../hooks/useDealerRows';

const SORT_OPTIONS = [
  { value: 'name', label: 'By name', params: { sort: 'name' } },
  {
    value: 'outstanding',
    label: 'Highest outstanding',
    params: { sort: 'outstanding' },
  },
];

export function DealerListScreen({ navigation }) {
  const { isAdmin } = usePermissions();
  const { formatRelativeTime } = useFormatters();
  const filter = useMasterDataFilter(SORT_OPTIONS);
  const list = useDealerRows(filter.params);

  const adminActions = (
    <>
      <TextButton
        label="Import"
        accessibilityLabel="Import dealers"
        onPress={() => navigation.navigate('Import', { resource: 'dealers' })}
      />
      <ExportButton resource="balances" filters={filter.params} />
    </>
  );

  return (
    <MasterDataList
      type="dealer"
      list={list}
      filter={filter}
      // An admin's three actions leave no room for a subtitle on a small phone.
      subtitle={
        !isAdmin &&
        list.updatedAt &&
        `Updated ${formatRelativeTime(list.updatedAt)}`
      }
      canCreate={isAdmin}
      actions={isAdmin && adminActions}
      searchPlaceholder="Name or region"
      header={list.items.length > 0 && <DealerTotals list={list} />}
      emptyMessage={
        isAdmin
          ? 'Add them one by one, or import them all from a spreadsheet.'
          : 'They appear here once an admin adds them.'
      }
      renderItem={row => (
        <DealerCard dealer={row.dealer} balance={row.balance} />
      )}
    />
  );
}
