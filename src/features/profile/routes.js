import { ChangePasswordScreen } from './screens/ChangePasswordScreen';
import { ProfileScreen } from './screens/ProfileScreen';

export const profileRoutes = [
  { name: 'Profile', component: ProfileScreen },
  {
    name: 'ChangePassword',
    component: ChangePasswordScreen,
    options: { presentation: 'modal' },
  },
];
