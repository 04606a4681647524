import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { buildSearchText, normalizeSearchText } from '../../utils/search';
import { selectResourcePages } from '../slices/resourcesSlice';
import { selectUser } from '../slices/sessionSlice';

/** Returns a Map of the items of the list resource `name`, in the server's order. */
export const selectItemsById = createSelector(
  [selectResourcePages],
  pages =>
    new Map(
      pages.flatMap(page => page.data.items).map(item => [item.id, item]),
    ),
);

export const selectProducts = createSelector(
  [state => selectItemsById(state, 'products')],
  productsById => [...productsById.values()],
);

export const selectVehicles = createSelector(
  [state => selectItemsById(state, 'vehicles')],
  vehiclesById => [...vehiclesById.values()],
);

/** Returns the dealers, with a rep's own first. */
export const selectDealers = createSelector(
  [state => selectItemsById(state, 'dealers'), state => selectUser(state)?.id],
  (dealersById, userId) => {
    const dealers = [...dealersById.values()];
    return [
      ...dealers.filter(dealer => dealer.repId === userId),
      ...dealers.filter(dealer => dealer.repId !== userId),
    ];
  },
);

const getSearchTexts = weakMapMemoize(items =>
  items.map(item =>
    buildSearchText([item.name, item.region, item.registration, item.model]),
  ),
);

/** Returns the dealers, products or vehicles that match `q`. */
export function searchItems(items, { q = '', shouldIncludeInactive = false }) {
  const query = normalizeSearchText(q);
  return items.filter(
    (item, index) =>
      (item.active || shouldIncludeInactive) &&
      (query === '' || getSearchTexts(items)[index].includes(query)),
  );
}
