import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Card,
  CardRow,
  Divider,
  HeaderGradient,
  Icon,
  SectionHeader,
  Tag,
} from '../../../components';
import { radii, spacing } from '../../../theme';
import { TransferSheet } from '../../reports/components/TransferSheet';
import { useWorkbookShare } from '../../reports/hooks/useWorkbookShare';
import { IMPORT_TYPES, LIMITS_TEXT } from '../utils/importTypes';

/** What a file needs, and its template. */
export function ImportGuide({ resource }) {
  const { requiredColumns, optionalColumns, matchingRule } =
    IMPORT_TYPES[resource];

  return (
    <>
      <HeaderGradient style={styles.introduction}>
        <Icon name="document-attach-outline" size={32} color="onHeaderAmount" />
        <AppText variant="title" color="onHeader">
          {`Bring your ${resource} from a spreadsheet`}
        </AppText>
        <AppText color="onHeaderSecondary">
          {`Choose an Excel or CSV file, ${LIMITS_TEXT}. You see every change before it is saved.`}
        </AppText>
      </HeaderGradient>
      <SectionHeader title="Columns, in any order" />
      <Card>
        <View style={styles.columnGroups}>
          <ColumnTags label="Required" titles={requiredColumns} tone="brand" />
          <ColumnTags
            label="Optional"
            titles={optionalColumns}
            tone="neutral"
          />
        </View>
        <Divider />
        <AppText variant="caption" color="textSecondary">
          {matchingRule}
        </AppText>
      </Card>
      <TemplateCard resource={resource} />
    </>
  );
}

function ColumnTags({ label, titles, tone }) {
  if (titles.length === 0) {
    return null;
  }
  return (
    <View style={styles.columnGroup}>
      <AppText variant="label">{label}</AppText>
      <View style={styles.tags}>
        {titles.map(title => (
          <Tag key={title} label={title} tone={tone} />
        ))}
      </View>
    </View>
  );
}

function TemplateCard({ resource }) {
  const { transfer, shareWorkbook, cancelTransfer } = useWorkbookShare();
  const title = 'Download template';
  const name = `${resource}-template.xlsx`;
  const downloadTemplate = () =>
    shareWorkbook({ path: `/imports/${resource}/template`, name });

  return (
    <>
      <Card accessibilityLabel={title} onPress={downloadTemplate}>
        <CardRow
          icon="download-outline"
          title={title}
          subtitle="An Excel file with these headings"
          hasChevron
        />
      </Card>
      <TransferSheet
        title={title}
        name={name}
        transfer={transfer}
        onRetry={downloadTemplate}
        onCancel={cancelTransfer}
      />
    </>
  );
}

const styles = StyleSheet.create({
  introduction: {
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: radii.summary,
  },
  columnGroups: { gap: spacing.md },
  columnGroup: { gap: 6 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
