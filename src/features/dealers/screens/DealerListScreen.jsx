import { useFormatters } from '../../../hooks/useFormatters';
import { usePermissions } from '../../../hooks/usePermissions';
import { ImportButton } from '../../imports/components/ImportButton';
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

export function DealerListScreen() {
  const { isAdmin } = usePermissions();
  const { formatRelativeTime } = useFormatters();
  const filter = useMasterDataFilter(SORT_OPTIONS);
  const list = useDealerRows(filter.params);

  return (
    <MasterDataList
      type="dealer"
      list={list}
      filter={filter}
      subtitle={
        list.updatedAt && `Updated ${formatRelativeTime(list.updatedAt)}`
      }
      canCreate={isAdmin}
      actions={isAdmin && <ImportButton resource="dealers" />}
      searchAction={
        list.items.length > 0 && (
          <ExportButton resource="balances" filters={filter.params} />
        )
      }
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
