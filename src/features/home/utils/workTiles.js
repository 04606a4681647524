import { getStatusIcon, getStatusLabel } from '../../../components';
import { sumAmounts } from '../../../utils/money';

const PRODUCTION_STATUSES = [
  'approved',
  'in_production',
  'ready',
  'dispatched',
];

function createOrderTile(title, icon, statuses) {
  return {
    title,
    icon,
    statuses,
    dashboardKey: 'orders',
    routeName: 'OrderList',
  };
}

const DRAFT_ORDERS = createOrderTile('Draft orders', 'create-outline', [
  'draft',
]);
const PENDING_ORDERS = createOrderTile('Pending orders', 'time-outline', [
  'submitted',
]);
const REJECTED_ORDERS = createOrderTile(
  'Rejected orders',
  'close-circle-outline',
  ['rejected'],
);
const ORDERS_IN_PROGRESS = createOrderTile(
  'Orders in progress',
  'construct-outline',
  PRODUCTION_STATUSES,
);
const OPEN_ORDERS = createOrderTile('Open orders', 'receipt-outline', [
  'submitted',
  ...PRODUCTION_STATUSES,
]);
const DISPATCHED_ORDERS = createOrderTile('On the way', 'navigate-outline', [
  'dispatched',
]);

const ADMIN_TILES = [PENDING_ORDERS, ORDERS_IN_PROGRESS];

const TILES_BY_ROLE = {
  rep: [DRAFT_ORDERS, PENDING_ORDERS, REJECTED_ORDERS, ORDERS_IN_PROGRESS],
  admin: ADMIN_TILES,
  superadmin: ADMIN_TILES,
  factory: PRODUCTION_STATUSES.map(status =>
    createOrderTile(getStatusLabel(status), getStatusIcon(status), [status]),
  ),
  dealer: [OPEN_ORDERS, DISPATCHED_ORDERS],
};

/**
 * Returns the role's tiles, each with the count and amount of the list that it opens.
 *
 * @param {import('../../../api/schema').components['schemas']['Role']} role
 * @param {import('../../../api/schema').components['schemas']['Dashboard']} dashboard
 */
export function getWorkTiles(role, dashboard) {
  return TILES_BY_ROLE[role].map(tile => {
    const statusCounts = (dashboard[tile.dashboardKey] ?? []).filter(
      ({ status }) => tile.statuses.includes(status),
    );
    return {
      ...tile,
      count: statusCounts.reduce((total, { count }) => total + count, 0),
      amount: sumAmounts(statusCounts.map(({ amount }) => amount ?? 0)),
    };
  });
}
