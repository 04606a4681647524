/**
 * Returns what the app offers to `user`. The server enforces the same rules.
 *
 * @param {import('../api/schema').components['schemas']['Profile'] | null} user
 */
export function getPermissions(user) {
  const role = user?.role;
  const isSuperadmin = role === 'superadmin';
  const isAdmin = isSuperadmin || role === 'admin';
  const isRep = role === 'rep';
  const isDealer = role === 'dealer';
  return {
    isAdmin,
    isSuperadmin,
    canBrowseDealers: isAdmin || isRep,
    canCreateOrder: isAdmin || isRep || (isDealer && user.canOrder),
    canCreateCollection: isRep || (isDealer && user.canCollect),
    canCreateExpense: isRep,
    canEditPrice: isAdmin,
    canManageProduction: isSuperadmin || role === 'factory',
    canSeeAmounts: isAdmin || isRep || isDealer,
    canSeeExpenses: isAdmin || isRep,
    // Only creators and admins are notified.
    canReceiveNotifications: role !== 'factory',
  };
}
