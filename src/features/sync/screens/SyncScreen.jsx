import {
  Banner,
  Button,
  EmptyState,
  IconButton,
  PagedList,
  Screen,
  SectionHeader,
} from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useSession } from '../../../hooks/useSession';
import { FailedEntryCard } from '../components/FailedEntryCard';
import { WaitingEntryCard } from '../components/WaitingEntryCard';
import { useEntries, useLastUpdateTime } from '../hooks/useQueue';
import { useShareEntries } from '../hooks/useShareEntries';
import { useSyncNow } from '../hooks/useSyncNow';

function buildSection(title, entries) {
  const header = { id: title, heading: `${title} (${entries.length})` };
  return entries.length > 0 ? [header, ...entries] : [];
}

function buildRows(entries) {
  const hasFailed = entry => entry.status === 'failed';
  return [
    ...buildSection('Needs attention', entries.filter(hasFailed)),
    ...buildSection(
      'Waiting to sync',
      entries.filter(entry => !hasFailed(entry)),
    ),
  ];
}

function renderRow({ item }) {
  if (item.heading) {
    return <SectionHeader title={item.heading} />;
  }
  return item.status === 'failed' ? (
    <FailedEntryCard key={item.id} entry={item} />
  ) : (
    <WaitingEntryCard key={item.id} entry={item} />
  );
}

export function SyncScreen() {
  const { user } = useSession();
  const { formatRelativeTime } = useFormatters();
  const isOnline = useIsOnline();
  const entries = useEntries();
  const updatedAt = useLastUpdateTime();
  const shareEntries = useShareEntries(user, entries);
  const { syncNow, isSyncing } = useSyncNow();

  return (
    <Screen
      title="Sync"
      subtitle={updatedAt && `Updated ${formatRelativeTime(updatedAt)}`}
      actions={
        entries.length > 0 ? (
          <IconButton
            icon="share-outline"
            accessibilityLabel="Share what is unsent"
            onPress={shareEntries}
          />
        ) : null
      }
      banner={
        isOnline ? null : (
          <Banner
            isFullWidth
            icon="cloud-offline-outline"
            message="You're offline · Your work is saved"
          />
        )
      }
      footer={
        <Button
          label={isOnline ? 'Sync now' : 'Check connection'}
          variant="secondary"
          icon="sync-outline"
          isBusy={isSyncing}
          onPress={syncNow}
        />
      }
    >
      <PagedList
        items={buildRows(entries)}
        renderItem={renderRow}
        empty={
          <EmptyState
            icon="cloud-done-outline"
            tone="success"
            title="Everything is sent"
            message="Anything you save offline waits here until you're back online."
          />
        }
      />
    </Screen>
  );
}
