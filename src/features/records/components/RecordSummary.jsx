import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Card,
  getStatusLabel,
  SplitRow,
  StatusChip,
  StepBar,
} from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePermissions } from '../../../hooks/usePermissions';
import { spacing } from '../../../theme';
import {
  getDisplayStatus,
  getNextStatus,
  RECORD_TYPES,
} from '../utils/recordTypes';
import { DealerLink } from './DealerLink';

// A longer amount doesn't fit beside `aside` on a small phone.
const MAX_INLINE_AMOUNT_LENGTH = 12;

function describeNextStep(entityType, status) {
  const { pendingStatus, pendingLabel, rejectedLabel } =
    RECORD_TYPES[entityType];
  if (status === 'draft') {
    return 'Not submitted yet';
  }
  if (status === pendingStatus) {
    return pendingLabel;
  }
  if (status === 'rejected') {
    return rejectedLabel;
  }
  const nextStatus = getNextStatus(entityType, status);
  return nextStatus && `Next: ${getStatusLabel(nextStatus)}`;
}

/**
 * The first card of a detail: who, how much, and how far the record has come.
 *
 * @param {object} props
 * @param {import('../utils/recordTypes').WorkflowRecord} props.record
 */
export function RecordSummary({ entityType, record, title, amount, aside }) {
  const { formatTrimmedMoney } = useFormatters();
  const { canBrowseDealers } = usePermissions();
  const { statusSequence } = RECORD_TYPES[entityType];
  const status = getDisplayStatus(record);
  const completedCount = statusSequence.indexOf(status) + 1;
  const nextStepText = describeNextStep(entityType, status);
  const amountText = amount == null ? '' : formatTrimmedMoney(amount);
  const isAmountInline = amountText.length <= MAX_INLINE_AMOUNT_LENGTH;
  const amountLine = amountText !== '' && (
    <AppText variant="display" adjustsFontSizeToFit numberOfLines={1}>
      {amountText}
    </AppText>
  );

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.heading}>
          {canBrowseDealers && record.dealerId ? (
            <DealerLink dealerId={record.dealerId} name={title} />
          ) : (
            <AppText variant={amountLine ? 'bodyStrong' : 'title'}>
              {title}
            </AppText>
          )}
          {isAmountInline && amountLine}
        </View>
        {aside}
      </View>
      {!isAmountInline && amountLine}
      <SplitRow style={styles.statusRow}>
        <StatusChip status={status} />
        {nextStepText && (
          <AppText variant="caption" color="textSecondary">
            {nextStepText}
          </AppText>
        )}
      </SplitRow>
      {completedCount > 0 && (
        <StepBar
          stepCount={statusSequence.length}
          completedCount={completedCount}
          accessibilityLabel={`Step ${completedCount} of ${statusSequence.length}`}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.cardGap },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  statusRow: { rowGap: spacing.sm },
  heading: { flex: 1 },
});
