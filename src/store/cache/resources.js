const MASTER_DATA_PARAMS = { limit: 500 };

/** The responses that are cached whole, by name. A list is fetched to its last page. */
export const resources = {
  dashboard: { path: '/dashboard', canRead: () => true },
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
};

export const RESOURCE_NAMES = Object.keys(resources);
