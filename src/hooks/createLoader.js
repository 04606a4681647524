import { createCoalescer, createMutex } from '../utils/concurrency';

/**
 * Holds the result of one query. Its loads run one at a time, so that a slow
 * response never replaces a newer one, and each receives the previous result.
 */
export function createLoader() {
  const listeners = new Set();
  const runExclusive = createMutex();
  const runCoalesced = createCoalescer();
  let snapshot = {
    result: null,
    error: null,
    hasSettled: false,
    isRefreshing: false,
    isLoadingMore: false,
  };

  function updateSnapshot(changes) {
    snapshot = { ...snapshot, ...changes };
    listeners.forEach(listener => listener());
  }

  function runLoad(load) {
    return runExclusive(async () => {
      try {
        const result = await load(snapshot.result);
        updateSnapshot({ result, error: null, hasSettled: true });
      } catch (error) {
        if (error.code !== 'session_changed') {
          updateSnapshot({ error, hasSettled: true });
        }
      }
    });
  }

  async function runWithFlag(flagName, load) {
    if (!snapshot[flagName]) {
      updateSnapshot({ [flagName]: true });
      await runLoad(load);
      updateSnapshot({ [flagName]: false });
    }
  }

  return {
    getSnapshot: () => snapshot,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    reload: load => runCoalesced('reload', () => runLoad(load)),
    refresh: load => runWithFlag('isRefreshing', load),
    loadMore: load => runWithFlag('isLoadingMore', load),
  };
}
