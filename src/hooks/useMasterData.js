// Master data is cached whole, so searching it needs no request.
import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import {
  searchItems,
  selectDealers,
  selectItemsById,
  selectProducts,
  selectVehicles,
} from '../store/cache/masterDataSelectors';
import { useResource } from './useResource';

function useItems(name, selectItems, { q, shouldIncludeInactive } = {}) {
  const allItems = useSelector(selectItems);
  const items = useMemo(
    () => searchItems(allItems, { q, shouldIncludeInactive }),
    [allItems, q, shouldIncludeInactive],
  );
  return { ...useResource(name), items };
}

export function useDealers(filters) {
  return useItems('dealers', selectDealers, filters);
}

export function useProducts(filters) {
  return useItems('products', selectProducts, filters);
}

export function useVehicles(filters) {
  return useItems('vehicles', selectVehicles, filters);
}

export function useDealer(id) {
  return useSelector(state => selectItemsById(state, 'dealers').get(id));
}

export function useVehicle(id) {
  return useSelector(state => selectItemsById(state, 'vehicles').get(id));
}
