import { RepDealersScreen } from './screens/RepDealersScreen';
import { RepPickerScreen } from './screens/RepPickerScreen';
import { UserDetailScreen } from './screens/UserDetailScreen';
import { UserFormScreen } from './screens/UserFormScreen';
import { UserListScreen } from './screens/UserListScreen';

const options = { presentation: 'modal' };

export const userRoutes = [
  { name: 'UserList', component: UserListScreen },
  { name: 'UserDetail', component: UserDetailScreen },
  { name: 'UserForm', component: UserFormScreen, options },
  { name: 'RepDealers', component: RepDealersScreen, options },
  { name: 'RepPicker', component: RepPickerScreen, options },
];
