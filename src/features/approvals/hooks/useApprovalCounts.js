import { useDashboard } from '../../../hooks/useDashboard';
import { ENTITY_TYPES, recordTypes } from '../../../store/recordTypes';
import { RECORD_TYPES } from '../../records/utils/recordTypes';

function countPending(dashboard, entityType) {
  const statusCounts = dashboard[recordTypes[entityType].dashboardKey];
  const { pendingStatus } = RECORD_TYPES[entityType];
  return (
    statusCounts.find(({ status }) => status === pendingStatus)?.count ?? 0
  );
}

/** The number of records awaiting a decision, by `entityType` and as `all`. Empty until known. */
export function useApprovalCounts() {
  const { dashboard, refresh } = useDashboard();
  if (!dashboard) {
    return { counts: {}, refresh };
  }

  const counts = { all: 0 };
  for (const entityType of ENTITY_TYPES) {
    counts[entityType] = countPending(dashboard, entityType);
    counts.all += counts[entityType];
  }
  return { counts, refresh };
}
