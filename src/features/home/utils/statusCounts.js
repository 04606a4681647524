import { sumAmounts } from '../../../utils/money';

/** Returns the `count` and `amount` of those of a dashboard's `statusCounts` that have one of `statuses`. */
export function sumStatusCounts(statusCounts, statuses) {
  const matches = statusCounts.filter(({ status }) =>
    statuses.includes(status),
  );
  return {
    count: matches.reduce((total, { count }) => total + count, 0),
    amount: sumAmounts(matches.map(({ amount }) => amount ?? 0)),
  };
}
