import {
  EmptyState,
  getStatusIcon,
  getStatusLabel,
  IconButton,
  PagedList,
  Screen,
} from '../../../components';
import { useDashboard } from '../../../hooks/useDashboard';
import { useFormatters } from '../../../hooks/useFormatters';
import { useRecordList } from '../../../hooks/useRecordList';
import { PinnedBar } from '../../records/components/PinnedBar';
import { getPagedListProps } from '../../records/utils/pagedListProps';
import { SyncBanner } from '../../sync/components/SyncBanner';
import { ProductionCard } from '../components/ProductionCard';
import { ProductionTotalsCard } from '../components/ProductionTotalsCard';
import { StageTabs } from '../components/StageTabs';
import { useProductionTotals } from '../hooks/useProductionTotals';
import { STAGES, UNPRODUCED_STAGES } from '../utils/stages';

export function ProductionBoardScreen({ navigation, route }) {
  const stage = route.params?.stage ?? 'approved';
  const list = useRecordList('order', { status: [stage], sort: 'oldest' });
  const { dashboard, refresh: refreshCounts } = useDashboard();
  const totals = useProductionTotals();
  const { formatCount } = useFormatters();

  const stageCounts = (dashboard?.orders ?? []).filter(
    ({ status }) => status in STAGES,
  );
  const openCount = stageCounts.reduce((sum, { count }) => sum + count, 0);

  return (
    <Screen
      title="Production"
      banner={<SyncBanner />}
      subtitle={dashboard && formatCount(openCount, 'open order')}
      actions={
        <IconButton
          icon="search-outline"
          accessibilityLabel="Search orders"
          onPress={() =>
            navigation.navigate('OrderList', {
              filters: { status: Object.keys(STAGES) },
            })
          }
        />
      }
    >
      <PinnedBar>
        <StageTabs
          counts={Object.fromEntries(
            stageCounts.map(({ status, count }) => [status, count]),
          )}
          selectedStage={stage}
          onSelect={nextStage => navigation.setParams({ stage: nextStage })}
        />
      </PinnedBar>
      <PagedList
        key={stage}
        {...getPagedListProps(list)}
        onRefresh={() =>
          Promise.all([list.refresh(), refreshCounts(), totals.refresh()])
        }
        header={
          UNPRODUCED_STAGES.includes(stage) &&
          list.records.length > 0 && (
            <ProductionTotalsCard totals={totals.items} />
          )
        }
        items={list.records}
        renderItem={({ item }) => <ProductionCard order={item} />}
        empty={
          <EmptyState
            icon={getStatusIcon(stage)}
            title={`Nothing ${getStatusLabel(stage).toLowerCase()}`}
            message={STAGES[stage].emptyMessage}
          />
        }
      />
    </Screen>
  );
}
