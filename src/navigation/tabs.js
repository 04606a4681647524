import { ApprovalInboxScreen } from '../features/approvals/screens/ApprovalInboxScreen';
import { CollectionListScreen } from '../features/collections/screens/CollectionListScreen';
import { DealerAccountScreen } from '../features/dealers/screens/DealerAccountScreen';
import { DealerListScreen } from '../features/dealers/screens/DealerListScreen';
import { ExpenseListScreen } from '../features/expenses/screens/ExpenseListScreen';
import { HomeScreen } from '../features/home/screens/HomeScreen';
import { MoreScreen } from '../features/more/screens/MoreScreen';
import { OrderListScreen } from '../features/orders/screens/OrderListScreen';
import { ProductionBoardScreen } from '../features/production/screens/ProductionBoardScreen';
import { ProfileScreen } from '../features/profile/screens/ProfileScreen';

const HOME = { name: 'Home', icon: 'home', component: HomeScreen };
const ORDERS = { name: 'Orders', icon: 'receipt', component: OrderListScreen };
const COLLECTIONS = {
  name: 'Collections',
  icon: 'wallet',
  component: CollectionListScreen,
};
const PAYMENTS = { ...COLLECTIONS, title: 'Payments' };
const EXPENSES = {
  name: 'Expenses',
  icon: 'car',
  component: ExpenseListScreen,
};
const DEALERS = {
  name: 'Dealers',
  icon: 'storefront',
  component: DealerListScreen,
};
const ACCOUNT = {
  name: 'Account',
  icon: 'storefront',
  component: DealerAccountScreen,
};
const APPROVALS = {
  name: 'Approvals',
  icon: 'checkmark-done-circle',
  component: ApprovalInboxScreen,
};
const PRODUCTION = {
  name: 'Production',
  icon: 'construct',
  component: ProductionBoardScreen,
};
const MORE = { name: 'More', icon: 'grid', component: MoreScreen };
const PROFILE = { name: 'Profile', icon: 'person', component: ProfileScreen };

const ADMIN_TABS = [HOME, APPROVALS, ORDERS, COLLECTIONS, MORE];

export const TABS_BY_ROLE = {
  rep: [HOME, ORDERS, COLLECTIONS, EXPENSES, DEALERS],
  admin: ADMIN_TABS,
  superadmin: ADMIN_TABS,
  factory: [HOME, PRODUCTION, ORDERS, PROFILE],
  dealer: [HOME, ORDERS, PAYMENTS, ACCOUNT],
};
