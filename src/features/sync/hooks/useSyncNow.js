import { usePendingDispatch } from '../../../hooks/usePendingDispatch';
import { syncNow } from '../../../store/sync/lifecycleThunks';

export function useSyncNow() {
  const [dispatch, isSyncing] = usePendingDispatch();
  return { isSyncing, syncNow: () => dispatch(syncNow()) };
}
