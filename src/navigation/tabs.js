import { ApprovalInboxScreen } from '../features/approvals/screens/ApprovalInboxScreen';
import { HomeScreen } from '../features/home/screens/HomeScreen';
import { OrderListScreen } from '../features/orders/screens/OrderListScreen';
import { ProductionBoardScreen } from '../features/production/screens/ProductionBoardScreen';
import { ProfileScreen } from '../features/profile/screens/ProfileScreen';

const HOME = { name: 'Home', icon: 'home', component: HomeScreen };
const APPROVALS = {
  name: 'Approvals',
  icon: 'checkmark-done-circle',
  component: ApprovalInboxScreen,
};
const ORDERS = { name: 'Orders', icon: 'receipt', component: OrderListScreen };
const PRODUCTION = {
  name: 'Production',
  icon: 'construct',
  component: ProductionBoardScreen,
};
const PROFILE = { name: 'Profile', icon: 'person', component: ProfileScreen };

export const TABS_BY_ROLE = {
  rep: [HOME, ORDERS],
  admin: [HOME, APPROVALS, ORDERS],
  superadmin: [HOME, APPROVALS, ORDERS, PRODUCTION],
  factory: [HOME, PRODUCTION, ORDERS, PROFILE],
  dealer: [HOME, ORDERS],
};
