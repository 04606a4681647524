import { getStatusIcon, getStatusLabel } from '../../../components';
import { STAGES } from '../../production/utils/stages';
import { sumStatusCounts } from './statusCounts';

const ORDERS = { dashboardKey: 'orders', routeName: 'OrderList' };
const COLLECTIONS = {
  dashboardKey: 'collections',
  routeName: 'CollectionList',
};
const EXPENSES = { dashboardKey: 'expenses', routeName: 'ExpenseList' };

const PRODUCTION_STATUSES = Object.keys(STAGES);

function createTile(source, title, icon, statuses) {
  return { ...source, title, icon, statuses };
}

const DRAFT_ORDERS = createTile(ORDERS, 'Draft orders', 'create-outline', [
  'draft',
]);
const PENDING_ORDERS = createTile(ORDERS, 'Pending orders', 'time-outline', [
  'submitted',
]);
const ORDERS_IN_PROGRESS = createTile(
  ORDERS,
  'Orders in progress',
  'construct-outline',
  PRODUCTION_STATUSES,
);
const OPEN_ORDERS = createTile(ORDERS, 'Open orders', 'receipt-outline', [
  'submitted',
  ...PRODUCTION_STATUSES,
]);
const DISPATCHED_ORDERS = createTile(ORDERS, 'On the way', 'navigate-outline', [
  'dispatched',
]);
const PENDING_COLLECTIONS = createTile(
  COLLECTIONS,
  'Pending collections',
  'wallet-outline',
  ['pending'],
);
const PENDING_PAYMENTS = createTile(
  COLLECTIONS,
  'Pending payments',
  'wallet-outline',
  ['pending'],
);
const REJECTED_PAYMENTS = createTile(
  COLLECTIONS,
  'Rejected payments',
  'close-circle-outline',
  ['rejected'],
);
const DRAFT_EXPENSES = createTile(
  EXPENSES,
  'Draft expenses',
  'create-outline',
  ['draft'],
);
const PENDING_EXPENSES = createTile(
  EXPENSES,
  'Pending expenses',
  'car-outline',
  ['submitted'],
);

function getTilesForUser({ role, canOrder }) {
  switch (role) {
    case 'rep':
      return [
        DRAFT_ORDERS,
        PENDING_ORDERS,
        PENDING_COLLECTIONS,
        PENDING_EXPENSES,
        ORDERS_IN_PROGRESS,
        DRAFT_EXPENSES,
      ];
    case 'dealer':
      return [
        OPEN_ORDERS,
        PENDING_PAYMENTS,
        DISPATCHED_ORDERS,
        canOrder ? DRAFT_ORDERS : REJECTED_PAYMENTS,
      ];
    case 'factory':
      return PRODUCTION_STATUSES.map(status =>
        createTile(ORDERS, getStatusLabel(status), getStatusIcon(status), [
          status,
        ]),
      );
    default:
      return [
        PENDING_ORDERS,
        PENDING_COLLECTIONS,
        PENDING_EXPENSES,
        ORDERS_IN_PROGRESS,
      ];
  }
}

/**
 * Returns the user's tiles, each with the count and amount of the list that it opens.
 *
 * @param {import('../../../api/schema').components['schemas']['Profile']} user
 * @param {import('../../../api/schema').components['schemas']['Dashboard']} dashboard
 */
export function getWorkTiles(user, dashboard) {
  return getTilesForUser(user).map(tile => ({
    ...tile,
    ...sumStatusCounts(dashboard[tile.dashboardKey], tile.statuses),
  }));
}
