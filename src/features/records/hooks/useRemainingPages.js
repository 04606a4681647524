import { useEffect, useEffectEvent } from 'react';

/** While `isEnabled`, calls `loadMore` until `list` has no further page, or a load fails. */
export function useRemainingPages(list, isEnabled = true) {
  const shouldLoad =
    isEnabled && list.hasMore && !list.isLoadingMore && !list.error;
  const loadMore = useEffectEvent(() => list.loadMore());

  useEffect(() => {
    if (shouldLoad) {
      loadMore();
    }
  }, [shouldLoad]);
}
