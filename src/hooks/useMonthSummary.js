import { useSelector } from 'react-redux';

import { selectResourcePages } from '../store/slices/resourcesSlice';
import { useResource } from './useResource';

/** This month's cached totals. `summary` stays null for a factory manager. */
export function useMonthSummary() {
  const summary = useSelector(
    state => selectResourcePages(state, 'summary')[0]?.data ?? null,
  );
  return { ...useResource('summary'), summary };
}
