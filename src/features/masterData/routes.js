import { DealerFormScreen } from '../dealers/screens/DealerFormScreen';
import { productRoutes } from '../products/routes';
import { userRoutes } from '../users/routes';
import { vehicleRoutes } from '../vehicles/routes';

export const masterDataRoutes = [
  {
    name: 'DealerForm',
    component: DealerFormScreen,
    options: { presentation: 'modal' },
  },
  ...productRoutes,
  ...userRoutes,
  ...vehicleRoutes,
];
