import { useSelector } from 'react-redux';

import { useResource } from '../../../hooks/useResource';
import { selectResourcePages } from '../../../store/slices/resourcesSlice';

/** The cached quantity still to produce per product, largest first, as `items`. */
export function useProductionTotals() {
  const [page] = useSelector(state =>
    selectResourcePages(state, 'productionTotals'),
  );
  return { ...useResource('productionTotals'), items: page?.data.items ?? [] };
}
