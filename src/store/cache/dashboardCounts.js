import { sumAmounts } from '../../utils/money';
import { recordTypes } from '../recordTypes';

function addRecord(statusCounts, recordType, record, sign) {
  return statusCounts.map(statusCount => {
    if (statusCount.status !== record?.status) {
      return statusCount;
    }
    const { count, amount } = statusCount;
    return {
      ...statusCount,
      count: Math.max(0, count + sign),
      amount:
        amount === undefined
          ? undefined
          : sumAmounts([amount, sign * recordType.getAmount(record)]),
    };
  });
}

/** Returns `dashboard` with `record` counted in place of `previousRecord`. Either may be null. */
export function applyRecordChange(
  dashboard,
  { entityType, previousRecord, record },
) {
  const recordType = recordTypes[entityType];
  const statusCounts = dashboard[recordType.dashboardKey];
  if (!statusCounts) {
    return dashboard;
  }
  const otherCounts = addRecord(statusCounts, recordType, previousRecord, -1);
  return {
    ...dashboard,
    [recordType.dashboardKey]: addRecord(otherCounts, recordType, record, 1),
  };
}
