import { useMemo } from 'react';

import { useBalances } from '../../../hooks/useBalances';
import { useDealers } from '../../../hooks/useMasterData';
import { usePermissions } from '../../../hooks/usePermissions';
import { sumAmounts } from '../../../utils/money';
import { buildDealerRows } from '../utils/dealerRows';

/** The cached dealers that match `q`, with their balances and the sum of those. */
export function useDealerRows({ q, sort }) {
  const { isAdmin } = usePermissions();
  const dealers = useDealers({ q, shouldIncludeInactive: true });
  const balances = useBalances();
  const { balancesByDealerId } = balances;

  const rows = useMemo(
    () => buildDealerRows(dealers.items, { balancesByDealerId, sort, isAdmin }),
    [dealers.items, balancesByDealerId, sort, isAdmin],
  );
  const outstandingAmount = useMemo(() => {
    const amounts = rows.flatMap(row => row.balance?.outstandingAmount ?? []);
    return amounts.length > 0 ? sumAmounts(amounts) : null;
  }, [rows]);

  return {
    items: rows,
    outstandingAmount,
    isLoading: dealers.isLoading,
    isRefreshing: dealers.isRefreshing || balances.isRefreshing,
    error: dealers.error ?? (rows.length > 0 ? balances.error : null),
    updatedAt: dealers.updatedAt && balances.updatedAt,
    refresh: () => Promise.all([dealers.refresh(), balances.refresh()]),
  };
}
