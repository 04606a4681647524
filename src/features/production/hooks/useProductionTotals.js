import { useApiQuery } from '../../../hooks/useApiQuery';

/** The quantity still to produce per product, largest first, as `items`. */
export function useProductionTotals() {
  const query = useApiQuery('/production/totals', undefined, {
    entityTypes: ['order'],
  });
  return { ...query, items: query.data?.items ?? [] };
}
