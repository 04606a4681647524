const INITIAL_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 30_000;

/** Returns the delay after `failureCount` consecutive failures: exponential, with jitter. */
export function getBackoffDelay(failureCount) {
  const ceilingMs = Math.min(
    MAX_BACKOFF_MS,
    INITIAL_BACKOFF_MS * 2 ** (failureCount - 1),
  );
  return ceilingMs * (0.5 + Math.random() / 2);
}

/** Returns a function that runs async tasks one at a time, in call order. */
export function createMutex() {
  let lastTask = Promise.resolve();
  return function runExclusive(task) {
    const result = lastTask.then(task);
    lastTask = result.catch(() => {});
    return result;
  };
}

/**
 * Returns a function that runs one task at a time per key. All calls made
 * during a run share one further run, which starts after their call.
 */
export function createCoalescer() {
  const activeRuns = new Map();
  const nextRuns = new Map();

  return function runCoalesced(key, task) {
    if (nextRuns.has(key)) {
      return nextRuns.get(key);
    }
    const startRun = () => {
      nextRuns.delete(key);
      const run = task().finally(() => activeRuns.delete(key));
      activeRuns.set(key, run);
      return run;
    };
    if (!activeRuns.has(key)) {
      return startRun();
    }
    nextRuns.set(key, activeRuns.get(key).then(startRun, startRun));
    return nextRuns.get(key);
  };
}
