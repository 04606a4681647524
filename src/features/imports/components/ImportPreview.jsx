import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Banner, EmptyState, PagedList } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing } from '../../../theme';
import { IMPORT_TYPES } from '../utils/importTypes';
import { FileCard } from './FileCard';
import { PreviewCounts } from './PreviewCounts';
import { ChangeRow, ErrorRow } from './PreviewRows';

/** Each `value` is the key of that section's rows in the result. */
function listSections({ createdCount, updatedCount, errors }) {
  return [
    { value: 'created', label: 'New', count: createdCount, color: 'success' },
    { value: 'updated', label: 'Updated', count: updatedCount, color: 'brand' },
    { value: 'errors', label: 'To fix', count: errors.length, color: 'error' },
  ];
}

/** @param {{result: import('../../../api/schema').components['schemas']['ImportResult']}} props */
export function ImportPreview({ resource, file, result, onChangeFile }) {
  const { formatCount } = useFormatters();
  const [chosenValue, setChosenValue] = useState(null);
  const sections = listSections(result);
  const filledSections = sections.filter(({ count }) => count > 0);
  // Errors and changes to saved data need a look more than new rows do.
  const section =
    filledSections.find(({ value }) => value === chosenValue) ??
    filledSections.at(-1);
  const rows = section ? result[section.value] : [];

  const notes = [
    result.unchangedCount > 0 &&
      `${formatCount(result.unchangedCount, 'row')} already up to date.`,
    result.ignoredColumns.length > 0 &&
      `Columns not imported: ${result.ignoredColumns.join(', ')}.`,
    rows.length < section?.count &&
      `Showing the first ${formatCount(rows.length, 'row')}.`,
  ].filter(Boolean);

  const header = (
    <View style={styles.header}>
      <FileCard file={file} onChange={onChangeFile} />
      {result.errors.length > 0 && (
        <Banner
          tone="error"
          message="Nothing is imported while the file has a problem. Correct it, then choose it again."
        />
      )}
      {section && (
        <PreviewCounts
          sections={sections}
          value={section.value}
          onChange={setChosenValue}
        />
      )}
      {notes.length > 0 && (
        <AppText variant="caption" color="textSecondary">
          {notes.join(' ')}
        </AppText>
      )}
    </View>
  );

  return (
    <PagedList
      items={rows}
      keyExtractor={item => `${section.value}:${item.row}`}
      header={header}
      renderItem={({ item }) =>
        section.value === 'errors' ? (
          <ErrorRow error={item} />
        ) : (
          <ChangeRow icon={IMPORT_TYPES[resource].icon} change={item} />
        )
      }
      empty={
        <EmptyState
          icon="checkmark-done-outline"
          title="Nothing to change"
          message={`Your ${resource} already match this file.`}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.cardGap } });
