import { HomeScreen } from '../features/home/screens/HomeScreen';
import { OrderListScreen } from '../features/orders/screens/OrderListScreen';
import { ProductionBoardScreen } from '../features/production/screens/ProductionBoardScreen';
import { ProfileScreen } from '../features/profile/screens/ProfileScreen';

const HOME = { name: 'Home', icon: 'home', component: HomeScreen };
const ORDERS = { name: 'Orders', icon: 'receipt', component: OrderListScreen };
const PRODUCTION = {
  name: 'Production',
  icon: 'construct',
  component: ProductionBoardScreen,
};
const PROFILE = { name: 'Profile', icon: 'person', component: ProfileScreen };

export const TABS_BY_ROLE = {
  rep: [HOME, ORDERS],
  admin: [HOME, ORDERS],
  superadmin: [HOME, ORDERS, PRODUCTION],
  factory: [HOME, PRODUCTION, ORDERS, PROFILE],
  dealer: [HOME, ORDERS],
};
