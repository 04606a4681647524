import { EmptyState, PagedList, Screen } from '../../../components';
import { SyncBanner } from '../../sync/components/SyncBanner';
import { AttentionCard } from '../components/AttentionCard';
import { useAttentionRecords } from '../hooks/useAttentionRecords';
import { useSyncNow } from '../../sync/hooks/useSyncNow';

export function AttentionScreen() {
  const items = useAttentionRecords();
  const { syncNow, isSyncing } = useSyncNow();
  return (
    <Screen
      title="Needs your attention"
      subtitle="Correct these and submit them again"
      banner={<SyncBanner />}
    >
      <PagedList
        isRefreshing={isSyncing}
        onRefresh={syncNow}
        items={items}
        getItemType={item => item.entityType}
        renderItem={({ item }) => <AttentionCard item={item} />}
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            title="All caught up"
            message="Rejected orders and payments appear here."
          />
        }
      />
    </Screen>
  );
}
