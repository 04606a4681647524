import { ProfileScreen } from './screens/ProfileScreen';

export const profileRoutes = [{ name: 'Profile', component: ProfileScreen }];
