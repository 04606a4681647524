import { useSelector } from 'react-redux';

import { selectDataRevision, selectIsOnline } from '../store/slices/syncSlice';

/** Returns a value that changes when an uncached query over `entityTypes` should load again. */
export function useDataRevision(entityTypes = []) {
  return useSelector(
    state =>
      `${selectIsOnline(state)}:${selectDataRevision(state, entityTypes)}`,
  );
}
