import { getPermissions } from '../../../utils/permissions';

/**
 * Returns the shortcuts that `user` may take, the most used first.
 *
 * @param {import('../../../api/schema').components['schemas']['Profile']} user
 */
export function getQuickActions(user) {
  const { isAdmin, canCreateOrder, canCreateCollection, canCreateExpense } =
    getPermissions(user);
  const isDealer = user.role === 'dealer';
  const isFactory = user.role === 'factory';

  return [
    canCreateOrder && {
      label: 'New order',
      accessibilityLabel: 'Place a new order',
      icon: 'add-circle-outline',
      route: ['OrderForm'],
    },
    canCreateCollection && {
      label: isDealer ? 'Payment' : 'Collection',
      accessibilityLabel: isDealer ? 'Record a payment' : 'Record a collection',
      icon: 'wallet-outline',
      route: ['CollectionForm'],
    },
    canCreateExpense && {
      label: 'Expense',
      accessibilityLabel: 'Claim an expense',
      icon: 'car-outline',
      route: ['ExpenseForm'],
    },
    isAdmin && {
      label: 'Dealers',
      icon: 'storefront-outline',
      route: ['DealerList'],
    },
    isAdmin && {
      label: 'Reports',
      icon: 'bar-chart-outline',
      route: ['Reports'],
    },
    isFactory && {
      label: 'Production',
      icon: 'construct-outline',
      route: ['Production'],
    },
    isFactory && {
      label: 'To produce',
      icon: 'layers-outline',
      route: ['ProductionTotals'],
    },
    isDealer && {
      label: 'Statement',
      icon: 'document-text-outline',
      route: ['Account'],
    },
    {
      label: 'Find order',
      icon: 'mic-outline',
      route: ['OrderList', { shouldListen: true }],
    },
  ].filter(Boolean);
}
