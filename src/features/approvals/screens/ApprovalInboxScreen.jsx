import { useIsFocused } from '@react-navigation/native';
import { Screen, TextButton, useAndroidBack } from '../../../components';
import { useRemainingPages } from '../../records/hooks/useRemainingPages';
import { SyncBanner } from '../../sync/components/SyncBanner';
import { ApprovalList } from '../components/ApprovalList';
import { BulkResultSheet } from '../components/BulkResultSheet';
import { SelectionBar } from '../components/SelectionBar';
import { TypeChips } from '../components/TypeChips';
import { useApprovalCounts } from '../hooks/useApprovalCounts';
import { useApprovalInbox } from '../hooks/useApprovalInbox';
import { useBulkApproval } from '../hooks/useBulkApproval';
import { useSelection } from '../hooks/useSelection';
import { canDecide } from '../utils/pendingItems';

/** The route param `entityType` limits the inbox to one type. */
export function ApprovalInboxScreen({ navigation, route }) {
  const entityType = route.params?.entityType;
  const inbox = useApprovalInbox(entityType);
  const { counts, refresh: refreshCounts } = useApprovalCounts();
  const selection = useSelection(inbox.items);
  const { approveItems, progress, results, resultSheet } = useBulkApproval();
  const isFocused = useIsFocused();
  useAndroidBack(selection.isActive && isFocused, selection.endSelection);
  // "Select all" covers every row, not only those scrolled to.
  useRemainingPages({ ...inbox, loadMore: inbox.loadAll }, selection.isActive);

  async function approveSelection() {
    const itemResults = await approveItems(selection.selectedItems);
    // After a timeout or a server fault, the selection stays for another try.
    if (itemResults?.every(({ error }) => !error || isRefusal(error))) {
      selection.endSelection();
    }
  }

  return (
    <Screen
      title="Approvals"
      banner={<SyncBanner />}
      subtitle={getSubtitle(selection, counts.all)}
      actions={
        !progress && (
          <SelectionToggle items={inbox.items} selection={selection} />
        )
      }
      footer={
        (selection.isActive || progress) && (
          <SelectionBar
            items={inbox.items}
            hasAllItems={!inbox.hasMore}
            selection={selection}
            progress={progress}
            onApprove={approveSelection}
          />
        )
      }
    >
      {counts.all !== 0 && (
        <TypeChips
          counts={counts}
          entityType={entityType}
          onChange={nextType => navigation.setParams({ entityType: nextType })}
        />
      )}
      <ApprovalList
        inbox={inbox}
        entityType={entityType}
        selection={selection}
        onRefresh={() => Promise.all([inbox.refresh(), refreshCounts()])}
      />
      <BulkResultSheet
        isOpen={resultSheet.isOpen}
        onClose={resultSheet.close}
        results={results}
      />
    </Screen>
  );
}

function isRefusal(error) {
  return error.status >= 400 && error.status < 500;
}

function getSubtitle(selection, pendingCount) {
  if (selection.isActive) {
    return `${selection.selectedItems.length} selected`;
  }
  if (pendingCount === undefined) {
    return 'Oldest first';
  }
  return pendingCount === 0
    ? 'Nothing waiting'
    : `${pendingCount} waiting · oldest first`;
}

function SelectionToggle({ items, selection }) {
  if (selection.isActive) {
    return <TextButton label="Cancel" onPress={selection.endSelection} />;
  }
  return (
    items.some(canDecide) && (
      <TextButton label="Select" onPress={() => selection.selectItems([])} />
    )
  );
}
