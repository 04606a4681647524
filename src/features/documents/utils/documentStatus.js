import { getStatusLabel } from '../../../components';
import { RECORD_TYPES } from '../../records/utils/recordTypes';

/**
 * Returns the `status` of a record's document. Anything short of head office's
 * approval carries a notice, so that it can't be mistaken for an approved one.
 *
 * @param {import('../../records/utils/recordTypes').WorkflowRecord} record
 */
export function getDocumentStatus(entityType, record) {
  const { pendingStatus, approvedStatus } = RECORD_TYPES[entityType];
  const label = getStatusLabel(record.status);
  const decision = getStatusLabel(approvedStatus).toLowerCase();

  if (record.status === 'draft') {
    return { label, tone: 'neutral', notice: 'This has not been submitted.' };
  }
  if (record.syncState) {
    return {
      label: 'Not yet sent',
      tone: 'warning',
      notice: `Head office has not received this, and has not ${decision} it.`,
    };
  }
  if (record.status === pendingStatus) {
    return {
      label,
      tone: 'warning',
      notice: `Head office has not ${decision} this yet.`,
    };
  }
  if (record.status === 'rejected') {
    return {
      label,
      tone: 'error',
      notice: `Head office rejected this: ${record.rejectionReason}`,
    };
  }
  return { label, tone: 'success' };
}
