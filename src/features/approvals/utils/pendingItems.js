import { createSelector } from '@reduxjs/toolkit';

import { selectRecords } from '../../../store/cache/recordSelectors';
import { ENTITY_TYPES } from '../../../store/recordTypes';
import { RECORD_TYPES } from '../../records/utils/recordTypes';

/** @typedef {{id: string, entityType: string, record: import('../../records/utils/recordTypes').WorkflowRecord}} ApprovalItem */

function getSubmissionTime({ record }) {
  return Date.parse(record.submittedAt ?? record.createdAt);
}

/** Returns each cached record that awaits a decision as an `ApprovalItem`, oldest submission first. */
export const selectPendingItems = createSelector(
  ENTITY_TYPES.map(entityType => state => selectRecords(state, entityType)),
  (...recordsByType) =>
    ENTITY_TYPES.flatMap((entityType, index) =>
      recordsByType[index]
        .filter(
          ({ status }) => status === RECORD_TYPES[entityType].pendingStatus,
        )
        .map(record => ({ id: record.id, entityType, record })),
    ).sort((a, b) => getSubmissionTime(a) - getSubmissionTime(b)),
);

/** @param {ApprovalItem} item */
export function canDecide({ record }) {
  return record.allowedActions.includes('approve');
}

/**
 * Returns the oldest item from `record` onward that the user may decide. `entityType` limits it to one type.
 *
 * @param {import('../../records/utils/recordTypes').WorkflowRecord} record
 */
export function selectNextItem(state, record, { entityType }) {
  const submissionTime = getSubmissionTime({ record });
  return selectPendingItems(state).find(
    item =>
      item.id !== record.id &&
      (!entityType || item.entityType === entityType) &&
      getSubmissionTime(item) >= submissionTime &&
      canDecide(item),
  );
}
