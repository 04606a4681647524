import { collectionRoutes } from '../features/collections/routes';
import { dealerRoutes } from '../features/dealers/routes';
import { expenseRoutes } from '../features/expenses/routes';
import { homeRoutes } from '../features/home/routes';
import { importRoutes } from '../features/imports/routes';
import { notificationRoutes } from '../features/notifications/routes';
import { orderRoutes } from '../features/orders/routes';
import { productionRoutes } from '../features/production/routes';
import { productRoutes } from '../features/products/routes';
import { profileRoutes } from '../features/profile/routes';
import { recordRoutes } from '../features/records/routes';
import { reportRoutes } from '../features/reports/routes';
import { syncRoutes } from '../features/sync/routes';
import { userRoutes } from '../features/users/routes';
import { vehicleRoutes } from '../features/vehicles/routes';

export const ROUTES = [
  ...collectionRoutes,
  ...dealerRoutes,
  ...expenseRoutes,
  ...homeRoutes,
  ...importRoutes,
  ...notificationRoutes,
  ...orderRoutes,
  ...productionRoutes,
  ...productRoutes,
  ...profileRoutes,
  ...recordRoutes,
  ...reportRoutes,
  ...syncRoutes,
  ...userRoutes,
  ...vehicleRoutes,
];
