import { getBackoffDelay } from '../../utils/concurrency';

const BATCH_INTERVAL_MS = 200;

/**
 * Coalesces change events. The first is applied at once, and those that follow
 * go into one batch per interval. A batch that `applyBatch` rejects is retried.
 *
 * @param {(idsByType: Record<string, string[]>) => Promise<void>} applyBatch
 */
export function createChangeBatcher(applyBatch) {
  const pendingChanges = new Map();
  let isBusy = false;
  let isStopped = false;
  let failureCount = 0;
  let timer = null;

  function storeChange(change) {
    pendingChanges.set(`${change.entityType}:${change.id}`, change);
  }

  async function applyPendingChanges() {
    isBusy = pendingChanges.size > 0;
    if (!isBusy) {
      return;
    }
    const changes = [...pendingChanges.values()];
    pendingChanges.clear();
    const idsByType = {};
    for (const { entityType, id } of changes) {
      (idsByType[entityType] ??= []).push(id);
    }

    try {
      await applyBatch(idsByType);
      failureCount = 0;
    } catch {
      failureCount += 1;
      changes.forEach(storeChange);
    }
    if (!isStopped) {
      const delayMs =
        failureCount > 0 ? getBackoffDelay(failureCount) : BATCH_INTERVAL_MS;
      timer = setTimeout(applyPendingChanges, delayMs);
    }
  }

  return {
    addChange(change) {
      storeChange(change);
      if (!isBusy) {
        applyPendingChanges();
      }
    },
    stop() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
