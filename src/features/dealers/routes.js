import { AdjustmentFormScreen } from './screens/AdjustmentFormScreen';
import { DealerAccountScreen } from './screens/DealerAccountScreen';
import { DealerListScreen } from './screens/DealerListScreen';

export const dealerRoutes = [
  { name: 'DealerList', component: DealerListScreen },
  { name: 'DealerAccount', component: DealerAccountScreen },
  {
    name: 'AdjustmentForm',
    component: AdjustmentFormScreen,
    options: { presentation: 'modal' },
  },
];
