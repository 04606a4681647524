import { AppText, Button, ButtonRow, ProgressBar } from '../../../components';
import { hasWarning } from '../utils/approvalHints';
import { canDecide } from '../utils/pendingItems';

/** The inbox's footer while selecting, and while a batch is being approved. */
export function SelectionBar({ items, selection, progress, onApprove }) {
  if (progress) {
    const text = `Approving ${progress.doneCount + 1} of ${progress.totalCount}`;
    return (
      <>
        <AppText variant="bodyStrong">{text}</AppText>
        <ProgressBar
          progress={progress.doneCount / progress.totalCount}
          accessibilityLabel={text}
        />
      </>
    );
  }

  const selectedCount = selection.selectedItems.length;
  const decidableItems = items.filter(canDecide);
  const clearItems = decidableItems.filter(item => !hasWarning(item));

  return (
    <ButtonRow>
      <Button
        label={
          clearItems.length < decidableItems.length
            ? 'All without warnings'
            : 'Select all'
        }
        variant="secondary"
        isDisabled={clearItems.length === 0}
        onPress={() => selection.selectItems(clearItems)}
      />
      <Button
        label={selectedCount > 0 ? `Approve ${selectedCount}` : 'Approve'}
        icon="checkmark"
        variant="approve"
        isDisabled={selectedCount === 0}
        onPress={onApprove}
      />
    </ButtonRow>
  );
}
