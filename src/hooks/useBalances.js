import { useSelector } from 'react-redux';

import { selectBalances } from '../store/cache/balanceSelectors';
import { useResource } from './useResource';

/** The cached balances of the dealers whose credit figures the user may read. */
export function useBalances() {
  const balancesByDealerId = useSelector(selectBalances);
  return { ...useResource('balances'), balancesByDealerId };
}

export function useBalance(dealerId) {
  return useSelector(state => selectBalances(state).get(dealerId));
}
