const MASTER_DATA_PARAMS = { limit: 500 };

/** The responses that are cached whole, by name. A list is fetched to its last page unless `isFirstPageOnly`. */
export const resources = {
  dashboard: { path: '/dashboard', canRead: () => true },
  summary: {
    path: '/reports/summary',
    canRead: permissions => permissions.canSeeAmounts,
  },
  productionTotals: {
    path: '/production/totals',
    canRead: permissions => permissions.canManageProduction,
  },
  dealers: {
    path: '/dealers',
    params: MASTER_DATA_PARAMS,
    canRead: permissions => permissions.canSeeAmounts,
  },
  products: {
    path: '/products',
    params: MASTER_DATA_PARAMS,
    canRead: permissions => permissions.canSeeAmounts,
  },
  balances: {
    path: '/balances',
    params: MASTER_DATA_PARAMS,
    canRead: permissions => permissions.canSeeAmounts,
  },
  vehicles: {
    path: '/vehicles',
    params: MASTER_DATA_PARAMS,
    canRead: permissions => permissions.isAdmin,
  },
  notifications: {
    path: '/notifications',
    params: { limit: 30 },
    isFirstPageOnly: true,
    canRead: () => true,
  },
};

export const RESOURCE_NAMES = Object.keys(resources);
