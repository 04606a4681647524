/** Describes the queue in a few words, or returns null if it is empty. */
export function describeQueue({ failedCount, waitingCount }) {
  if (failedCount > 0) {
    return `${failedCount} ${failedCount === 1 ? 'needs' : 'need'} attention`;
  }
  return waitingCount > 0 ? `${waitingCount} waiting to sync` : null;
}
