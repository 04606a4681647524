import { useCallback, useEffect, useMemo, useSyncExternalStore } from 'react';

import { createLoader } from './createLoader';

/**
 * Runs `load(previousResult)`, which must be memoized, or null to load nothing.
 * A new `load` starts from an empty result. A new `revision` loads again and
 * keeps the result meanwhile.
 */
export function useLoader(load, { revision, delayMs = 0 }) {
  const loader = useMemo(() => ({ ...createLoader(), load }), [load]);
  const snapshot = useSyncExternalStore(loader.subscribe, loader.getSnapshot);

  useEffect(() => {
    if (!loader.load) {
      return undefined;
    }
    if (delayMs === 0 || loader.getSnapshot().hasSettled) {
      loader.reload(loader.load);
      return undefined;
    }
    const timer = setTimeout(() => loader.reload(loader.load), delayMs);
    return () => clearTimeout(timer);
  }, [loader, revision, delayMs]);

  const refresh = useCallback(
    async () => loader.load && loader.refresh(loader.load),
    [loader],
  );

  return {
    ...snapshot,
    isPending: load !== null && !snapshot.hasSettled,
    refresh,
    loadMore: loader.loadMore,
  };
}
