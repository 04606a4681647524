import { NotificationsScreen } from './screens/NotificationsScreen';

export const notificationRoutes = [
  { name: 'Notifications', component: NotificationsScreen },
];
