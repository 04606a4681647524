import { useMemo, useState } from 'react';
import { useStore } from 'react-redux';

import { useProducts } from '../../../hooks/useMasterData';
import { selectRecords } from '../../../store/cache/recordSelectors';
import { getUsualProductIds } from '../utils/repeatOrder';

/** `useProducts`, with the usual products of `dealerId` first. */
export function useProductOptions({ dealerId, searchText }) {
  const store = useStore();
  const products = useProducts({ q: searchText });
  // Read once from the cache, so that rows don't move under the user's finger.
  const [usualIds] = useState(() =>
    getUsualProductIds(selectRecords(store.getState(), 'order'), dealerId),
  );

  const items = useMemo(
    () => [
      ...usualIds.flatMap(id => products.items.filter(item => item.id === id)),
      ...products.items.filter(item => !usualIds.includes(item.id)),
    ],
    [products.items, usualIds],
  );
  return { ...products, items, usualIds };
}
