import { useSelector } from 'react-redux';

import { selectDashboard } from '../store/cache/recordSelectors';
import { useResource } from './useResource';

/** The cached dashboard. Its counts include the queued records. */
export function useDashboard() {
  const dashboard = useSelector(selectDashboard);
  return { ...useResource('dashboard'), dashboard };
}
