import { useNavigation } from '@react-navigation/native';

import {
  Card,
  CardFooter,
  CardRow,
  getStatusLabel,
  StatusChip,
} from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { getDisplayStatus, RECORD_TYPES } from '../utils/recordTypes';

/**
 * A list row that opens the record, unless it has `onPress`. A rejection reason replaces `summary`.
 *
 * @param {object} props
 * @param {import('../utils/recordTypes').WorkflowRecord} props.record
 */
export function RecordCard({
  entityType,
  record,
  icon = RECORD_TYPES[entityType].icon,
  title,
  subtitle,
  amount,
  summary,
  onPress,
}) {
  const navigation = useNavigation();
  const { formatTrimmedMoney } = useFormatters();
  const status = getDisplayStatus(record);
  const amountText = amount == null ? undefined : formatTrimmedMoney(amount);
  const footerText = status === 'rejected' ? record.rejectionReason : summary;

  function openDetail() {
    navigation.navigate(RECORD_TYPES[entityType].detailRoute, {
      id: record.id,
    });
  }

  return (
    <Card
      accessibilityLabel={[
        title,
        subtitle,
        amountText,
        getStatusLabel(status),
        footerText,
      ]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress ?? openDetail}
    >
      <CardRow
        icon={icon}
        title={title}
        subtitle={subtitle}
        value={amountText}
      />
      <CardFooter text={footerText} right={<StatusChip status={status} />} />
    </Card>
  );
}
