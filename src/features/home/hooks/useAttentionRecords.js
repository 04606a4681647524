import { createSelector } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { selectRecords } from '../../../store/cache/recordSelectors';
import { ENTITY_TYPES } from '../../../store/recordTypes';
import { selectUser } from '../../../store/slices/sessionSlice';

/** Lower comes first. A record with no priority needs nothing from the user. */
function getPriority({ status, syncState, allowedActions }, user) {
  if (syncState === 'failed') {
    return 1;
  }
  if (status === 'rejected' && allowedActions.includes('edit')) {
    return 2;
  }
  const isAwaitingProduction =
    user?.role === 'factory' && status === 'approved';
  return allowedActions.includes('approve') || isAwaitingProduction ? 3 : null;
}

function compareAttentionItems(a, b) {
  const ageDifference =
    Date.parse(a.record.updatedAt) - Date.parse(b.record.updatedAt);
  // A rejection matters most while it is new, and a wait matters most when it is long.
  return (
    a.priority - b.priority ||
    (a.record.status === 'rejected' ? -ageDifference : ageDifference)
  );
}

const selectAttentionItems = createSelector(
  [
    selectUser,
    ...ENTITY_TYPES.map(
      entityType => state => selectRecords(state, entityType),
    ),
  ],
  (user, ...recordLists) =>
    ENTITY_TYPES.flatMap((entityType, index) =>
      recordLists[index].map(record => ({
        id: record.id,
        entityType,
        record,
        priority: getPriority(record, user),
      })),
    )
      .filter(item => item.priority !== null)
      .sort(compareAttentionItems),
);

/** The cached records that wait for the user, as `{ id, entityType, record }`, most urgent first. */
export function useAttentionRecords() {
  return useSelector(selectAttentionItems);
}
