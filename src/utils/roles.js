const ROLE_LABELS = {
  rep: 'Sales representative',
  dealer: 'Dealer',
  factory: 'Factory manager',
  admin: 'Admin',
  superadmin: 'Superadmin',
};

/** @param {import('../api/schema').components['schemas']['Role']} role */
export function getRoleLabel(role) {
  return ROLE_LABELS[role];
}
