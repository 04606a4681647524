import { Banner } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useOpenRecord } from '../../../navigation/useOpenRecord';
import { getApprovalHints } from '../utils/approvalHints';

/**
 * What an admin should know before deciding, on a record's detail.
 *
 * @param {object} props
 * @param {import('../../records/utils/recordTypes').WorkflowRecord} props.record
 */
export function ApprovalHints({ entityType, record }) {
  const openRecord = useOpenRecord();
  const hints = getApprovalHints({ entityType, record }, useFormatters());

  return hints
    .filter(hint => !hint.isOnDetail)
    .map(hint => (
      <Banner
        key={hint.icon}
        tone={hint.tone}
        icon={hint.icon}
        title={hint.explanation && hint.text}
        message={hint.explanation ?? hint.text}
        actionLabel={hint.duplicateId && 'Compare'}
        onAction={() => openRecord(entityType, hint.duplicateId)}
      />
    ));
}
