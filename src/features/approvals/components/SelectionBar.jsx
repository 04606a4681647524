import { StyleSheet, View } from 'react-native';

import { AppText, Button, ProgressBar, TextButton } from '../../../components';
import { spacing } from '../../../theme';
import { hasWarning } from '../utils/approvalHints';
import { canDecide } from '../utils/pendingItems';

/** The inbox's footer while selecting, and while a batch is being approved. */
export function SelectionBar({
  items,
  hasAllItems,
  selection,
  progress,
  onApprove,
}) {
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
    <View style={styles.row}>
      {clearItems.length > 0 && (
        <TextButton
          label={
            clearItems.length < decidableItems.length
              ? 'Select all without warnings'
              : 'Select all'
          }
          isDisabled={!hasAllItems}
          onPress={() => selection.selectItems(clearItems)}
        />
      )}
      <Button
        label={selectedCount > 0 ? `Approve ${selectedCount}` : 'Approve'}
        icon="checkmark"
        variant="approve"
        isDisabled={selectedCount === 0}
        onPress={onApprove}
        style={styles.approve}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.lg,
  },
  approve: { flexGrow: 1, flexBasis: 140 },
});
