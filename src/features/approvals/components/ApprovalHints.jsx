import { useNavigation } from '@react-navigation/native';

import { Banner } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { RECORD_TYPES } from '../../records/utils/recordTypes';
import { getApprovalHints } from '../utils/approvalHints';

/**
 * What an admin should know before deciding, on a record's detail.
 *
 * @param {object} props
 * @param {import('../../records/utils/recordTypes').WorkflowRecord} props.record
 */
export function ApprovalHints({ entityType, record }) {
  const navigation = useNavigation();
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
        onAction={() =>
          navigation.push(RECORD_TYPES[entityType].detailRoute, {
            id: hint.duplicateId,
          })
        }
      />
    ));
}
